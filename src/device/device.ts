import type { ComponentType } from 'react';
import type { BackgroundFetch } from './backgroundFetch';
import type { BeaconScanner } from './beaconScanner';
import type { Biometrics } from './biometrics';
import type { CodeScannerProps } from './codeScanner';
import type { Connectivity } from './connectivity';
import type { DateTimeFieldProps } from './dateTimeField';
import type { FileTransfer, FileViewer, Pickers } from './files';
import type { Geolocation } from './geolocation';
import type { GradientProps } from './gradient';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { Links } from './links';
import type { Notifications } from './notifications';
import type { Permission } from './permission';
import type { SocketFactory } from './socket';
import type { KeyValueStorage, SecureStorage } from './storage';

/** Everything that the app needs from the phone. The entry point passes one implementation to `App`. */
export interface Device {
  apiUrl: string;
  appVersion: string;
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
  biometrics: Biometrics;
  cameraPermission: Permission;
  beaconScanner: BeaconScanner;
  geolocation: Geolocation;
  notifications: Notifications;
  backgroundFetch: BackgroundFetch;
  pickers: Pickers;
  fileTransfer: FileTransfer;
  fileViewer: FileViewer;
  keepAwake: KeepAwake;
  links: Links;
  hideLaunchScreen(): void;
  CodeScanner: ComponentType<CodeScannerProps>;
  DateTimeField: ComponentType<DateTimeFieldProps>;
  Gradient: ComponentType<GradientProps>;
}
