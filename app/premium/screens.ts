import { Paywall } from './Paywall';

export const premiumScreens = {
  Paywall: () => Paywall,
};
