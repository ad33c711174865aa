import { AddShared } from './AddShared';
import { PasteList } from './PasteList';

export const pasteScreens = {
  PasteList: () => PasteList,
  AddShared: () => AddShared,
};
