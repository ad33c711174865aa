import { ContributionEditor } from './ContributionEditor';
import { Payments } from './Payments';
import { SplitEditor } from './SplitEditor';

export const paymentScreens = {
  Payments: () => Payments,
  ContributionEditor: () => ContributionEditor,
  SplitEditor: () => SplitEditor,
};
