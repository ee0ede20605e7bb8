import type { Geolocation } from '../../src/device/geolocation';
import { getPreviewCondition } from './conditions';
import { createPreviewPermission } from './permission';

const CAMPUS_POSITION = { latitude: 31.2989, longitude: 121.5035 };

export const geolocation: Geolocation = {
  permission: createPreviewPermission('location'),
  async getPosition(timeoutMs) {
    const outcome = getPreviewCondition('location');
    if (outcome === 'granted') return { status: 'located', position: CAMPUS_POSITION };
    if (outcome === 'timeout') await new Promise(resolve => setTimeout(resolve, timeoutMs));
    return { status: outcome };
  },
};
