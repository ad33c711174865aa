import { storeModule } from '@/modules/store-billing';
import { createStoreBilling } from './storeBilling';
import type { BillingService } from './types';

function chooseBilling(): BillingService {
  // Metro drops this block, and the file that it requires, from release bundles.
  if (__DEV__) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const local: typeof import('./localBilling') = require('./localBilling');
    if (!storeModule) return local.createLocalBilling();
  }
  return createStoreBilling(storeModule);
}

export const billing = chooseBilling();
