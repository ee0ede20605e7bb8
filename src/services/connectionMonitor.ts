import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { selectIsOnline } from '../store';
import { updateConnection } from '../store/slices/connectionSlice';
import type { Runtime } from './runtime';

const PROBE_INTERVAL_MS = 4000;

/** Keeps the store, React Query and the socket in step with the network. Returns a function that stops it. */
export function startConnectionMonitor({ device, store, transport, liveUpdates }: Runtime): () => void {
  const applyState = (): void => {
    const state = store.getState();
    onlineManager.setOnline(selectIsOnline(state));
    liveUpdates.setEnabled(state.session.account !== null && state.connection.isConnected);
  };

  // The transport records the outcome in the store, so neither result needs handling here.
  const probeIfUnreachable = (): void => {
    const { isConnected, isReachable } = store.getState().connection;
    if (isConnected && !isReachable) transport(new Request(`${device.apiUrl}/livez`)).catch(() => null);
  };

  const unsubscribeStore = store.subscribe(applyState);
  const unsubscribeNetwork = device.connectivity.subscribe(isConnected => {
    store.dispatch(updateConnection({ isConnected }));
    probeIfUnreachable();
  });
  const appStateSubscription = AppState.addEventListener('change', status =>
    focusManager.setFocused(status === 'active'),
  );
  const probeTimer = setInterval(probeIfUnreachable, PROBE_INTERVAL_MS);
  applyState();

  return () => {
    clearInterval(probeTimer);
    appStateSubscription.remove();
    unsubscribeNetwork();
    unsubscribeStore();
    liveUpdates.setEnabled(false);
  };
}
