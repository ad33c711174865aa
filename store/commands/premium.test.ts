import { billing } from '@/services/billing';
import { storeWith } from '@/testing/store';
import { buyPlan, refreshEntitlement, restorePurchases } from './premium';

jest.mock('@/services/billing', () => ({
  billing: { getEntitlement: jest.fn(), purchase: jest.fn(), restore: jest.fn() },
}));

const isPremium = (store) => store.getState().device.isPremium;
const OFFLINE = { ok: false, reason: 'offline' };

test.each([
  [true, { ok: true, value: null }, false, true],
  [true, { ok: true, value: 'annual' }, true, false],
  [true, OFFLINE, true, false],
  [false, { ok: true, value: null }, false, false],
  [false, { ok: true, value: 'monthly' }, true, false],
  [false, OFFLINE, false, false],
])('cached %s and the answer %j give %s', async (cached, answer, expected, hasEnded) => {
  const store = await storeWith({ isPremium: cached });
  billing.getEntitlement.mockResolvedValue(answer);
  await store.dispatch(refreshEntitlement());
  expect(store.getState().device.hasUnreadLapse ?? false).toBe(hasEnded);
  expect(isPremium(store)).toBe(expected);
});

test('an answer from before a purchase does not end it', async () => {
  const store = await storeWith({});
  let answer;
  billing.getEntitlement.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  billing.purchase.mockResolvedValue({ status: 'active' });
  const refreshing = store.dispatch(refreshEntitlement());
  await store.dispatch(buyPlan('annual'));
  answer({ ok: true, value: null });
  await refreshing;
  expect(isPremium(store)).toBe(true);
});

test.each([
  [{ ok: true, value: 'annual' }, 'active'],
  [{ ok: true, value: null }, 'none'],
  [{ ok: false, reason: 'cancelled' }, 'cancelled'],
  [OFFLINE, OFFLINE],
])('restoring %j', async (answer, reply) => {
  const store = await storeWith({});
  billing.getEntitlement.mockResolvedValue(answer);
  billing.restore.mockResolvedValue(answer);
  expect(await store.dispatch(restorePurchases())).toEqual(reply);
  expect(isPremium(store)).toBe(reply === 'active');
});
