import { createFakeBiometrics } from './biometrics';
import { FakeCodeScanner, FakeDateTimeField, FakeGradient } from './components';
import { createFakeFileTransfer, createFakeFileViewer, createFakePickers } from './files';
import { createFakeNotifications } from './notifications';
import { createFakePermission } from './permission';

function createFakeStorage() {
  const items = new Map();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}

function createFakeConnectivity() {
  const listeners = new Set();
  const connectivity = {
    isConnected: true,
    subscribe(listener) {
      listeners.add(listener);
      listener(connectivity.isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(isConnected) {
      connectivity.isConnected = isConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };
  return connectivity;
}

function createFakeGeolocation() {
  const permission = createFakePermission();
  const position = { latitude: 31.2989, longitude: 121.5035 };
  return {
    permission,
    getPosition: jest.fn(async () =>
      (await permission.request()) === 'granted' ? { status: 'located', position } : { status: 'denied' },
    ),
  };
}

/** `task` is the running task, for a test to call. */
function createFakeBackgroundFetch() {
  const backgroundFetch = {
    task: null,
    async start(task) {
      backgroundFetch.task = task;
      return { status: 'started' };
    },
    stop: async () => void (backgroundFetch.task = null),
  };
  return backgroundFetch;
}

function createFakeKeepAwake() {
  const keepAwake = {
    isActive: false,
    activate() {
      keepAwake.isActive = true;
      return () => void (keepAwake.isActive = false);
    },
  };
  return keepAwake;
}

function createFakeLinks() {
  const createOpener = () => jest.fn(async () => ({ status: 'opened' }));
  return {
    openSettings: createOpener(),
    openUrl: createOpener(),
    callPhone: createOpener(),
    openMap: createOpener(),
  };
}

/** A `Device` whose network is `server`, the in-memory fake server. */
export function createFakeDevice(server) {
  const connectivity = createFakeConnectivity();
  const fetch = request =>
    connectivity.isConnected
      ? server.fetch(request)
      : Promise.reject(new TypeError('Network request failed'));
  return {
    apiUrl: 'https://api.test',
    appVersion: '1.0.0',
    deviceName: 'Test phone',
    locale: 'en-GB',
    fetch,
    createSocket: server.createSocket,
    keyValueStorage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    connectivity,
    haptics: { trigger: jest.fn() },
    biometrics: createFakeBiometrics(),
    cameraPermission: createFakePermission(),
    beaconScanner: { scan: jest.fn(async () => ({ status: 'noneFound' })) },
    geolocation: createFakeGeolocation(),
    notifications: createFakeNotifications(),
    backgroundFetch: createFakeBackgroundFetch(),
    pickers: createFakePickers(),
    fileTransfer: createFakeFileTransfer(fetch),
    fileViewer: createFakeFileViewer(),
    keepAwake: createFakeKeepAwake(),
    links: createFakeLinks(),
    hideLaunchScreen: jest.fn(),
    CodeScanner: FakeCodeScanner,
    DateTimeField: FakeDateTimeField,
    Gradient: FakeGradient,
  };
}
