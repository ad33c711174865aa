import { ListDetail } from './ListDetail';
import { ListEditor } from './ListEditor';

export const listScreens = {
  ListEditor: () => ListEditor,
  ListDetail: () => ListDetail,
};
