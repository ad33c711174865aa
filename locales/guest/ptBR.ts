import type { GuestTexts } from './en';
import { giving } from './giving/ptBR';
import { list } from './list/ptBR';

export const guest: GuestTexts = { ...list, ...giving, pix: { ...giving.pix, title: list.byPix } };
