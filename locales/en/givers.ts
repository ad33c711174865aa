export const givers = {
  title: 'Who gives what',
} as const;
