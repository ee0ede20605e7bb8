import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import { io } from 'socket.io-client';
import { version } from '../../../package.json';
import type { Device } from '../device';
import { parseApiUrl } from './apiUrl';
import { backgroundFetch } from './backgroundFetch';
import { createBeaconScanner } from './beaconScanner';
import { biometrics } from './biometrics';
import { CodeScanner } from './CodeScanner';
import { createConnectivity } from './connectivity';
import { DateTimeField } from './DateTimeField';
import { getDeviceName } from './deviceName';
import { logFailure } from './failures';
import { fileTransfer } from './fileTransfer';
import { fileViewer } from './fileViewer';
import { geolocation } from './geolocation';
import { Gradient } from './Gradient';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { createNotifications } from './notifications';
import { cameraPermission } from './permissions';
import { pickers } from './pickers';
import { secureStorage } from './secureStorage';

/** Call once, outside React: it registers the handler for notifications pressed in the background. */
export function createNativeDevice(): Device {
  return {
    apiUrl: parseApiUrl(Config.API_URL, __DEV__),
    appVersion: version,
    deviceName: getDeviceName(),
    locale: Intl.DateTimeFormat().resolvedOptions().locale,
    fetch: request => fetch(request),
    createSocket: io,
    keyValueStorage: createAsyncStorage('campanile'),
    secureStorage,
    connectivity: createConnectivity(),
    haptics,
    biometrics,
    cameraPermission,
    beaconScanner: createBeaconScanner(),
    geolocation,
    notifications: createNotifications(),
    backgroundFetch,
    pickers,
    fileTransfer,
    fileViewer,
    keepAwake,
    links,
    hideLaunchScreen: () => void BootSplash.hide({ fade: true }).catch(logFailure),
    CodeScanner,
    DateTimeField,
    Gradient,
  };
}
