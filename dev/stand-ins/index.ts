import { io } from 'socket.io-client';
import type { Device } from '../../src/device/device';
import { connectivity, isPreviewOffline } from './connectivity';
import { Gradient } from './Gradient';
import { createBrowserStorage } from './storage';

export function createPreviewDevice(apiUrl: string): Device {
  return {
    apiUrl,
    deviceName: 'Browser preview',
    locale: navigator.language,
    fetch: request =>
      isPreviewOffline() ? Promise.reject(new TypeError('Network request failed')) : fetch(request),
    createSocket: io,
    keyValueStorage: createBrowserStorage('storage.'),
    secureStorage: createBrowserStorage('keychain.'),
    connectivity,
    haptics: { trigger: () => {} },
    hideLaunchScreen: () => {},
    Gradient,
  };
}
