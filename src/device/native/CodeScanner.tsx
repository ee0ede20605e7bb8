import { useEffect, type ReactElement } from 'react';
import { Camera, useCameraDevice, useCodeScanner } from 'react-native-vision-camera';
import type { CodeScannerProps } from '../codeScanner';
import { logFailure } from './failures';

export function CodeScanner(props: CodeScannerProps): ReactElement | null {
  const { isActive, isTorchOn, onScan, onUnavailable, style } = props;
  const backCamera = useCameraDevice('back');
  const frontCamera = useCameraDevice('front');
  const camera = backCamera ?? frontCamera;
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      const payload = codes.find(code => code.value)?.value;
      if (payload) onScan(payload);
    },
  });

  useEffect(() => {
    if (!camera) onUnavailable();
  }, [camera, onUnavailable]);

  if (!camera) return null;
  return (
    <Camera
      style={style}
      device={camera}
      isActive={isActive}
      torch={isTorchOn && camera.hasTorch ? 'on' : 'off'}
      codeScanner={codeScanner}
      onError={error => {
        logFailure(error);
        onUnavailable();
      }}
    />
  );
}
