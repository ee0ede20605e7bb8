import type { StyleProp, ViewStyle } from 'react-native';

/** A QR code viewfinder with no overlay. Mount it once `cameraPermission` is granted. */
export interface CodeScannerProps {
  /** The camera runs only while this is true. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. `payload` is not validated. */
  onScan(payload: string): void;
  /** The phone has no camera, or the camera failed. */
  onUnavailable(): void;
  style?: StyleProp<ViewStyle>;
}
