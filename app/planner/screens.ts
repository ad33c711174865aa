import { PersonDetail } from './PersonDetail';
import { PersonEditor } from './PersonEditor';
import { PlannedGiftEditor } from './PlannedGiftEditor';

export const plannerScreens = {
  PersonEditor: () => PersonEditor,
  PersonDetail: () => PersonDetail,
  PlannedGiftEditor: () => PlannedGiftEditor,
};
