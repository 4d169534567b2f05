import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createViewCapture } from '@/adapters/viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW_REF = { current: {} };
const PIXEL_SIZE = { width: 1080, height: 1350 };

describe('captureImage', () => {
	it('requests points on iOS and pixels on Android', async () => {
		jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

		await createViewCapture().captureImage(VIEW_REF, PIXEL_SIZE);

		const expectedSize = Platform.select({ ios: { width: 360, height: 450 }, android: PIXEL_SIZE });
		expect(captureRef).toHaveBeenLastCalledWith(VIEW_REF, { format: 'png', ...expectedSize });
	});

	it('returns a file URI', async () => {
		captureRef.mockResolvedValue(
			Platform.select({ ios: '/tmp/capture.png', android: 'file:///tmp/capture.png' }),
		);

		expect(await createViewCapture().captureImage(VIEW_REF, PIXEL_SIZE)).toBe(
			'file:///tmp/capture.png',
		);
	});
});
