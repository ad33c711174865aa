import { NativeModules } from 'react-native';
import { viewerUrl } from './viewerUrl';

// A debug build embeds its config, which has no `hostUri`.
jest.mock('expo-constants', () => ({ expoConfig: {} }));

test.each([
  ['http://192.168.0.7:8081/index.bundle?platform=ios', 'http://192.168.0.7:8081/viewer/'],
  [null, 'http://localhost:8081/viewer/'],
])("a debug build with its bundle from %s shares its server's viewer", (scriptURL, address) => {
  jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });
  expect(viewerUrl()).toBe(address);
});
