export const statement = {
  title: 'Bank statement',
  open: 'Check against the bank statement',
} as const;
