import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { CLOSING_MS } from '@/testing/fakeBottomSheet';
import { aGift, aList } from '@/testing/records';
import { renderApp, tap } from '@/testing/renderApp';

jest.mock('@gorhom/bottom-sheet', () => require('@/testing/fakeBottomSheet'));

async function openSheetWithField() {
  const list = aList();
  await renderApp({ lists: [list], gifts: [aGift(list)] });
  await tap(/Aniversário/);
  await tap('More actions');
  await tap('Duplicate list');
  return screen.findByLabelText('Name of the new list');
}

test('a sheet goes even if the keyboard hides while it closes', async () => {
  await openSheetWithField();
  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
  expect(screen.getByLabelText('Name of the new list')).toBeTruthy();
  act(() => DeviceEventEmitter.emit('keyboardWillHide', {}));
  await act(() => new Promise((resolve) => setTimeout(resolve, 2 * CLOSING_MS)));
  expect(screen.queryByLabelText('Name of the new list')).toBeNull();
});

test('a sheet that the keyboard shortens scrolls its focused field into view', async () => {
  const field = await openSheetWithField();
  const measureLayout = (_content, report) => report(20, 500, 300, 56);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout });
  const { scrollTo } = ScrollView.prototype;
  const shrinkTo = (height) => fireEvent(field, 'layout', { nativeEvent: { layout: { height } } });
  scrollTo.mockClear();
  shrinkTo(700);
  expect(scrollTo).not.toHaveBeenCalled();
  shrinkTo(300);
  expect(scrollTo).toHaveBeenCalledWith({ y: 320, animated: false });
});

test('a list of cards scrolls in a view that minds the keyboard', async () => {
  await renderApp({ lists: [aList()] });
  const aware = screen
    .UNSAFE_getAllByType(ScrollView)
    .filter(({ props }) => props.bottomOffset > 0);
  expect(aware).toHaveLength(1);
});
