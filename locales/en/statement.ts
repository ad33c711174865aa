export const statement = {
  title: 'Bank statement',
} as const;
