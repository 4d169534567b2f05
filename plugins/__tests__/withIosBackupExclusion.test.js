import withIosBackupExclusion from '@/plugins/withIosBackupExclusion';

const APP_DELEGATE = `class AppDelegate: ExpoAppDelegate {
  public override func application(
    _ application: UIApplication,
    didFinishLaunchingWithOptions launchOptions: [UIApplication.LaunchOptionsKey: Any]? = nil
  ) -> Bool {
    factory.startReactNative(withModuleName: "main", in: window, launchOptions: launchOptions)
    return super.application(application, didFinishLaunchingWithOptions: launchOptions)
  }
}
`;

async function applyPlugin(contents) {
	const config = withIosBackupExclusion({});
	const { modResults } = await config.mods.ios.appDelegate({
		...config,
		modRequest: {},
		modResults: { contents },
	});
	return modResults.contents;
}

describe('withIosBackupExclusion', () => {
	it('excludes the database directory before React Native starts', async () => {
		expect(await applyPlugin(APP_DELEGATE)).toMatch(
			/-> Bool \{.*"SQLite".*isExcludedFromBackup = true.*startReactNative/s,
		);
	});

	it('changes nothing on a second run', async () => {
		const contents = await applyPlugin(APP_DELEGATE);

		expect(await applyPlugin(contents)).toBe(contents);
	});

	it('fails when the launch method is absent', async () => {
		await expect(applyPlugin('class AppDelegate {}')).rejects.toThrow(
			'didFinishLaunchingWithOptions',
		);
	});
});
