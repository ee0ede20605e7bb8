import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

// Jest has no native view to report insets, so the library's documented mock supplies them.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset reports 200% text, which would select the large-text layouts.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// With an empty cache, the first render waits for Babel to transform React Native's lazily loaded modules.
configure({ asyncUtilTimeout: 30_000 });

// A query that settles after its test has ended starts a garbage collection timer, which must not keep Jest alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});

// The tests drive the whole app in real time, so timers and responses update it between assertions.
// The sheet's warning is about a native view handle, which the test renderer does not have.
const EXPECTED_MESSAGES = /not wrapped in act|scrollable node handle/;
for (const level of ['error', 'warn']) {
  const logMessage = console[level];
  console[level] = (...parts) => EXPECTED_MESSAGES.test(String(parts[0])) || logMessage(...parts);
}
