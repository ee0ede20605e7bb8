import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { useIsAppActive } from '../../utils/useIsAppActive';
import { LockCoverContext } from './BiometricLockGate';

/** False while another screen, another app or the biometric lock covers the calling screen. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isCovered = useContext(LockCoverContext);
  return isFocused && isAppActive && !isCovered;
}
