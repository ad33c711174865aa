import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { SavedState } from './persistence/format';
import type { StateStorage } from './persistence/stateStorage';
import { deviceSlice } from './slices/device';
import { preferencesSlice } from './slices/preferences';
import { recordsReducer } from './slices/records';
import { savingSlice } from './slices/saving';

const rootReducer = combineReducers({
  records: recordsReducer,
  preferences: preferencesSlice.reducer,
  device: deviceSlice.reducer,
  saving: savingSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;

type Persistence = {
  stateStorage: StateStorage;
  /** Saves now, and resolves to whether everything is on the device. */
  flush(): Promise<boolean>;
};

export type Command<T = void> = ThunkAction<T, RootState, Persistence, UnknownAction>;

/**
 * Starts the store on a state that the stateStorage has loaded. redux-persist decides when to save, but
 * loads nothing itself: it would write the initial state over data that it failed to read.
 */
export async function openStore(stateStorage: StateStorage, loaded: SavedState) {
  async function save({ records, preferences, device }: SavedState): Promise<boolean> {
    const saved = await stateStorage.save({ records, preferences, device });
    if (saved === store.getState().saving.failed)
      store.dispatch(savingSlice.actions.finished(saved));
    return saved;
  }
  const config = {
    key: 'state',
    whitelist: ['records', 'preferences', 'device'],
    timeout: 0,
    serialize: false,
    getStoredState: async () => ({ ...loaded, _persist: { version: -1, rehydrated: false } }),
    storage: {
      setItem: (_key: string, state: SavedState) => save(state),
      getItem: () => undefined,
      removeItem: () => undefined,
    },
  };
  // Not redux-persist's own flush, which resolves after a failed write and never retries it.
  const persistence: Persistence = { stateStorage, flush: () => save(store.getState()) };
  const store = configureStore({
    reducer: persistReducer(config, rootReducer),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: persistence },
        // Both walk every record on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  return store;
}

export type AppStore = Awaited<ReturnType<typeof openStore>>;
