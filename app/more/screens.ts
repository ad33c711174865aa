import { Backup } from './Backup';
import { OwnerName } from './OwnerName';
import { PinLock } from './PinLock';
import { Privacy, Terms } from './textPages';

export const moreScreens = { Backup, OwnerName, PinLock, Privacy, Terms };
