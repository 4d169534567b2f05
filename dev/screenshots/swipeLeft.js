const STEP_COUNT = 10;
const STEP_DISTANCE = 16;

/** Drags a touch leftward across `locator`. Playwright's own touchscreen can only tap. */
async function swipeLeft(page, locator) {
	await locator.scrollIntoViewIfNeeded();
	const { x, y, width, height } = await locator.boundingBox();
	const session = await page.context().newCDPSession(page);
	for (let stepIndex = 0; stepIndex <= STEP_COUNT; stepIndex += 1) {
		await session.send('Input.dispatchTouchEvent', {
			type: stepIndex === 0 ? 'touchStart' : 'touchMove',
			touchPoints: [{ x: x + width * 0.7 - stepIndex * STEP_DISTANCE, y: y + height / 2 }],
		});
	}
	await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

module.exports = { swipeLeft };
