import { OpenLink } from './OpenLink';
import { SavedList } from './SavedList';

export const sharingScreens = { OpenLink, SavedList };
