import type { Cancelled, Denied, Failed } from './results';

/** Terminals advertise their check-in code as service data of this UUID. */
export const BEACON_SERVICE_UUID = '7c9e1a40-5b2d-4f6e-9a31-c0de5ca11e00';

export interface Beacon {
  /** Not validated. */
  serviceData: Uint8Array;
  /** Signal strength in dBm. */
  rssi: number;
}

/** `beacons` has one entry per advertiser, the strongest signal first. */
export type BeaconScanResult =
  | { status: 'found'; beacons: [Beacon, ...Beacon[]] }
  | { status: 'noneFound' }
  | { status: 'bluetoothOff' }
  | Denied
  | Cancelled
  | Failed;

export interface BeaconScanner {
  /** Requests the permission if necessary, then scans for a few seconds. */
  scan(signal?: AbortSignal): Promise<BeaconScanResult>;
}
