export const pasteScreens = {};
