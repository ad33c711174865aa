import { DateEditor } from './DateEditor';
import { SpecialDates } from './SpecialDates';

export const dateScreens = {
  SpecialDates: () => SpecialDates,
  DateEditor: () => DateEditor,
};
