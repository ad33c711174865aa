import { NameGifts } from './NameGifts';
import { Scanner } from './Scanner';

export const scannerScreens = {
  NameGifts: () => NameGifts,
  Scanner: () => Scanner,
};
