export const givers = {
  title: 'Who gives what',
  paste: 'Paste replies',
} as const;
