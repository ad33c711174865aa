import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import { encodeShareLink, readLink, toAppLink } from '@/domain/share';
import { aGift, aList } from '@/testing/records';

function deepLink(name) {
  const list = aList({ name });
  return toAppLink(
    encodeShareLink({ list, gifts: [aGift(list)], contributions: [] }, 'https://x.example/').url,
  );
}

// Before the app's modules load, as at a cold start.
Linking.getInitialURL.mockResolvedValue(deepLink('Natal do Caio'));
const { renderApp, tap } = require('@/testing/renderApp');

test('deep links import at a cold start and while running, once each', async () => {
  await renderApp();
  expect(await screen.findByText('Natal do Caio')).toBeOnTheScreen();
  expect(screen.getByText('List saved.')).toBeOnTheScreen();

  const [[, onUrl]] = Linking.addEventListener.mock.calls;
  await act(async () => onUrl({ url: deepLink('Chá da Bia') }));
  expect(await screen.findByText('Chá da Bia')).toBeOnTheScreen();
  expect(screen.queryByText(/already up to date/)).toBeNull();
});

test('the link travels in the message, since Android ignores `url`', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderApp({ lists: [aList()], preferences: { ownerName: 'Ana' } });
  await tap(/Aniversário/);
  await tap('Share');
  await tap('Send');
  expect(readLink(share.mock.calls[0][0].message).value.list).toMatchObject({
    name: 'Aniversário',
    ownerName: 'Ana',
  });
});
