import { guest } from '../../locales/guest/en';

export const en = {
  ...guest,
  languageName: 'English',
  daysToGo: (days: number): string => (days === 1 ? 'day to go' : 'days to go'),
  today: 'Today!',
  asOf: (date: string) => `As of ${date}. Later changes need a new link.`,
  reply: {
    title: 'A reply to a wish list',
    giving: 'will give',
    pledging: (amount: string) => `is chipping in ${amount} for`,
    explain:
      'Is the list yours? Open this reply in the app to confirm it. If not, pass it on to the owner.',
    noProof: 'A reply is not proof of payment: check your bank statement.',
  },
  app: {
    keep: 'Keep this list',
    open: 'Open in the app',
    copy: 'Copy link',
    paste: 'If the app doesn’t open, copy the link and paste it in the app’s Saved tab.',
  },
  problems: {
    empty: [
      'There is no list in this link',
      'Open the whole link that you were sent, or ask for it again.',
    ],
    incomplete: [
      'This link is incomplete',
      'It was cut on the way. Copy all of it from the message, or ask for it again.',
    ],
    damaged: ['This link is damaged', 'Part of it was changed on the way. Ask for it again.'],
    newer: [
      'This link is from a newer version',
      'This page can’t read it yet. Reload it, or use the latest version of the app.',
    ],
    tooLarge: ['This list is too large to open', 'Ask for it as text, or as a shorter list.'],
  } satisfies Record<string, [title: string, advice: string]>,
  copied: 'Copied',
  copyRefused: 'Couldn’t copy. The text is selected: copy it yourself.',
  privacy: 'The list is inside the link. This page sends nothing to anyone.',
};

export type Texts = typeof en;
