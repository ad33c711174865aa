import { giving } from './giving/en';
import { list } from './list/en';

/** What a guest reads, in the viewer and on a saved list alike. */
export const guest = { ...list, ...giving, pix: { ...giving.pix, title: list.byPix } };

export type GuestTexts = typeof guest;
