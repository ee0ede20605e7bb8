import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { PositionResult } from '../../device/geolocation';

const POSITION_TIMEOUT_MS = 8000;

export type PositionState = PositionResult | { status: 'locating' };

/** Reads the position once on mount, and again when the user returns from Settings with the permission granted. */
export function usePosition(): { positionState: PositionState; requestPosition(): Promise<void> } {
  const { geolocation } = useDevice();
  const [positionState, setPositionState] = useState<PositionState>({ status: 'locating' });

  const requestPosition = useCallback(async () => {
    setPositionState({ status: 'locating' });
    setPositionState(await geolocation.getPosition(POSITION_TIMEOUT_MS));
  }, [geolocation]);

  useEffect(() => {
    void requestPosition();
  }, [requestPosition]);

  const isDenied = positionState.status === 'denied';
  useEffect(() => {
    if (!isDenied) return undefined;
    const subscription = AppState.addEventListener('change', async appStatus => {
      if (appStatus === 'active' && (await geolocation.permission.getStatus()) === 'granted')
        await requestPosition();
    });
    return () => subscription.remove();
  }, [isDenied, geolocation, requestPosition]);

  return { positionState, requestPosition };
}
