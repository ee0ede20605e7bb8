import * as Keychain from 'react-native-keychain';
import type { SecureStorage } from '../storage';
import { logFailure } from './failures';

const getService = (key: string): string => `app.campanile.${key}`;

export const secureStorage: SecureStorage = {
  async getItem(key) {
    try {
      const entry = await Keychain.getGenericPassword({ service: getService(key) });
      return entry ? entry.password : null;
    } catch (error) {
      // Android can lose a keystore key, after which signing in again is the only recovery.
      logFailure(error);
      return null;
    }
  },

  async setItem(key, value) {
    const isStored = await Keychain.setGenericPassword(key, value, {
      service: getService(key),
      // Background fetch reads the tokens while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!isStored) throw new Error(`The keystore did not store the entry "${key}"`);
  },

  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: getService(key) });
  },
};
