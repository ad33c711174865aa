import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { otherApps } from '@/testing/otherApps';
import { aList } from '@/testing/records';
import { renderApp, storedState, tap } from '@/testing/renderApp';

const share = (text) => act(async () => otherApps.share({ type: 'text/plain', text }));

beforeEach(() => void (Platform.OS = 'android'));
afterEach(() => void (Platform.OS = 'ios'));

test('a product goes straight to the only active list, and is not dropped unasked', async () => {
  const list = aList();
  await renderApp({ lists: [aList({ archived: true }), list] });
  await share('Rede de casal - R$ 120 https://a.co/d/1');
  await screen.findByDisplayValue('Rede de casal');
  await tap('Back');
  await tap('Keep editing');
  await tap('Save');
  await waitFor(async () =>
    expect(Object.values((await storedState()).records.gifts)).toMatchObject([
      { listId: list.id, name: 'Rede de casal', price: 12000, store: 'Amazon' },
    ]),
  );
});

test('with no list yet, shared gifts start one', async () => {
  await renderApp();
  await share('- Manta\n- 2 baldes');
  await tap('Create a list');
  await tap('Add 2 gifts');
  await waitFor(async () => {
    const { lists, gifts } = (await storedState()).records;
    expect(Object.values(lists)).toMatchObject([{ name: 'My wishes', lastGiftNumber: 2 }]);
    expect(Object.values(gifts)).toMatchObject([
      { name: 'Manta' },
      { name: 'Baldes', quantity: 2 },
    ]);
  });
});
