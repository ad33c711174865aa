import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { appLock } from '@/services/appLock';
import { renderApp, returnAfterAMinute, tap, typePin } from '@/testing/renderApp';

// Like the library: the picker is open for as long as it is mounted.
let mockPicker;
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: function Picker(props) {
    require('react').useEffect(() => {
      mockPicker = props;
      return () => void (mockPicker = undefined);
    });
    return null;
  },
}));

async function openPicker(system) {
  Platform.OS = system;
  await renderApp();
  await tap('Create a list');
  await tap(/date.*, Choose/i);
}
const pickChristmas = () =>
  act(async () => mockPicker.onValueChange({}, new Date(2027, 11, 25, 23, 30)));

afterEach(async () => {
  Platform.OS = 'ios';
  await act(appLock.removePin);
});

test("Android's dialog gives the local day and closes, and cancelling it changes nothing", async () => {
  await openPicker('android');
  await act(async () => mockPicker.onDismiss());
  expect(mockPicker).toBeUndefined();
  await tap(/date.*, Choose/i);
  await pickChristmas();
  expect(screen.getByText('25 December 2027')).toBeOnTheScreen();
  expect(mockPicker).toBeUndefined();
});

test("iOS's calendar starts on today, which it would not report, and stays open", async () => {
  await openPicker('ios');
  expect(screen.queryByRole('button', { name: /date.*, Choose/i })).toBeNull();
  await pickChristmas();
  expect(screen.getByText('25 December 2027')).toBeOnTheScreen();
  expect(mockPicker.display).toBe('inline');
});

test("Android's dialog closes when the app locks", async () => {
  await appLock.setPin('2468');
  await openPicker('android');
  expect(mockPicker).toBeDefined();
  await returnAfterAMinute();
  expect(mockPicker).toBeUndefined();
  await typePin('2468');
  expect(mockPicker).toBeUndefined();
});
