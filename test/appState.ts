import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

export function emitAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(([eventName]) => eventName === 'change');
  act(() => listeners.forEach(([, listener]) => listener(state)));
}

/** Returns from `durationMs` in the background. Clear `AppState.addEventListener` before launching the app. */
export function simulateBackground(durationMs) {
  const now = Date.now();
  const dateNow = jest.spyOn(Date, 'now').mockReturnValue(now - durationMs);
  emitAppState('background');
  dateNow.mockReturnValue(now);
  emitAppState('active');
  dateNow.mockRestore();
}
