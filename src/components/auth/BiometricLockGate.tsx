import { createContext, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';
import { useIsBiometricUnlockEnabled } from '../../services/biometrics';
import { Column, Logo } from '../common';
import { AuthLayout } from './AuthLayout';
import { LockView } from './LockView';

const BACKGROUND_TIMEOUT_MS = 5 * 60_000;

/** True while the app is hidden. A native modal draws above the cover, so it must hide itself. */
export const LockCoverContext = createContext(false);

/**
 * While biometric unlock is on, hides the app at launch and after a timeout in the background.
 * `children` mount at the first unlock and then stay mounted, so that a later lock loses no typed text.
 */
export function BiometricLockGate({ children }: PropsWithChildren): ReactElement {
  const isEnabled = useIsBiometricUnlockEnabled();
  const [lock, setLock] = useState<'launch' | 'timeout' | null>(isEnabled ? 'launch' : null);
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    if (!isEnabled) {
      setLock(null);
      setIsInBackground(false);
      return;
    }
    let backgroundedAt: number | null = null;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') backgroundedAt ??= Date.now();
      if (state === 'active' && backgroundedAt !== null) {
        const elapsedMs = Date.now() - backgroundedAt;
        backgroundedAt = null;
        // A negative interval means that the phone's clock was set back.
        if (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0) {
          Keyboard.dismiss();
          setLock(currentLock => currentLock ?? 'timeout');
        }
      }
      setIsInBackground(backgroundedAt !== null);
    });
    return () => subscription.remove();
  }, [isEnabled]);

  // The cover also goes up in the background, so that no frame of content shows before a lock.
  const isCovered = isEnabled && (lock !== null || isInBackground);
  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} style={styles.fill}>
        <LockCoverContext value={isCovered}>{lock !== 'launch' && children}</LockCoverContext>
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <AuthLayout>
            <Column align="center">
              <Logo size={84} />
            </Column>
            {lock && <LockView onUnlock={() => setLock(null)} />}
          </AuthLayout>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
