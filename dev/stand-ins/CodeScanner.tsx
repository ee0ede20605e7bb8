import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CodeScannerProps } from '../../src/device/codeScanner';

/** Dispatch on `window` as a `CustomEvent` whose `detail` is the QR code's payload. */
const SCAN_EVENT = 'preview-scan';

export function CodeScanner({ isActive, onScan, style }: CodeScannerProps): ReactElement {
  useEffect(() => {
    if (!isActive) return;
    const handleScan = (event: Event): void => onScan((event as CustomEvent<string>).detail);
    window.addEventListener(SCAN_EVENT, handleScan);
    return () => window.removeEventListener(SCAN_EVENT, handleScan);
  }, [isActive, onScan]);

  return <View testID="code-scanner" style={style} />;
}
