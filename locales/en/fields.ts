export const fields = {
  required: 'Fill this in.',
  tooLong: 'Use at most {{max}} characters.',
  quantity: 'Type a whole number from 1 to {{max}}.',
  date: 'Choose a valid date.',
  chooseDate: 'Choose a date',
  clearDate: 'Remove the date',
  money: {
    notAnAmount: 'Type just the amount, like 49.90.',
    negative: 'The amount must be 0 or more.',
    ambiguous: 'Is that dot for centavos or thousands? Write it like 1.20 or 1200.',
    tooLarge: 'That amount is too large.',
    zero: 'The amount must be more than zero.',
  },
  link: {
    notALink: 'Use a web link that starts with http or https.',
    tooLong: 'That link is too long.',
  },
  discard: {
    title: 'Discard changes?',
    body: 'What you typed has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
} as const;
