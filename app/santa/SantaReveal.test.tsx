import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { keepScreenPrivate } from '@/services/screenPrivacy';
import { moveAppTo, renderApp, tap } from '@/testing/renderApp';
import { aSecretSanta, pinOf } from '@/testing/santaRecords';

jest.mock('@/services/screenPrivacy', () => ({ keepScreenPrivate: jest.fn(() => jest.fn()) }));

test.each([
  ['leaving the screen', () => tap('Back')],
  ['opening the app switcher', () => moveAppTo('inactive')],
  ['going to the background', () => moveAppTo('background')],
])('a match is kept from screenshots, and hides at once on %s', async (_, leave) => {
  await moveAppTo('active');
  await renderApp(await aSecretSanta(['Ana', 'Bia', 'Caio'], { drawn: true }));
  await tap('Secret Santa', 'tab');
  await tap(/Natal/);
  await tap(/Ana/);
  fireEvent.changeText(await screen.findByLabelText('Your PIN'), pinOf(0));
  await screen.findByText('You give a gift to');
  expect(keepScreenPrivate).toHaveBeenLastCalledWith('match');
  const release = keepScreenPrivate.mock.results.at(-1).value;
  expect(release).not.toHaveBeenCalled();

  await leave();
  expect(screen.queryByText('You give a gift to', { includeHiddenElements: true })).toBeNull();
  await screen.findByText('1 of 3 has viewed');
  await waitFor(() => expect(release).toHaveBeenCalled());
});
