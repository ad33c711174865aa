import { giving } from '../../../locales/guest/giving/en';

export const en = {
  ...giving,
  pixFor: (choice: string) => `See the Pix: ${choice}`,
  notInLink: 'That gift is not in this link',
  askForLink: 'It may have left the list. Choose another, or ask for a new link.',
  seen: {
    older: 'This link is older than one that you have opened. The list has changed since.',
    openNewer: 'Open the newer list',
    otherKey: 'The newer one has another Pix key, so it is not offered here.',
    keyDiffers: (owner?: string) =>
      `The Pix key here differs from the link that you opened before. Anyone can forge a link: check with ${owner ?? 'the list’s owner'} before you pay.`,
    trust: 'I have checked the key',
  },
  notKept: 'This browser won’t keep your choices after you leave the page.',
  forget: {
    ask: 'Forget me on this browser',
    warning:
      'This erases your name, language, choices and opened links, for every list. A message that you sent still stands, and can no longer be changed from here.',
    confirm: 'Forget everything',
    cancel: 'Cancel',
    done: 'Forgotten.',
  },
  reply: {
    title: (guest: string) => `A reply from ${guest}`,
    giving: 'Will give',
    nothing: 'No longer gives what they had chosen.',
    explain:
      'Is the list yours? Open this reply in the app to record it. If not, pass it on to the owner.',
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
  privacy: 'The list is inside the link. Your choices stay in this browser until you send them.',
};

export type LaterTexts = typeof en;
