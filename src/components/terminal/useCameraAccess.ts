import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { PermissionStatus } from '../../device/permission';

/** Requests the camera on mount, and reads the permission again when the user returns from Settings. */
export function useCameraAccess(): { permission: PermissionStatus; isForeground: boolean } {
  const { cameraPermission } = useDevice();
  const [permission, setPermission] = useState<PermissionStatus>('undetermined');
  const [isForeground, setIsForeground] = useState(true);

  useEffect(() => {
    void cameraPermission.request().then(setPermission);
    const subscription = AppState.addEventListener('change', async appState => {
      setIsForeground(appState === 'active');
      if (appState !== 'active') return;
      // Android reports a first refusal as `undetermined`, which must not replace `denied`.
      const status = await cameraPermission.getStatus();
      if (status !== 'undetermined') setPermission(status);
    });
    return () => subscription.remove();
  }, [cameraPermission]);

  return { permission, isForeground };
}
