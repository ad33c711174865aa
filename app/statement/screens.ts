import { Statement } from './Statement';

export const statementScreens = {
  Statement: () => Statement,
};
