import { guest } from '../guest/en';

export const share = {
  title: 'Share the list',
  how: 'How to share',
  ways: {
    link: 'Link',
    text: 'Text',
    image: 'Image',
    qr: 'QR code',
  },
  send: 'Send',
  fileName: 'wish-list',
  owner: {
    label: 'Your name (optional)',
    hint: 'Guests see it at the top of your lists. You can change it in More.',
    continue: 'Continue',
  },
  pixWarning:
    'Anyone with the link sees your Pix key, and a link that was sent cannot be taken back.',
  unnamed: {
    warning_one: 'One gift has no name yet. In a link or a text, guests will only see “{{name}}”.',
    warning_other:
      '{{count}} gifts have no name yet. In a link or a text, guests will only see codes such as “{{name}}”.',
    name_one: 'Name it',
    name_other: 'Name them',
    image: 'Share as an image, with photos',
    anyway: 'Share anyway',
  },
  link: {
    about: 'It opens in any browser, with nothing to install. Photos stay on your phone.',
    message: '🎁 {{name}}: here is the gift list',
    copy: 'Copy link',
    copied: 'Link copied',
    long: 'Some chat apps cut links this long. If a guest says it is incomplete, send it by e-mail or as text.',
    oversize:
      'This link is over 6 KB. It has every gift, but chat apps may cut it: send it by e-mail, or share the list as text.',
    tooLarge:
      'This list is too large for a link: no browser would open it. Share it as text, or split it into smaller lists.',
  },
  facts: {
    units: '{{quantity}} units',
    group: 'Group gift: {{paid}} of {{goal}}',
    share: 'Share of {{amount}}',
  },
  text: {
    copy: 'Copy text',
    copied: 'Text copied',
    asFile: 'This is too long for one message, so it goes as a text file.',
  },
  image: {
    send: 'Send image',
    sendPage: 'Send page {{page}}',
    print: guest.print,
    preparing: 'Preparing the photos…',
    page: 'Page {{page}} of {{pages}}',
    previous: 'Previous page',
    next: 'Next page',
  },
  qr: {
    label: 'QR code of the list',
    caption: 'Point your camera here to open the list',
    save: 'Save as image',
  },
  omitted: {
    notes: guest.omitted.notes,
    links: guest.omitted.links,
    gifts_one: '{{count}} lower-priority gift',
    gifts_other: '{{count}} lower-priority gifts',
    link: 'To keep the link under 6 KB, it leaves out: {{parts}}.',
    qr: 'So that it scans, this QR code leaves out: {{parts}}.',
    kept: 'The latest link left out: {{parts}}. What you already had was kept, as of {{date}}.',
    received: 'This copy leaves out: {{parts}}. Ask the owner for the full list.',
  },
} as const;
