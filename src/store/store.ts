import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import type { User } from '../api/types';
import type { KeyValueStorage } from '../platform/adapters';

import { sessionSlice, setUser } from './session';
import { settingsSlice, type SettingsState, updateSettings } from './settings';
import { setUnsentInputs, unsentInputsSlice, type UnsentInputsState } from './unsentInputs';

const STORAGE_KEY = 'state';
const STATE_FORMAT_VERSION = 1;

const rootReducer = combineSlices(sessionSlice, settingsSlice, unsentInputsSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

interface StoredState {
  formatVersion: typeof STATE_FORMAT_VERSION;
  settings: SettingsState;
  user: User | null;
  /** Absent in what release 1.0.0 stored. */
  unsentInputs?: UnsentInputsState;
}

/** Restores the settings, the user and unsent input, and stores them again after each change. */
export async function createStore(storage: KeyValueStorage): Promise<AppStore> {
  const store = configureStore({
    reducer: rootReducer,
    // The development checks stay on. Their duration warning measures the machine's load, not this small state.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: { warnAfter: Infinity },
        serializableCheck: { warnAfter: Infinity },
      }),
  });
  const storedText = await storage.getItem(STORAGE_KEY);
  if (storedText === null) {
    store.dispatch(updateSettings({ firstLaunchStep: 'language', isPushPromptPending: true }));
  } else {
    const storedState: StoredState = JSON.parse(storedText);
    store.dispatch(updateSettings(storedState.settings));
    store.dispatch(setUser(storedState.user));
    store.dispatch(setUnsentInputs(storedState.unsentInputs ?? {}));
  }
  store.subscribe(() => saveState(storage, store.getState()));
  return store;
}

export function saveState(
  storage: KeyValueStorage,
  { settings, session, unsentInputs }: RootState,
): Promise<void> {
  const storedState: StoredState = {
    formatVersion: STATE_FORMAT_VERSION,
    settings,
    user: session.user,
    unsentInputs,
  };
  return storage.setItem(STORAGE_KEY, JSON.stringify(storedState));
}
