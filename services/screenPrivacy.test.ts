import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { keepScreenPrivate } from './screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

test('on iOS the app switcher stays covered until the last holder lets go', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const releaseLock = keepScreenPrivate('lock');
  const releaseMatch = keepScreenPrivate('match');
  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);

  releaseMatch();
  releaseMatch();
  expect(ScreenCapture.allowScreenCaptureAsync.mock.calls).toEqual([['match']]);
  expect(ScreenCapture.disableAppSwitcherProtectionAsync).not.toHaveBeenCalled();

  releaseLock();
  expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);
});

test('Android gets the secure flag and not the blur, which it lacks', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  keepScreenPrivate('lock')();
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledWith('lock');
  expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledWith('lock');
  expect(ScreenCapture.enableAppSwitcherProtectionAsync).not.toHaveBeenCalled();
});
