import { createLocalStore } from './localBilling';
import { createStoreBilling } from './storeBilling';

const rejectsWith = (code, message = '') =>
  jest.fn().mockRejectedValue(Object.assign(new Error(message), { code }));
const settled = () => new Promise((resolve) => setTimeout(resolve));

function setUp(overrides = {}) {
  const network = { online: true };
  const store = createLocalStore(() => network.online);
  return { store, network, billing: createStoreBilling({ ...store.module, ...overrides }) };
}

test('a purchase grants its plan and is finished', async () => {
  const { billing, store } = setUp();
  expect(await billing.getEntitlement()).toEqual({ ok: true, value: null });
  expect(await billing.purchase('annual')).toEqual({ status: 'active' });
  await settled();
  expect(await store.module.purchases()).toMatchObject([{ finished: true }]);
  expect(await billing.restore()).toEqual({ ok: true, value: 'annual' });
});

test.each([
  ['cancelled', 'cancelled'],
  ['pending', 'pending'],
  ['unverified', 'failed'],
  ['declined', 'failed'],
])('a purchase that is %s grants and finishes nothing', async (outcome, status) => {
  const finish = jest.fn();
  const { billing, store } = setUp({ finish });
  store.script.outcome = outcome;
  expect(await billing.purchase('monthly')).toMatchObject({ status });
  expect(await billing.getEntitlement()).toEqual({ ok: true, value: null });
  expect(finish).not.toHaveBeenCalled();
});

test.each([
  ['PLAY_1', { status: 'cancelled' }],
  ['STOREKIT_userCancelled', { status: 'cancelled' }],
  ['PLAY_12', { failure: { reason: 'offline' } }],
  ['PLAY_3', { failure: { reason: 'unavailable' } }],
  ['PLAY_7', { status: 'pending' }],
  ['PLAY_6', { failure: { reason: 'refused', storeMessage: 'Card expired' } }],
])('the store error %s', async (code, expected) => {
  const message = "Call to function 'purchase' has been rejected.\n→ Caused by: Card expired";
  const { billing } = setUp({ purchase: rejectsWith(code, message) });
  expect(await billing.purchase('monthly')).toMatchObject(expected);
});

test("on iOS the store's words come without Expo's notes", async () => {
  const message = 'other: Card expired (at StoreBilling/StoreBillingModule.swift:99)';
  const { billing } = setUp({ purchase: rejectsWith('STOREKIT_other', message) });
  expect((await billing.purchase('monthly')).failure.storeMessage).toBe('Card expired');
});

test('a subscriber is never sold the other plan as well', async () => {
  const purchase = jest.fn();
  const { billing, store } = setUp({ purchase });
  store.grant();
  expect(await billing.purchase('annual')).toEqual({ status: 'active' });
  expect(purchase).not.toHaveBeenCalled();
});

test('nor is one whose first purchase is pending, or whose subscription is on hold', async () => {
  const { billing, store } = setUp();
  store.script.outcome = 'pending';
  await billing.purchase('monthly');
  store.script.outcome = 'purchased';
  expect(await billing.purchase('annual')).toEqual({ status: 'pending' });
  store.hold();
  expect(await billing.purchase('annual')).toMatchObject({ failure: { reason: 'onHold' } });
  expect(await billing.getEntitlement()).toEqual({ ok: true, value: null });
  expect(await store.module.purchases()).toMatchObject([{ productId: 'premium_monthly' }]);
  store.expire();
  expect(await billing.purchase('annual')).toEqual({ status: 'active' });
});

test('an empty answer is a lapse only when the store can be reached', async () => {
  const { billing, store, network } = setUp();
  store.grant();
  network.online = false;
  expect(await billing.getEntitlement()).toEqual({ ok: true, value: 'monthly' });
  store.expire();
  expect(await billing.getEntitlement()).toEqual({ ok: false, reason: 'offline' });
  network.online = true;
  expect(await billing.getEntitlement()).toEqual({ ok: true, value: null });
});

test('a failed acknowledgement keeps the plan and is tried again at the next query', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const finish = rejectsWith('PLAY_2');
  const { billing } = setUp({ finish });
  expect(await billing.purchase('monthly')).toEqual({ status: 'active' });
  await settled();
  expect(await billing.getEntitlement()).toEqual({ ok: true, value: 'monthly' });
  await settled();
  expect(finish).toHaveBeenCalledTimes(2);
  warn.mockRestore();
});

test('only a tap on restore syncs with the store', async () => {
  const sync = jest.fn();
  const { billing } = setUp({ sync });
  await billing.purchase('monthly');
  await billing.getEntitlement();
  expect(sync).not.toHaveBeenCalled();
  await billing.restore();
  expect(sync).toHaveBeenCalledTimes(1);
});

test('another product is not Premium', async () => {
  const other = { productId: 'stickers', token: 't', state: 'active', finished: true };
  const { billing } = setUp({ purchases: async () => [other] });
  expect(await billing.getEntitlement()).toEqual({ ok: true, value: null });
});

test.each([
  ['a missing store', createStoreBilling(null)],
  ['a store without our products', setUp({ products: async () => [] }).billing],
])('%s neither grants nor ends Premium', async (_name, billing) => {
  const failure = { ok: false, reason: 'unavailable' };
  expect(await billing.getPlans()).toEqual(failure);
  expect(await billing.getEntitlement()).toEqual(failure);
  expect(await billing.restore()).toEqual(failure);
  expect(await billing.purchase('annual')).toEqual({ status: 'failed', failure });
});
