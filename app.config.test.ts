import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dependencies } from './package.json';

const outputOf = (command) =>
  JSON.parse(execSync(command, { env: { ...process.env, EXPO_OFFLINE: '1' } }).toString());

const config = outputOf('npx expo config --type introspect --json');
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const declared = manifest['uses-permission'].map(({ $ }) => $);

test("Android asks only for what the app uses, counting the libraries' own manifests", () => {
  const fromLibraries = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
  const merged = new Set([...fromLibraries, ...declared.map((entry) => entry['android:name'])]);
  for (const entry of declared) {
    if (entry['tools:node'] === 'remove') merged.delete(entry['android:name']);
  }

  expect([...merged].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    // expo-screen-capture crashes at launch without it. Android shows no prompt for it.
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(declared).toContainEqual(
    expect.objectContaining({
      'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
      'android:maxSdkVersion': '28',
    }),
  );
});

test('iOS asks only for the camera and photos, in both languages, and has no entitlement', () => {
  const usages = (texts) => Object.keys(texts).filter((key) => key.endsWith('UsageDescription'));
  const expected = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
  for (const texts of [ios.infoPlist, config.locales.en.ios, config.locales['pt-BR'].ios]) {
    expect(usages(texts).sort()).toEqual(expected);
  }
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('cloud backup is off on both systems', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  const { modules } = outputOf('npx expo-modules-autolinking resolve --platform apple --json');
  expect(modules.flatMap((module) => module.appDelegateSubscribers)).toContain(
    'NoCloudBackupSubscriber',
  );
});

test("Android's storage holds more than its default 6 MB", () => {
  const size = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  expect(Number(size.value)).toBeGreaterThanOrEqual(100);
});

test('iOS has the scene manifest, without which Xcode 27 builds crash at launch', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
    expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }),
  ]);
});

test("Android's Share menu offers the app for text and statements, in its one activity", () => {
  const [activity] = manifest.application[0].activity;
  const { data } = activity['intent-filter'].find(
    ({ action }) => action[0].$['android:name'] === 'android.intent.action.SEND',
  );
  const types = data.map(({ $ }) => $['android:mimeType']);
  expect(types).toEqual(expect.arrayContaining(['text/plain', 'text/csv', 'application/x-ofx']));
  expect(types.filter((type) => /\*|^image/.test(type))).toEqual([]);
  expect(activity.$['android:launchMode']).toBe('singleTask');
  expect(android.strings.resources.string).toContainEqual(
    expect.objectContaining({
      $: expect.objectContaining({ name: 'share_into_scheme' }),
      _: config.scheme,
    }),
  );
});
