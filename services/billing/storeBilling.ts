import type { StoreModule } from '@/modules/store-billing';
import { fail, ok } from '@/types/result';
import {
  PLAN_IDS,
  type Answer,
  type BillingFailure,
  type BillingService,
  type Plan,
  type PlanId,
  type PurchaseOutcome,
} from './types';

/** The same ids in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  annual: 'premium_annual',
  monthly: 'premium_monthly',
};

const PLAY_ALREADY_OWNED = 'PLAY_7';
const REASONS: Record<string, BillingFailure['reason']> = {
  STOREKIT_networkError: 'offline',
  STOREKIT_notAvailableInStorefront: 'unavailable',
  STOREKIT_userCancelled: 'cancelled',
  'PLAY_-2': 'unavailable', // FEATURE_NOT_SUPPORTED
  'PLAY_-1': 'offline', // SERVICE_DISCONNECTED
  PLAY_1: 'cancelled', // USER_CANCELED
  PLAY_2: 'offline', // SERVICE_UNAVAILABLE
  PLAY_3: 'unavailable', // BILLING_UNAVAILABLE
  PLAY_4: 'unavailable', // ITEM_UNAVAILABLE
  PLAY_12: 'offline', // NETWORK_ERROR
  NO_STORE: 'unavailable',
};

type StoreError = { code?: string; message?: string };

function failureOf({ code = '', message }: StoreError): BillingFailure {
  const reason = REASONS[code];
  if (reason) return { ok: false, reason };
  // Expo wraps the store's words in the native call's name and, on iOS, a place in the source.
  const cause = message?.split('Caused by: ').at(-1);
  const storeMessage = cause?.replace(/^\w+: (.*) \(at \S+\)$/, '$1');
  return { ok: false, reason: 'refused', storeMessage };
}

const answerOf = <T>(call: Promise<T>): Promise<Answer<T>> => call.then(ok, failureOf);
const noStore = () => Object.assign(new Error('No store'), { code: 'NO_STORE' });

/** Billing over a store's module. Without one, every call fails and nothing is granted. */
export function createStoreBilling(module: StoreModule | null): BillingService {
  function store() {
    if (!module) throw noStore();
    return module;
  }

  async function plans(): Promise<Plan[]> {
    const products = await store().products(Object.values(PRODUCT_IDS));
    const found = PLAN_IDS.flatMap((id) => {
      const product = products.find((candidate) => candidate.id === PRODUCT_IDS[id]);
      return product ? [{ id, price: product.displayPrice }] : [];
    });
    if (found.length === 0) throw noStore();
    return found;
  }

  /** Google refunds what is not acknowledged in three days, so every query tries again. */
  async function finishedPurchases() {
    const purchases = await store().purchases();
    for (const { state, finished, token } of purchases) {
      const isSettled = state === 'active' || state === 'ended';
      if (isSettled && !finished) store().finish(token).catch(console.warn);
    }
    return purchases;
  }

  async function entitlement(): Promise<PlanId | null> {
    const active = (await finishedPurchases()).filter(({ state }) => state === 'active');
    const plan = PLAN_IDS.find((id) => active.some((one) => one.productId === PRODUCT_IDS[id]));
    if (plan) return plan;
    // Offline, both stores answer from a cache that may have missed a renewal.
    await plans();
    return null;
  }

  /** To Play the plans are separate products: it would sell the second, and charge for both. */
  async function heldAlready(): Promise<PurchaseOutcome | undefined> {
    if (await entitlement()) return { status: 'active' };
    const states = (await store().purchases())
      .filter(({ productId }) => Object.values(PRODUCT_IDS).includes(productId))
      .map(({ state }) => state);
    if (states.includes('onHold')) return { status: 'failed', failure: fail('onHold') };
    if (states.includes('pending')) return { status: 'pending' };
  }

  async function buy(planId: PlanId): Promise<PurchaseOutcome> {
    const obstacle = await heldAlready();
    if (obstacle) return obstacle;
    const outcome = await store().purchase(PRODUCT_IDS[planId]);
    if (outcome === 'unverified') throw new Error();
    if (outcome !== 'purchased') return { status: outcome };
    finishedPurchases().catch(console.warn);
    return { status: 'active' };
  }

  async function afterFailedPurchase(error: StoreError): Promise<PurchaseOutcome> {
    if (error.code === PLAY_ALREADY_OWNED) {
      const owned = await answerOf(entitlement());
      if (owned.ok) return { status: owned.value ? 'active' : 'pending' };
    }
    const failure = failureOf(error);
    return failure.reason === 'cancelled' ? { status: 'cancelled' } : { status: 'failed', failure };
  }

  async function restore() {
    await store().sync();
    return entitlement();
  }

  return {
    getPlans: () => answerOf(plans()),
    purchase: (planId) => buy(planId).catch(afterFailedPurchase),
    restore: () => answerOf(restore()),
    getEntitlement: () => answerOf(entitlement()),
    onChange(listener) {
      const subscription = module?.addListener('onChange', listener);
      return () => subscription?.remove();
    },
  };
}
