import Constants from 'expo-constants';
import { NativeModules } from 'react-native';

/** Only Expo Go is told the host. A debug build knows it from where its bundle came. */
function developmentHost(): string {
  const bundleUrl: string | null = NativeModules.SourceCode.getConstants().scriptURL;
  const bundleHost = /^https?:\/\/([^/]+)/.exec(bundleUrl ?? '')?.[1];
  return Constants.expoConfig?.hostUri ?? bundleHost ?? 'localhost:8081';
}

// Without the setting this is the development server: metro.config.js refuses a release build.
export const viewerUrl = (): string =>
  process.env.EXPO_PUBLIC_VIEWER_URL || `http://${developmentHost()}/viewer/`;
