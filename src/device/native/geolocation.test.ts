import NativeGeolocation from '@react-native-community/geolocation';
import { resetNativeMocksBeforeEach } from '../../../test/nativeModules';
import { geolocation } from './geolocation';
import { locationPermission } from './permissions';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('./permissions', () => ({ locationPermission: { request: jest.fn(async () => 'granted') } }));
jest.useFakeTimers();
resetNativeMocksBeforeEach();

test('only the coordinates of a position are returned', async () => {
  NativeGeolocation.getCurrentPosition.mockImplementationOnce(succeed =>
    succeed({ coords: { latitude: 31.3, longitude: 121.5, accuracy: 20 } }),
  );
  expect(await geolocation.getPosition(5000)).toEqual({
    status: 'located',
    position: { latitude: 31.3, longitude: 121.5 },
  });
});

test('a refused permission is denied', async () => {
  locationPermission.request.mockResolvedValueOnce('denied');
  expect(await geolocation.getPosition(5000)).toEqual({ status: 'denied' });
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
])('the error code %i is %s', async (code, status) => {
  NativeGeolocation.getCurrentPosition.mockImplementationOnce((_succeed, fail) =>
    fail({ code, PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 }),
  );
  expect(await geolocation.getPosition(5000)).toEqual({ status });
});

test('a library that never calls back times out', async () => {
  const result = geolocation.getPosition(5000);
  await jest.advanceTimersByTimeAsync(5000);
  expect(await result).toEqual({ status: 'timeout' });
});
