import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '@/app/App';
import { deviceStorage } from '@/services/storage/deviceStorage';
import { StateStorage } from '@/store/persistence/stateStorage';
import { stateOf } from './records';

// The default second is too short for a busy machine.
configure({ asyncUtilTimeout: 10_000 });

/** Launches the phone app on what is stored now. */
export async function relaunchApp() {
  render(<App />);
  await screen.findAllByRole('heading', {}, { timeout: 20_000 });
}

/** Launches the phone app on these records; see `stateOf`. */
export async function renderApp(contents = {}) {
  await AsyncStorage.clear();
  await new StateStorage(deviceStorage).replace(stateOf(contents));
  await relaunchApp();
}

export const tap = async (name, role = 'button') =>
  userEvent.press((await screen.findAllByRole(role, { name })).at(-1));

export const typeInto = async (label, text) =>
  userEvent.paste((await screen.findAllByLabelText(label)).at(-1), text);

/** Sends the app to the `background`, or makes it `active` again. */
export const moveAppTo = (state) =>
  act(async () => {
    AppState.currentState = state;
    const { calls, results } = AppState.addEventListener.mock;
    calls.forEach(([event, listener], index) => {
      const isLive = results[index].value.remove.mock.calls.length === 0;
      if (event === 'change' && isLive) listener(state);
    });
  });

/** Comes back after more than the minute that locks the app. */
export async function returnAfterAMinute() {
  await moveAppTo('background');
  const clock = jest.useFakeTimers({ now: Date.now() + 60_000 });
  await moveAppTo('active');
  clock.useRealTimers();
}

export async function typePin(pin) {
  for (const key of [...pin, 'Confirm']) await tap(key);
}

/** What a launch would load now. */
export const storedState = async () => (await new StateStorage(deviceStorage).load()).value.state;
