import Constants from 'expo-constants';

// Without the setting this is the development server: metro.config.js refuses a release build.
export const viewerUrl = (): string =>
  process.env.EXPO_PUBLIC_VIEWER_URL || `http://${Constants.expoConfig?.hostUri}/viewer/`;
