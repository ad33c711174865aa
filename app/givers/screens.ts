export const giverScreens = {};
