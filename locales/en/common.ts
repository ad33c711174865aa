import { guest } from '../guest/en';

export const common = {
  appName: 'Gift Wish List',
  back: 'Back',
  close: guest.close,
  cancel: 'Cancel',
  save: 'Save',
  edit: 'Edit',
  delete: 'Delete',
  undo: 'Undo',
  retry: 'Try again',
  moreActions: 'More actions',
  readOnlyTag: 'Read-only',
  seePremium: 'See Premium',
  today: 'Today',
  inDays_one: 'Tomorrow',
  inDays_other: 'In {{count}} days',
  daysAgo_one: 'Yesterday',
  daysAgo_other: '{{count}} days ago',
  copiedForChat: 'Copied. Paste it in a chat.',
  copyFailed: 'Could not copy. Select the text and copy it.',
  shareFailed: 'Could not share. Try again.',
  openFailed: 'Could not open this link.',
  refused: {
    readOnly: 'This is over the free limit, so it is read-only.',
    invalid: 'This could not be saved. Nothing was changed.',
    missing: 'This was deleted.',
    changedSince: 'This has changed since, so it was not undone.',
    maximum: 'The maximum is {{max}}.',
  },
  readOnly: {
    lists: 'Read-only: the free plan has {{max}} active lists. Archive or delete one to edit this.',
    gifts: 'Read-only: the free plan has {{max}} gifts per list. Delete some to edit this one.',
    savedLists:
      'This list no longer updates: the free plan has {{max}} saved lists. Delete one to update it.',
    santas: 'Read-only: the free plan has {{max}} Secret Santa. Delete another to edit this one.',
    participants: 'Read-only: the free plan has up to {{max}} participants.',
    people:
      'Read-only: the free plan has {{max}} people in the planner. Delete someone to edit this.',
  },
} as const;
