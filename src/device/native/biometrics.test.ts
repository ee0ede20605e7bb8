import ReactNativeBiometrics from 'react-native-biometrics';
import { createNativeError, resetNativeMocksBeforeEach } from '../../../test/nativeModules';
import { biometrics } from './biometrics';

jest.mock('react-native-biometrics');
resetNativeMocksBeforeEach();

const library = ReactNativeBiometrics.prototype;
const labels = { message: 'Unlock Campanile', cancel: 'Use password' };

beforeEach(() => library.biometricKeysExist.mockResolvedValue({ keysExist: true }));

test('an enrolled sensor is named', async () => {
  library.isSensorAvailable.mockResolvedValue({ available: true, biometryType: 'TouchID' });
  expect(await biometrics.getSensor()).toBe('touchId');
});

test('a sensor with nothing enrolled is null', async () => {
  library.isSensorAvailable.mockResolvedValue({ available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' });
  expect(await biometrics.getSensor()).toBeNull();
});

test('a failed sensor query is null', async () => {
  library.isSensorAvailable.mockRejectedValue(new Error('Unavailable'));
  expect(await biometrics.getSensor()).toBeNull();
});

test('a dismissed prompt is cancelled', async () => {
  library.simplePrompt.mockResolvedValue({ success: false, error: 'User cancellation' });
  expect(await biometrics.prompt(labels)).toEqual({ status: 'cancelled' });
});

test('a locked-out prompt fails', async () => {
  library.simplePrompt.mockRejectedValue(createNativeError('Too many attempts'));
  expect(await biometrics.prompt(labels)).toMatchObject({ status: 'failed' });
});

test('creating a key returns its public half', async () => {
  library.createKeys.mockResolvedValue({ publicKey: 'MIIB' });
  expect(await biometrics.createKey()).toEqual({ status: 'created', publicKey: 'MIIB' });
});

test('a keystore error fails key creation', async () => {
  library.createKeys.mockRejectedValue(createNativeError('storage_error'));
  expect(await biometrics.createKey()).toMatchObject({ status: 'failed' });
});

test('a keystore error fails key deletion', async () => {
  library.deleteKeys.mockRejectedValue(createNativeError('deletion_error'));
  expect(await biometrics.deleteKey()).toMatchObject({ status: 'failed' });
});

test('the challenge is what is signed', async () => {
  library.createSignature.mockImplementation(async ({ payload }) => ({
    success: true,
    signature: `${payload}!`,
  }));
  expect(await biometrics.signChallenge('nonce', labels)).toEqual({ status: 'signed', signature: 'nonce!' });
});

test('a dismissed signature prompt is cancelled', async () => {
  library.createSignature.mockResolvedValue({ success: false, error: 'User cancellation' });
  expect(await biometrics.signChallenge('nonce', labels)).toEqual({ status: 'cancelled' });
});

test('signing without a key reports it missing', async () => {
  library.biometricKeysExist.mockResolvedValue({ keysExist: false });
  expect(await biometrics.signChallenge('nonce', labels)).toEqual({ status: 'keyMissing' });
});

test('a key that Android invalidated is missing', async () => {
  library.createSignature.mockRejectedValue(
    createNativeError('Error signing payload: Key permanently invalidated'),
  );
  expect(await biometrics.signChallenge('nonce', labels)).toEqual({ status: 'keyMissing' });
});

test('any other signing error fails', async () => {
  library.createSignature.mockRejectedValue(createNativeError('signature_error'));
  expect(await biometrics.signChallenge('nonce', labels)).toMatchObject({ status: 'failed' });
});
