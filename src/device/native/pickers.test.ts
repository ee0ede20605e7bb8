import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createNativeError, resetNativeMocksBeforeEach } from '../../../test/nativeModules';
import { cameraPermission } from './permissions';
import { pickers } from './pickers';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: {},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('./permissions', () => ({ cameraPermission: { request: jest.fn(async () => 'granted') } }));
resetNativeMocksBeforeEach();

const document = { uri: 'content://downloads/7', name: '名单.csv', type: 'text/csv', size: 90 };

test('a photo from iOS has the type image/jpeg', async () => {
  launchImageLibrary.mockResolvedValueOnce({
    assets: [{ uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', type: 'image/jpg', fileSize: 9 }],
  });
  expect(await pickers.pickImage('library')).toEqual({
    status: 'picked',
    file: { uri: 'file:///tmp/a.jpg', name: 'a.jpg', mimeType: 'image/jpeg', size: 9 },
  });
});

test('the camera does not open without permission', async () => {
  cameraPermission.request.mockResolvedValueOnce('denied');
  expect(await pickers.pickImage('camera')).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'failed'],
])('the image picker response %j is %s', async (response, status) => {
  launchCamera.mockResolvedValueOnce(response);
  expect(await pickers.pickImage('camera')).toMatchObject({ status });
});

test('a document is returned as a local copy', async () => {
  pick.mockResolvedValueOnce([document]);
  keepLocalCopy.mockResolvedValueOnce([{ status: 'success', localUri: 'file:///cache/1/a.csv' }]);
  expect(await pickers.pickDocument('spreadsheet')).toEqual({
    status: 'picked',
    file: { uri: 'file:///cache/1/a.csv', name: '名单.csv', mimeType: 'text/csv', size: 90 },
  });
});

test('a dismissed document picker is cancelled', async () => {
  pick.mockRejectedValueOnce(createNativeError('OPERATION_CANCELED'));
  expect(await pickers.pickDocument('attachment')).toEqual({ status: 'cancelled' });
});

test('a document that cannot be copied fails', async () => {
  pick.mockResolvedValueOnce([document]);
  keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'No space left on device' }]);
  expect(await pickers.pickDocument('attachment')).toMatchObject({ status: 'failed' });
});
