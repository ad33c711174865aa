export const statementActions = () => [];
