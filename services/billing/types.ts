export const PLAN_IDS = ['annual', 'monthly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** The price is the store's own text, in the buyer's currency. */
export type Plan = { id: PlanId; price: string };

export type BillingFailure = {
  ok: false;
  reason: 'offline' | 'unavailable' | 'refused' | 'cancelled' | 'onHold';
  storeMessage?: string;
};
export type Answer<T> = { ok: true; value: T } | BillingFailure;

export type PurchaseOutcome =
  { status: 'active' | 'pending' | 'cancelled' } | { status: 'failed'; failure: BillingFailure };

/** No call rejects. An entitlement of `null` means that the store was reached and knows of none. */
export type BillingService = {
  getPlans(): Promise<Answer<Plan[]>>;
  purchase(planId: PlanId): Promise<PurchaseOutcome>;
  restore(): Promise<Answer<PlanId | null>>;
  getEntitlement(): Promise<Answer<PlanId | null>>;
  /** Renewals, refunds and approved pending purchases. Returns the way to stop listening. */
  onChange(listener: () => void): () => void;
  /** Only the local version has these, and nothing that it sells is real. */
  sandbox?: { grant(): void; expire(): void };
};
