export const moreScreens = {};
