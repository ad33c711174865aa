import { OwnerName } from './OwnerName';
import { Privacy, Terms } from './textPages';

export const moreScreens = { OwnerName, Privacy, Terms };
