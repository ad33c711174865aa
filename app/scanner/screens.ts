import { Scanner } from './Scanner';

export const scannerScreens = { Scanner };
