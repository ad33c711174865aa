import { openStore } from '../store';
import { StateStorage } from '../store/persistence/stateStorage';
import { fakeStorage } from './fakeStorage';
import { stateOf } from './records';

/** Starts the store on `device`, as a launch does. */
export async function launch(device) {
  const stateStorage = new StateStorage(device);
  const loaded = await stateStorage.load();
  if (!loaded.ok) throw new Error(loaded.reason);
  return openStore(stateStorage, loaded.value.state);
}

/** Storage that holds these records; see `stateOf`. */
export async function deviceWith(contents) {
  const device = fakeStorage();
  await new StateStorage(device).replace(stateOf(contents));
  return device;
}

export const storeWith = async (contents) => launch(await deviceWith(contents));
