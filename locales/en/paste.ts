export const paste = {
  title: 'Paste a list',
} as const;
