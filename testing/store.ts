import { openStore } from '../store';
import { Vault } from '../store/persistence/vault';
import { fakeStorage } from './fakeStorage';
import { stateOf } from './records';

/** Starts the store on `device`, as a launch does. */
export async function launch(device) {
  const vault = new Vault(device);
  const loaded = await vault.load();
  if (!loaded.ok) throw new Error(loaded.reason);
  return openStore(vault, loaded.value.state);
}

/** Storage that holds these records; see `stateOf`. */
export async function deviceWith(contents) {
  const device = fakeStorage();
  await new Vault(device).replace(stateOf(contents));
  return device;
}

export const storeWith = async (contents) => launch(await deviceWith(contents));
