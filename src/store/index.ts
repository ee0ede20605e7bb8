import { combineSlices, configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { connectionSlice } from './slices/connectionSlice';
import { draftsSlice } from './slices/draftsSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { sessionSlice } from './slices/sessionSlice';

const reducer = combineSlices(sessionSlice, preferencesSlice, draftsSlice, connectionSlice);

export type AppState = ReturnType<typeof reducer>;
export type AppStore = EnhancedStore<AppState>;

export function createAppStore(preloadedState: Partial<AppState>): AppStore {
  // A microtask batches notifications; the default waits for an animation frame, which a background task lacks.
  return configureStore({
    reducer,
    preloadedState,
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();

export function selectIsOnline(state: AppState): boolean {
  return state.connection.isConnected && state.connection.isReachable;
}
