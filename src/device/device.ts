import type { ComponentType } from 'react';
import type { Connectivity } from './connectivity';
import type { GradientProps } from './gradient';
import type { Haptics } from './haptics';
import type { SocketFactory } from './socket';
import type { KeyValueStorage, SecureStorage } from './storage';

/** Everything that the app needs from the phone. The entry point passes one implementation to `App`. */
export interface Device {
  apiUrl: string;
  /** Shown in the list of signed-in devices. */
  deviceName: string;
  /** A BCP 47 tag, such as `zh-Hans-CN`. */
  locale: string;
  fetch: (request: Request) => Promise<Response>;
  createSocket: SocketFactory;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  haptics: Haptics;
  hideLaunchScreen(): void;
  Gradient: ComponentType<GradientProps>;
}
