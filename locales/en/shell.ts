export const shell = {
  tabs: {
    Lists: 'Lists',
    Saved: 'Saved',
    Santa: 'Secret Santa',
    Planner: 'Planner',
    More: 'More',
  },
  saveFailed: 'Your latest changes are not saved yet. Free up some space before closing the app.',
  crash: {
    title: 'Something went wrong',
    body: 'Your saved data is safe.',
  },
  otherTab: {
    title: 'Open in another tab',
    body: 'The app works in one tab at a time, so that nothing is overwritten.',
    resume: 'Use it here',
  },
  recovery: {
    title: 'Your data did not open',
    unreadable: 'The phone’s storage could not be read. Nothing was changed.',
    corrupt: 'The saved data is damaged. Nothing was changed.',
    newer:
      'It was saved by a newer version of the app. Update the app to open it. Nothing was changed.',
    exportRaw: 'Export the raw data',
    useLastGoodCopy: 'Use the last good copy',
    copyOf: 'That copy is from {{date}}.',
    useLastGoodCopyWarning:
      'Changes made after that copy will be lost. Export the raw data first if you may need them.',
    erase: 'Erase and start over',
    eraseWarning: 'All lists, photos and other records on this phone will be erased.',
    failed: 'That did not work. Check the free space and try again.',
    usedLastGoodCopy:
      'The phone lost its data, so the last good copy was restored. Check your latest changes.',
  },
} as const;
