import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { TerminalModeScreen } from '../../screens/terminal/TerminalModeScreen';
import {
  loadCredentials,
  storeCredentials,
  TerminalModeContext,
  type TerminalCredentials,
} from '../../services/terminalMode';

/** Renders terminal mode in place of `children` while the device holds a terminal's key. */
export function TerminalModeGate({ children }: PropsWithChildren): ReactElement | null {
  const device = useDevice();
  const [credentials, setCredentials] = useState<TerminalCredentials | null>();

  useEffect(() => {
    loadCredentials(device).then(setCredentials, () => setCredentials(null));
  }, [device]);

  const replaceCredentials = useCallback(
    async (nextCredentials: TerminalCredentials | null): Promise<void> => {
      await storeCredentials(device, nextCredentials);
      setCredentials(nextCredentials);
    },
    [device],
  );

  if (credentials === undefined) return null;
  return (
    <TerminalModeContext value={replaceCredentials}>
      {credentials ? <TerminalModeScreen credentials={credentials} /> : children}
    </TerminalModeContext>
  );
}
