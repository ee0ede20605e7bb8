import { Platform } from 'react-native';

/** Shared set-up for the tests of src/device/native: clears mocks and silences `logFailure`. */
export function resetNativeMocksBeforeEach() {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    Platform.OS = 'ios';
  });
}

export function simulateAndroid(apiLevel = 35) {
  Platform.OS = 'android';
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

export function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}
