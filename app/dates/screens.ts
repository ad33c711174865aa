export const dateScreens = {};
