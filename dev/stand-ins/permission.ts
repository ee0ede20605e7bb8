import type { Permission } from '../../src/device/permission';
import { getPreviewCondition } from './conditions';

export function createPreviewPermission(name: 'camera' | 'location' | 'notifications'): Permission {
  const getStatus = async (): Promise<'granted' | 'denied'> =>
    getPreviewCondition(name) === 'denied' ? 'denied' : 'granted';
  return { getStatus, request: getStatus };
}
