import { io } from 'socket.io-client';
import { version } from '../../package.json';
import type { Device } from '../../src/device/device';
import { beaconScanner } from './beaconScanner';
import { biometrics } from './biometrics';
import { CodeScanner } from './CodeScanner';
import { connectivity, isPreviewOffline } from './connectivity';
import { DateTimeField } from './DateTimeField';
import { fileTransfer, fileViewer } from './files';
import { geolocation } from './geolocation';
import { Gradient } from './Gradient';
import { links } from './links';
import { notifications } from './notifications';
import { createPreviewPermission } from './permission';
import { pickers } from './pickers';
import { recordShownCode } from './simulatorLink';
import { createBrowserStorage } from './storage';

async function sendRequest(request: Request): Promise<Response> {
  if (isPreviewOffline()) throw new TypeError('Network request failed');
  const response = await fetch(request);
  await recordShownCode(request, response);
  return response;
}

export function createPreviewDevice(apiUrl: string): Device {
  return {
    apiUrl,
    appVersion: version,
    deviceName: 'Browser preview',
    locale: navigator.language,
    fetch: sendRequest,
    createSocket: io,
    keyValueStorage: createBrowserStorage('storage.'),
    secureStorage: createBrowserStorage('keychain.'),
    connectivity,
    haptics: { trigger: () => {} },
    biometrics,
    cameraPermission: createPreviewPermission('camera'),
    beaconScanner,
    geolocation,
    notifications,
    backgroundFetch: { start: async () => ({ status: 'started' }), stop: async () => {} },
    pickers,
    fileTransfer,
    fileViewer,
    keepAwake: { activate: () => () => {} },
    links,
    hideLaunchScreen: () => {},
    CodeScanner,
    DateTimeField,
    Gradient,
  };
}
