import { check, checkNotifications, PERMISSIONS, request, requestMultiple } from 'react-native-permissions';
import { resetNativeMocksBeforeEach, simulateAndroid } from '../../../test/nativeModules';
import {
  cameraPermission,
  locationPermission,
  notificationPermission,
  requestBluetoothPermission,
} from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
resetNativeMocksBeforeEach();

const { ANDROID } = PERMISSIONS;

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('the native status %s is %s', async (nativeStatus, expected) => {
  checkNotifications.mockResolvedValueOnce({ status: nativeStatus });
  expect(await notificationPermission.getStatus()).toBe(expected);
});

test('a refused permission stays denied although Android reports it as requestable', async () => {
  simulateAndroid();
  request.mockResolvedValueOnce('denied');
  check.mockResolvedValueOnce('denied');
  await cameraPermission.request();
  expect(await cameraPermission.getStatus()).toBe('denied');
});

test('a permission granted in Settings after a refusal is granted', async () => {
  request.mockResolvedValueOnce('blocked');
  await cameraPermission.request();
  expect(await cameraPermission.getStatus()).toBe('granted');
});

test('a request that fails is denied', async () => {
  request.mockRejectedValueOnce(new Error('No activity'));
  expect(await cameraPermission.request()).toBe('denied');
});

test('an approximate location is sufficient on Android', async () => {
  simulateAndroid();
  requestMultiple.mockResolvedValueOnce({
    [ANDROID.ACCESS_FINE_LOCATION]: 'denied',
    [ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
  });
  expect(await locationPermission.request()).toBe('granted');
});

test('Bluetooth on Android 11 requests the precise location', async () => {
  simulateAndroid(30);
  await requestBluetoothPermission();
  expect(request).toHaveBeenCalledWith(ANDROID.ACCESS_FINE_LOCATION);
});

test('Bluetooth on Android 12 is denied without the scan permission', async () => {
  simulateAndroid(31);
  requestMultiple.mockResolvedValueOnce({ [ANDROID.BLUETOOTH_SCAN]: 'blocked' });
  expect(await requestBluetoothPermission()).toBe('denied');
});
