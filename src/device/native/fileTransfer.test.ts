import BlobUtil from 'react-native-blob-util';
import { buildLocalFile } from '../../../test/fakes/files';
import { resetNativeMocksBeforeEach } from '../../../test/nativeModules';
import { fileTransfer } from './fileTransfer';

jest.mock('react-native-uuid', () => ({ v4: () => 'id' }));
jest.mock('react-native-blob-util', () => {
  const fetch = jest.fn();
  return {
    fetch,
    config: () => ({ fetch }),
    wrap: path => `wrapped:${path}`,
    fs: {
      dirs: { CacheDir: '/cache' },
      mkdir: jest.fn(async () => {}),
      unlink: jest.fn(async () => {}),
      exists: jest.fn(async () => true),
      stat: async () => ({ size: '42' }),
      readFile: async () => '{"code":"NOT_FOUND"}',
    },
  };
});
resetNativeMocksBeforeEach();

const url = 'https://api.test/files';
const uploadRequest = { url, headers: { Authorization: 'Bearer a' }, file: buildLocalFile() };
const downloadRequest = { url, headers: {}, fileName: '名单.pdf' };

/** The next transfer settles with `outcome`: a response's info, an `Error`, or never. */
function stubTransfer(outcome) {
  let cancel;
  const promise = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
    if (outcome instanceof Error) reject(outcome);
    else if (outcome) resolve({ info: () => ({ headers: {}, ...outcome }), text: () => 'body' });
  });
  const transfer = Object.assign(promise, { cancel, uploadProgress: jest.fn() });
  BlobUtil.fetch.mockReturnValueOnce(transfer);
  return transfer;
}

test('an upload sends the decoded path as a binary body', async () => {
  stubTransfer({ status: 201 });
  await fileTransfer.upload({ ...uploadRequest, file: buildLocalFile({ uri: 'file:///cache/a%20b.pdf' }) });
  expect(BlobUtil.fetch).toHaveBeenCalledWith(
    'POST',
    url,
    { Authorization: 'Bearer a', 'Content-Type': 'application/octet-stream' },
    'wrapped:/cache/a b.pdf',
  );
});

test('an upload reports progress as a fraction', async () => {
  const transfer = stubTransfer({ status: 201 });
  const onProgress = jest.fn();
  await fileTransfer.upload({ ...uploadRequest, onProgress });
  transfer.uploadProgress.mock.calls[0][1](25, 100);
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('a refused upload returns the status and body', async () => {
  stubTransfer({ status: 413 });
  expect(await fileTransfer.upload(uploadRequest)).toEqual({
    status: 'responded',
    httpStatus: 413,
    body: 'body',
  });
});

test('a network error fails an upload', async () => {
  stubTransfer(new Error('Connection reset'));
  expect(await fileTransfer.upload(uploadRequest)).toMatchObject({ status: 'failed' });
});

test('aborting cancels an upload', async () => {
  stubTransfer();
  const controller = new AbortController();
  const result = fileTransfer.upload({ ...uploadRequest, signal: controller.signal });
  controller.abort();
  expect(await result).toEqual({ status: 'cancelled' });
});

test('a download keeps its name and takes its type from the response', async () => {
  stubTransfer({ status: 200, headers: { 'content-type': 'application/pdf; charset=binary' } });
  expect((await fileTransfer.download(downloadRequest)).file).toEqual({
    uri: `file:///cache/downloads/id/${encodeURIComponent('名单.pdf')}`,
    name: '名单.pdf',
    mimeType: 'application/pdf',
    size: 42,
  });
});

test('a refused download returns the error body', async () => {
  stubTransfer({ status: 404 });
  expect(await fileTransfer.download(downloadRequest)).toEqual({
    status: 'responded',
    httpStatus: 404,
    body: '{"code":"NOT_FOUND"}',
  });
});

test('an interrupted download fails and leaves no partial file', async () => {
  stubTransfer(new Error('Download interrupted.'));
  expect(await fileTransfer.download(downloadRequest)).toMatchObject({ status: 'failed' });
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/downloads/id');
});

test('a download that is already aborted is cancelled', async () => {
  stubTransfer();
  const result = await fileTransfer.download({ ...downloadRequest, signal: AbortSignal.abort() });
  expect(result).toEqual({ status: 'cancelled' });
});

test('clearing deletes the download directory', async () => {
  await fileTransfer.clearDownloads();
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/downloads');
});
