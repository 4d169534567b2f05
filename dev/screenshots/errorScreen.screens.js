const { defineScreenshot } = require('./defineScreenshot');

defineScreenshot('root-error', { scenario: 'no-data' }, async (page) => {
	const checkInBanner = page.getByText('How is this week going?');
	await checkInBanner.waitFor();
	// The check-in formats its title while rendering, so this makes that render throw.
	await page.evaluate(() => delete Intl.DateTimeFormat.prototype.format);
	await page.addStyleTag({ content: '#error-overlay { display: none !important; }' });
	await checkInBanner.tap();
	await page.getByText('Something went wrong').waitFor();
});
