import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from '../biometrics';
import { CANCELLED, createFailure } from '../results';
import { getErrorCode, logFailure } from './failures';

const SENSORS = { FaceID: 'faceId', TouchID: 'touchId', Biometrics: 'generic' } as const;

// The fallback is the account's password, not the phone's passcode.
const library = new ReactNativeBiometrics({ allowDeviceCredentials: false });

/** Android invalidates the key when a fingerprint is added; the library exposes only the message. */
function isKeyInvalidated(error: unknown): boolean {
  return /permanently invalidated/i.test(String(getErrorCode(error)));
}

export const biometrics: Biometrics = {
  async getSensor() {
    try {
      const { available, biometryType } = await library.isSensorAvailable();
      return available && biometryType ? SENSORS[biometryType] : null;
    } catch (error) {
      logFailure(error);
      return null;
    }
  },

  async prompt(labels) {
    try {
      const { success } = await library.simplePrompt({
        promptMessage: labels.message,
        cancelButtonText: labels.cancel,
      });
      return success ? { status: 'succeeded' } : CANCELLED;
    } catch (error) {
      return createFailure(error);
    }
  },

  createKey: () =>
    library.createKeys().then(({ publicKey }) => ({ status: 'created', publicKey }), createFailure),

  deleteKey: () => library.deleteKeys().then(() => ({ status: 'deleted' }), createFailure),

  async signChallenge(challenge, labels) {
    try {
      const { keysExist } = await library.biometricKeysExist();
      if (!keysExist) return { status: 'keyMissing' };
      const { signature } = await library.createSignature({
        payload: challenge,
        promptMessage: labels.message,
        cancelButtonText: labels.cancel,
      });
      return signature ? { status: 'signed', signature } : CANCELLED;
    } catch (error) {
      return isKeyInvalidated(error) ? { status: 'keyMissing' } : createFailure(error);
    }
  },
};
