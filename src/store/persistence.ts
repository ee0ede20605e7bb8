import type { KeyValueStorage } from '../device/storage';
import { createAppStore, type AppStore } from '.';
import { connectionSlice } from './slices/connectionSlice';
import { draftsSlice } from './slices/draftsSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { sessionSlice } from './slices/sessionSlice';

const PERSISTED_SLICE_NAMES = ['session', 'preferences', 'drafts', 'connection'] as const;

async function readSlice<State>(
  storage: KeyValueStorage,
  slice: { name: string; getInitialState(): State },
): Promise<State> {
  // Merging with the initial state supplies fields that a later release added.
  return { ...slice.getInitialState(), ...JSON.parse((await storage.getItem(slice.name)) ?? '{}') };
}

/** Restores the store from `storage` and writes each slice back when it changes. */
export async function loadPersistedStore(storage: KeyValueStorage): Promise<AppStore> {
  const [session, preferences, drafts, { clockOffsetMs }] = await Promise.all([
    readSlice(storage, sessionSlice),
    readSlice(storage, preferencesSlice),
    readSlice(storage, draftsSlice),
    readSlice(storage, connectionSlice),
  ]);
  const connection = { ...connectionSlice.getInitialState(), clockOffsetMs };
  const store = createAppStore({ session, preferences, drafts, connection });

  let savedState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    for (const name of PERSISTED_SLICE_NAMES) {
      if (state[name] !== savedState[name]) void storage.setItem(name, JSON.stringify(state[name]));
    }
    savedState = state;
  });
  return store;
}
