const { defineScreenshot } = require('./defineScreenshot');

defineScreenshot('not-found', { path: '/unknown-route' }, async (page) => {
	await page.getByText('This page does not exist').waitFor();
});
