import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Call it before the app is launched. Returns a function that presses Android's back button. */
export function mockBackButton() {
  const listeners = new Set<() => boolean>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  // Android calls the latest listener first, and stops at one that returns true.
  return () => act(() => void [...listeners].reverse().some(listener => listener()));
}
