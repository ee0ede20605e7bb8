import { saveDocuments } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { Share } from 'react-native';
import { buildLocalFile } from '../../../test/fakes/files';
import { createNativeError, resetNativeMocksBeforeEach, simulateAndroid } from '../../../test/nativeModules';
import { fileViewer } from './fileViewer';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  saveDocuments: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  viewDocument: jest.fn(),
}));
resetNativeMocksBeforeEach();

const file = buildLocalFile();

test.each([
  ['UNABLE_TO_OPEN_FILE_TYPE', 'unsupported'],
  ['NULL_PRESENTER', 'failed'],
])('the viewer error %s is %s', async (code, status) => {
  viewDocument.mockRejectedValueOnce(createNativeError(code));
  expect(await fileViewer.open(file)).toMatchObject({ status });
});

test.each([
  [Share.sharedAction, 'shared'],
  [Share.dismissedAction, 'cancelled'],
])('the iOS share sheet action %s is %s', async (action, status) => {
  jest.spyOn(Share, 'share').mockResolvedValueOnce({ action });
  expect(await fileViewer.share(file)).toEqual({ status });
});

test('a dismissed Android save dialog is cancelled', async () => {
  simulateAndroid();
  saveDocuments.mockRejectedValueOnce(createNativeError('OPERATION_CANCELED'));
  expect(await fileViewer.share(file)).toEqual({ status: 'cancelled' });
});

test('a write error on Android fails', async () => {
  simulateAndroid();
  saveDocuments.mockResolvedValueOnce([{ error: 'No space left on device' }]);
  expect(await fileViewer.share(file)).toMatchObject({ status: 'failed' });
});
