export const more = {
  subtitle: 'Your plan, data and preferences',
  subscribed: 'Active',
  notSubscribed: 'Lift the limits and remove the ads',
  data: 'Your data',
  preferences: 'Preferences',
  about: 'About',
  language: 'Language',
  appearance: 'Appearance',
  choice: {
    system: 'Same as the phone',
    light: 'Light',
    dark: 'Dark',
  },
  name: {
    title: 'Your name',
    label: 'Name on shared lists',
    unset: 'Shown on the lists you share',
    hint: 'Optional. Links that you already sent keep the old name.',
  },
  Privacy: {
    title: 'Privacy',
    sections: {
      phone: {
        title: 'Your data stays here',
        body: 'There is no account or server. Lists, photos and everything else stay on this phone, outside its cloud backup.',
      },
      links: {
        title: 'A link carries the list',
        body: 'Anyone with the link sees the gifts, your name and the Pix details, and a link cannot be withdrawn. It has no photos or contributors’ names.',
      },
      backups: {
        title: 'Backups are not encrypted',
        body: 'The file goes only where you send it. Keep it somewhere safe.',
      },
      camera: {
        title: 'Camera and scanning',
        body: 'Photos are kept without their location. Codes are read on the phone. On Android that uses Google’s ML Kit, which sends Google diagnostics, but not the pictures.',
      },
      purchases: {
        title: 'Purchases and ads',
        body: 'The app asks your app store whether you have Premium, and never sees your payment details. The ad space contacts no ad network.',
      },
    },
  },
  Terms: {
    title: 'Terms of use',
    sections: {
      subscription: {
        title: 'The subscription',
        body: 'Premium is monthly or annual, charged by your app store at the price shown before you buy. It renews until you cancel it there, and refunds follow the store’s rules.',
      },
      lapse: {
        title: 'If Premium ends',
        body: 'Nothing is deleted. The oldest records within the free limits stay editable. You can still view, export and delete the rest.',
      },
      pix: {
        title: 'Pix payments',
        body: 'The app only builds Pix codes. It neither moves money nor confirms payments. Check the recipient’s name in your bank’s app before paying.',
      },
      data: {
        title: 'Your data',
        body: 'We keep no copy, so we cannot recover lost data or a forgotten PIN. Export backups regularly.',
      },
    },
  },
} as const;
