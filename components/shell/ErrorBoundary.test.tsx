import { screen } from '@testing-library/react-native';
import { aList } from '@/testing/records';
import { renderApp, tap } from '@/testing/renderApp';

jest.mock('../lists/ListHero', () => ({
  ListHero() {
    throw new Error('Broken screen');
  },
}));

test('a screen that crashes is explained, and the data is still there afterwards', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp({ lists: [aList()] });
  await tap(/Aniversário/);
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  await tap('Try again');
  expect(await screen.findByText('Aniversário')).toBeOnTheScreen();
});
