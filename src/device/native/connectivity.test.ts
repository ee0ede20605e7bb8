import NetInfo from '@react-native-community/netinfo';
import { resetNativeMocksBeforeEach } from '../../../test/nativeModules';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
resetNativeMocksBeforeEach();

test('NetInfo probes no host', () => {
  createConnectivity();
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %p is reported as %p', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  NetInfo.addEventListener.mock.calls[0][0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(expected);
});
