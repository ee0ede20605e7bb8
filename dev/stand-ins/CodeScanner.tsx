import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CodeScannerProps } from '../../src/device/codeScanner';
import { getLastShownCode, useSimulatedTerminals } from './simulatorLink';

/** Dispatch on `window` as a `CustomEvent` whose `detail` is the QR code's payload. */
const SCAN_EVENT = 'preview-scan';

/** In place of a camera image, a list of the codes that the camera could be pointed at. */
export function CodeScanner({ isActive, onScan, style }: CodeScannerProps): ReactElement {
  const terminals = useSimulatedTerminals();
  useEffect(() => {
    if (!isActive) return;
    const handleScan = (event: Event): void => onScan((event as CustomEvent<string>).detail);
    window.addEventListener(SCAN_EVENT, handleScan);
    return () => window.removeEventListener(SCAN_EVENT, handleScan);
  }, [isActive, onScan]);

  const payloads = new Map([
    ...terminals
      .filter(terminal => terminal.type !== 'posMachine')
      .map(terminal => [terminal.name, terminal.heartbeat?.qrPayload] as const),
    ['The last pay or pairing code shown', getLastShownCode()],
    ['A web address', 'https://example.com'],
  ]);
  return (
    <View testID="code-scanner" style={[style, styles.camera]}>
      {isActive && terminals.length > 0 && (
        <select
          aria-label="Point the camera at"
          value=""
          onChange={event => onScan(payloads.get(event.target.value) ?? '')}
        >
          <option value="">Point the camera at…</option>
          {[...payloads].map(([name, payload]) => (
            <option key={name} disabled={!payload}>
              {name}
            </option>
          ))}
        </select>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#475569' },
});
