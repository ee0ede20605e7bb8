import { View } from 'react-native';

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

/** A `Device` whose network is `server`, the in-memory fake server. */
export function createFakeDevice(server) {
  const connectivity = createFakeConnectivity();
  return {
    apiUrl: 'https://api.test',
    deviceName: 'Test phone',
    locale: 'en-GB',
    fetch: request =>
      connectivity.isConnected
        ? server.fetch(request)
        : Promise.reject(new TypeError('Network request failed')),
    createSocket: server.createSocket,
    keyValueStorage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    connectivity,
    haptics: { trigger: jest.fn() },
    hideLaunchScreen: jest.fn(),
    Gradient: ({ style, children }) => <View style={style}>{children}</View>,
  };
}
