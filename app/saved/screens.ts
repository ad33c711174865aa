import { OpenLink } from './OpenLink';
import { SavedList } from './SavedList';

export const savedScreens = {
  OpenLink: () => OpenLink,
  SavedList: () => SavedList,
};
