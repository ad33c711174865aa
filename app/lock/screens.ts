import { PinLock } from './PinLock';

export const lockScreens = {
  PinLock: () => PinLock,
};
