import { act, screen } from '@testing-library/react-native';
import { storeModule } from '@/modules/store-billing';
import { renderApp, tap } from '@/testing/renderApp';

// With a module there, the app bills as a phone build does, and not as Expo Go.
jest.mock('@/modules/store-billing', () => ({
  storeModule: {
    products: async (ids) => ids.map((id) => ({ id, displayPrice: 'R$ 7,90' })),
    purchase: jest.fn(),
    purchases: jest.fn(),
    finish: jest.fn(async () => undefined),
    addListener: jest.fn(() => ({ remove() {} })),
  },
}));

const owns = (state) =>
  storeModule.purchases.mockResolvedValue(
    state ? [{ productId: 'premium_monthly', token: 'token', state, finished: false }] : [],
  );

async function subscribe() {
  await renderApp();
  await tap('Remove ads');
  await tap('Subscribe');
}

beforeEach(() => {
  storeModule.purchase.mockReset();
  storeModule.finish.mockClear();
});

test("Play's refusal is shown in its own words", async () => {
  owns();
  const message = "Call to function 'purchase' has been rejected.\n→ Caused by: Card expired";
  storeModule.purchase.mockRejectedValue(Object.assign(new Error(message), { code: 'PLAY_6' }));
  await subscribe();
  expect(await screen.findByText('Card expired')).toBeOnTheScreen();
});

test('a subscription on hold is explained, and no second plan is sold', async () => {
  owns('onHold');
  await subscribe();
  expect(await screen.findByText(/Fix it in Google Play/)).toBeOnTheScreen();
  expect(storeModule.purchase).not.toHaveBeenCalled();
});

test('a pending purchase sells nothing more, and is acknowledged once the store approves it', async () => {
  owns('pending');
  await subscribe();
  await screen.findByText(/The payment is pending/);
  expect(storeModule.purchase).not.toHaveBeenCalled();
  expect(storeModule.finish).not.toHaveBeenCalled();

  owns('active');
  await act(async () => storeModule.addListener.mock.lastCall[1]());
  expect(storeModule.finish).toHaveBeenCalledWith('token');
  expect(screen.queryByText('Remove ads', { includeHiddenElements: true })).toBeNull();
});
