import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { toAppLink } from '@/domain/share';
import { aGift, aList, times } from '@/testing/records';
import { renderApp, tap } from '@/testing/renderApp';
import { aGuest } from '@/testing/replies';

const list = aList();
const nappies = aGift(list, { name: 'Fralda', quantity: 20 });

test('after seven replies tapped in a chat, none is lost and one Back reaches the list', async () => {
  await renderApp({ lists: [list], gifts: [nappies] });
  await tap(/Aniversário/);
  const [, onUrl] = Linking.addEventListener.mock.calls.at(-1);
  const links = times(7, (index) => toAppLink(aGuest(`G${index}`)(list, [nappies, 2])));
  for (const [index, url] of links.entries()) {
    await act(async () => onUrl({ url }));
    if (index < 4) await tap('Record 1 reply');
  }
  await tap('Record 3 replies');
  await tap('Back');
  expect(await screen.findByText(/6 of 20/)).toBeOnTheScreen();
  expect(screen.queryByText(/recorded/, { includeHiddenElements: true })).toBeNull();
}, 180_000);

test('a reply tapped over a half-finished review takes its undecided ones along, unasked', async () => {
  const book = aGift(list, { name: 'Livro' });
  await renderApp({ lists: [list], gifts: [nappies, book] });
  const [, onUrl] = Linking.addEventListener.mock.calls.at(-1);
  const open = (name, gift) =>
    act(async () => onUrl({ url: toAppLink(aGuest(name)(list, [gift, 1])) }));
  await open('Ana', book);
  await open('Bia', book);
  await tap('Record 1 reply');
  await open('Caio', nappies);
  await tap('Record 1 reply');
  expect(screen.queryByText('1 reply is not recorded')).toBeNull();
  await tap('Back');
  expect(await screen.findByText('1 reply is not recorded')).toBeOnTheScreen();
  await tap('Leave anyway');
  expect(screen.queryByText('Bia', { includeHiddenElements: true })).toBeNull();
}, 180_000);
