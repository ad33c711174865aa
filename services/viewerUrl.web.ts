export const viewerUrl = (): string =>
  process.env.EXPO_PUBLIC_VIEWER_URL || new URL('viewer/', location.href).href;
