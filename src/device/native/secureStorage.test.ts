import * as Keychain from 'react-native-keychain';
import { createNativeError, resetNativeMocksBeforeEach } from '../../../test/nativeModules';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({ service: 'app.campanile.tokens' })),
}));
resetNativeMocksBeforeEach();

test('an entry stays on this device and is readable in the background', async () => {
  await secureStorage.setItem('tokens', 'secret');
  expect(Keychain.setGenericPassword.mock.calls[0][2]).toMatchObject({
    service: 'app.campanile.tokens',
    accessible: 'AfterFirstUnlockThisDeviceOnly',
  });
});

test('a missing entry is null', async () => {
  Keychain.getGenericPassword.mockResolvedValueOnce(false);
  expect(await secureStorage.getItem('terminal')).toBeNull();
});

test('an entry that cannot be decrypted is null', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(createNativeError('E_STORAGE_ACCESS_ERROR'));
  expect(await secureStorage.getItem('tokens')).toBeNull();
});

test('an entry that is not stored rejects', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(secureStorage.setItem('tokens', 'secret')).rejects.toThrow('did not store');
});
