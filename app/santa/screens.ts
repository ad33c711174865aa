export const santaScreens = {};
