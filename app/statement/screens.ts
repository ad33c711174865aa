export const statementScreens = {};
