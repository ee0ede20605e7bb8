import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { Permission } from '../permission';
import { logFailure } from './failures';

const { ANDROID, IOS } = PERMISSIONS;
const ANDROID_12_API_LEVEL = 31;

type StatusReader = () => Promise<NativeStatus>;

async function readStatus(reader: StatusReader): Promise<NativeStatus> {
  try {
    const status = await reader();
    return status === 'limited' ? 'granted' : status;
  } catch (error) {
    logFailure(error);
    return 'unavailable';
  }
}

/**
 * The library's `denied` means "not granted, may be requested", and Android reports it even after a
 * permanent refusal. `wasRefused` keeps a screen that requests on `undetermined` from looping.
 */
function createPermission(checkStatus: StatusReader, requestStatus: StatusReader): Permission {
  let wasRefused = false;
  return {
    async getStatus() {
      const status = await readStatus(checkStatus);
      if (status === 'granted') return 'granted';
      return status === 'denied' && !wasRefused ? 'undetermined' : 'denied';
    },
    async request() {
      const isGranted = (await readStatus(requestStatus)) === 'granted';
      wasRefused = !isGranted;
      return isGranted ? 'granted' : 'denied';
    },
  };
}

const isIos = (): boolean => Platform.OS === 'ios';

export const cameraPermission = createPermission(
  () => check(isIos() ? IOS.CAMERA : ANDROID.CAMERA),
  () => request(isIos() ? IOS.CAMERA : ANDROID.CAMERA),
);

/** Android 12 requires both accuracies in one request. An approximate position is sufficient. */
async function requestAndroidLocation(): Promise<NativeStatus> {
  const statuses = await requestMultiple([ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION]);
  return statuses[ANDROID.ACCESS_COARSE_LOCATION];
}

export const locationPermission = createPermission(
  () => check(isIos() ? IOS.LOCATION_WHEN_IN_USE : ANDROID.ACCESS_COARSE_LOCATION),
  () => (isIos() ? request(IOS.LOCATION_WHEN_IN_USE) : requestAndroidLocation()),
);

export const notificationPermission = createPermission(
  async () => (await checkNotifications()).status,
  async () => (await requestNotifications(['alert', 'badge', 'sound'])).status,
);

/** ble-plx needs the precise location before Android 12, and from then on both "Nearby devices" permissions. */
async function requestAndroidBluetooth(apiLevel: number): Promise<NativeStatus> {
  if (apiLevel < ANDROID_12_API_LEVEL) return request(ANDROID.ACCESS_FINE_LOCATION);
  const statuses = await requestMultiple([ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]);
  return statuses[ANDROID.BLUETOOTH_SCAN];
}

/** iOS prompts when the Bluetooth manager is created, and reports a refusal as the manager's state. */
export async function requestBluetoothPermission(): Promise<'granted' | 'denied'> {
  if (Platform.OS !== 'android') return 'granted';
  const apiLevel = Platform.Version;
  return (await readStatus(() => requestAndroidBluetooth(apiLevel))) === 'granted' ? 'granted' : 'denied';
}
