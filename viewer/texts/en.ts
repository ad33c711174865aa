import { list } from '../../locales/guest/list/en';

export const en = {
  ...list,
  languageName: 'English',
  daysToGo: (days: number) => (days ? `${days} day${days > 1 ? 's' : ''} to go` : 'Today!'),
  readMore: 'Read more',
  readLess: 'Read less',
  loading: 'Loading…',
  notLoaded: 'Couldn’t load. Check your connection.',
  retry: 'Try again',
};

export type PageTexts = typeof en;
