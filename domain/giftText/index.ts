export { MAX_PASTED, parseGiftText } from './parse';
export type { GiftText, TextGift } from './types';
