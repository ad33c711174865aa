export { MAX_PASTED, parseGiftText, type GiftTextRefusal } from './parse';
export type { GiftText, TextGift } from './types';
