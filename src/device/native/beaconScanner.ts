import { BleErrorCode, BleManager, ScanMode, State, type BleError } from 'react-native-ble-plx';
import {
  BEACON_SERVICE_UUID,
  type Beacon,
  type BeaconScanner,
  type BeaconScanResult,
} from '../beaconScanner';
import { CANCELLED, createFailure, DENIED } from '../results';
import { logFailure } from './failures';
import { requestBluetoothPermission } from './permissions';

// Hermes implements it, but React Native's types do not declare it.
declare function atob(base64: string): string;

const SCAN_TIMEOUT_MS = 6000;
/** The scan continues for this long after the first beacon, which may be the next room's. */
const COMPARISON_WINDOW_MS = 1200;

/** iOS reports `Unknown` until the user has answered its permission dialog. */
function waitForState(manager: BleManager, signal?: AbortSignal): Promise<State> {
  return new Promise(resolve => {
    const settleState = (state: State): void => {
      subscription.remove();
      resolve(state);
    };
    const subscription = manager.onStateChange(state => {
      if (state !== State.Unknown && state !== State.Resetting) settleState(state);
    }, true);
    signal?.addEventListener('abort', () => settleState(State.Unknown));
  });
}

function describeScanError(error: BleError): BeaconScanResult {
  switch (error.errorCode) {
    case BleErrorCode.BluetoothPoweredOff:
      return { status: 'bluetoothOff' };
    case BleErrorCode.BluetoothUnauthorized:
    case BleErrorCode.LocationServicesDisabled:
      return DENIED;
    default:
      return createFailure(error);
  }
}

function collectBeacons(manager: BleManager, signal?: AbortSignal): Promise<BeaconScanResult> {
  return new Promise(resolve => {
    const beacons = new Map<string, Beacon>();
    let timer = setTimeout(reportBeacons, SCAN_TIMEOUT_MS);

    function settleScan(result: BeaconScanResult): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancelScan);
      manager.stopDeviceScan().catch(logFailure);
      resolve(result);
    }
    function cancelScan(): void {
      settleScan(CANCELLED);
    }
    function reportBeacons(): void {
      const [strongest, ...others] = [...beacons.values()].sort((a, b) => b.rssi - a.rssi);
      settleScan(strongest ? { status: 'found', beacons: [strongest, ...others] } : { status: 'noneFound' });
    }
    function recordBeacon(id: string, base64Data: string, rssi: number): void {
      if (beacons.size === 0) {
        clearTimeout(timer);
        timer = setTimeout(reportBeacons, COMPARISON_WINDOW_MS);
      }
      beacons.set(id, { serviceData: Uint8Array.from(atob(base64Data), byte => byte.charCodeAt(0)), rssi });
    }

    signal?.addEventListener('abort', cancelScan);
    // No UUID filter: it matches the service list, for which the advertisement has no room.
    manager
      .startDeviceScan(null, { allowDuplicates: true, scanMode: ScanMode.LowLatency }, (error, device) => {
        if (error) return settleScan(describeScanError(error));
        const base64Data = device?.serviceData?.[BEACON_SERVICE_UUID];
        // iOS reports 127 when it could not measure the signal.
        if (base64Data && device.rssi !== null && device.rssi < 0)
          recordBeacon(device.id, base64Data, device.rssi);
      })
      .catch(error => settleScan(createFailure(error)));
  });
}

export function createBeaconScanner(): BeaconScanner {
  let manager: BleManager | undefined;
  return {
    async scan(signal) {
      if ((await requestBluetoothPermission()) === 'denied') return DENIED;
      if (signal?.aborted) return CANCELLED;
      // Created on first use, because that shows iOS's permission dialog.
      manager ??= new BleManager();
      const state = await waitForState(manager, signal);
      if (signal?.aborted) return CANCELLED;
      if (state === State.Unauthorized) return DENIED;
      if (state === State.PoweredOff) return { status: 'bluetoothOff' };
      if (state === State.Unsupported) return createFailure(new Error('The device does not support BLE'));
      return collectBeacons(manager, signal);
    },
  };
}
