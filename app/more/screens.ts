import { OwnerName } from './OwnerName';
import { Privacy, Terms } from './textPages';

export const moreScreens = {
  OwnerName: () => OwnerName,
  Privacy: () => Privacy,
  Terms: () => Terms,
};
