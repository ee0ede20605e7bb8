import { BleErrorCode, BleManager, State } from 'react-native-ble-plx';
import { resetNativeMocksBeforeEach } from '../../../test/nativeModules';
import { BEACON_SERVICE_UUID } from '../beaconScanner';
import { createBeaconScanner } from './beaconScanner';
import { requestBluetoothPermission } from './permissions';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));
jest.mock('./permissions', () => ({ requestBluetoothPermission: jest.fn(async () => 'granted') }));
jest.useFakeTimers();
resetNativeMocksBeforeEach();

function createManager({ states = [State.PoweredOn], devices = [], error = null } = {}) {
  const manager = {
    onStateChange(listener) {
      states.forEach((state, index) => setTimeout(() => listener(state), index));
      return { remove: jest.fn() };
    },
    startDeviceScan: jest.fn(async (_uuids, _options, listener) => {
      if (error) listener(error, null);
      devices.forEach(device => listener(null, device));
    }),
    stopDeviceScan: jest.fn(async () => {}),
  };
  BleManager.mockImplementation(() => manager);
  return manager;
}

function buildDevice(id, rssi, uuid = BEACON_SERVICE_UUID) {
  return { id, rssi, serviceData: { [uuid]: btoa(id) } };
}

async function runScan() {
  const result = createBeaconScanner().scan();
  await jest.runAllTimersAsync();
  return result;
}

test('each beacon is reported once, the strongest first', async () => {
  createManager({ devices: [buildDevice('A', -80), buildDevice('B', -50), buildDevice('A', -70)] });
  expect(await runScan()).toEqual({
    status: 'found',
    beacons: [
      { serviceData: Uint8Array.of(66), rssi: -50 },
      { serviceData: Uint8Array.of(65), rssi: -70 },
    ],
  });
});

test('advertisements of other services are ignored', async () => {
  createManager({ devices: [buildDevice('A', -40, '0000feaa-0000-1000-8000-00805f9b34fb')] });
  expect(await runScan()).toEqual({ status: 'noneFound' });
});

test('the radio stops when the scan ends', async () => {
  const manager = createManager();
  await runScan();
  expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
});

test('a refused Android permission is denied without creating the manager', async () => {
  requestBluetoothPermission.mockResolvedValueOnce('denied');
  expect(await runScan()).toEqual({ status: 'denied' });
  expect(BleManager).not.toHaveBeenCalled();
});

test.each([
  [State.Unauthorized, 'denied'],
  [State.PoweredOff, 'bluetoothOff'],
  [State.Unsupported, 'failed'],
])('the state %s after the permission dialog is %s', async (state, status) => {
  createManager({ states: [State.Unknown, state] });
  expect(await runScan()).toMatchObject({ status });
});

test.each([
  [BleErrorCode.BluetoothPoweredOff, 'bluetoothOff'],
  [BleErrorCode.LocationServicesDisabled, 'denied'],
  [BleErrorCode.ScanStartFailed, 'failed'],
])('the scan error %i is %s', async (errorCode, status) => {
  createManager({ error: { errorCode } });
  expect(await runScan()).toMatchObject({ status });
});

test('aborting cancels the scan and stops the radio', async () => {
  const manager = createManager();
  const controller = new AbortController();
  const result = createBeaconScanner().scan(controller.signal);
  await jest.advanceTimersByTimeAsync(100);
  controller.abort();
  expect(await result).toEqual({ status: 'cancelled' });
  expect(manager.stopDeviceScan).toHaveBeenCalled();
});
