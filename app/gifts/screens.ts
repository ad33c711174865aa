import { GiftEditor } from './GiftEditor';

export const giftScreens = {
  GiftEditor: () => GiftEditor,
};
