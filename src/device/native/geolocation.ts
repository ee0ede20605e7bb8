import NativeGeolocation, { type GeolocationError } from '@react-native-community/geolocation';
import type { Geolocation, PositionResult } from '../geolocation';
import { DENIED } from '../results';
import { locationPermission } from './permissions';

const MAX_POSITION_AGE_MS = 60_000;

function describeError(error: GeolocationError): PositionResult {
  if (error.code === error.PERMISSION_DENIED) return DENIED;
  return { status: error.code === error.TIMEOUT ? 'timeout' : 'unavailable' };
}

export const geolocation: Geolocation = {
  permission: locationPermission,

  async getPosition(timeoutMs) {
    if ((await locationPermission.request()) === 'denied') return DENIED;
    // The `android` provider works on phones without Google Play services.
    NativeGeolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });

    return new Promise(resolve => {
      // The library never calls back if its own permission check fails.
      const timer = setTimeout(() => resolve({ status: 'timeout' }), timeoutMs);
      const settle = (result: PositionResult): void => {
        clearTimeout(timer);
        resolve(result);
      };
      NativeGeolocation.getCurrentPosition(
        ({ coords: { latitude, longitude } }) =>
          settle({ status: 'located', position: { latitude, longitude } }),
        error => settle(describeError(error)),
        // The network provider answers indoors, where GPS would time out.
        { timeout: timeoutMs, maximumAge: MAX_POSITION_AGE_MS, enableHighAccuracy: false },
      );
    });
  },
};
