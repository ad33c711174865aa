import { GiverEditor } from './GiverEditor';
import { Givers } from './Givers';

export const giverScreens = {
  Givers: () => Givers,
  GiverEditor: () => GiverEditor,
};
