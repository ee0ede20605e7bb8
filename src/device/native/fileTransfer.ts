import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import uuid from 'react-native-uuid';
import type { FileTransfer } from '../files';
import { CANCELLED, createFailure } from '../results';
import { logFailure } from './failures';
import { convertPathToUri, convertUriToPath, sanitizeFileName } from './filePaths';

const BINARY_TYPE = 'application/octet-stream';

const getDownloadDirectory = (): string => `${BlobUtil.fs.dirs.CacheDir}/downloads`;

function findContentType(headers: Record<string, string>): string | undefined {
  return Object.entries(headers).find(([name]) => name.toLowerCase() === 'content-type')?.[1];
}

async function waitForResponse(
  transfer: StatefulPromise<FetchBlobResponse>,
  signal: AbortSignal | undefined,
): Promise<FetchBlobResponse> {
  const cancel = (): void => void transfer.cancel();
  if (signal?.aborted) cancel();
  signal?.addEventListener('abort', cancel);
  try {
    return await transfer;
  } finally {
    signal?.removeEventListener('abort', cancel);
  }
}

async function deleteDownloads(): Promise<void> {
  if (await BlobUtil.fs.exists(getDownloadDirectory())) await BlobUtil.fs.unlink(getDownloadDirectory());
}

export const fileTransfer: FileTransfer = {
  async upload({ url, headers, file, onProgress, signal }) {
    try {
      const allHeaders = findContentType(headers) ? headers : { ...headers, 'Content-Type': BINARY_TYPE };
      const transfer = BlobUtil.fetch('POST', url, allHeaders, BlobUtil.wrap(convertUriToPath(file.uri)));
      transfer.uploadProgress({ interval: 100 }, (sent, total) => {
        if (total > 0) onProgress?.(Math.min(sent / total, 1));
      });
      const response = await waitForResponse(transfer, signal);
      return { status: 'responded', httpStatus: response.info().status, body: await response.text() };
    } catch (error) {
      return signal?.aborted ? CANCELLED : createFailure(error);
    }
  },

  async download({ url, method = 'GET', headers, fileName, signal }) {
    // One directory per download keeps the name that the viewer shows, without collisions.
    const directory = `${getDownloadDirectory()}/${uuid.v4()}`;
    const path = `${directory}/${sanitizeFileName(fileName)}`;
    try {
      await BlobUtil.fs.mkdir(directory);
      const response = await waitForResponse(BlobUtil.config({ path }).fetch(method, url, headers), signal);
      const { status: httpStatus, headers: responseHeaders } = response.info();
      if (httpStatus < 200 || httpStatus >= 300) {
        const body = await BlobUtil.fs.readFile(path, 'utf8');
        await BlobUtil.fs.unlink(directory);
        return { status: 'responded', httpStatus, body };
      }
      const mimeType = findContentType(responseHeaders)?.split(';')[0] ?? BINARY_TYPE;
      const size = Number((await BlobUtil.fs.stat(path)).size);
      return { status: 'downloaded', file: { uri: convertPathToUri(path), name: fileName, mimeType, size } };
    } catch (error) {
      await BlobUtil.fs.unlink(directory).catch(logFailure);
      return signal?.aborted ? CANCELLED : createFailure(error);
    }
  },

  clearDownloads: () => deleteDownloads().catch(logFailure),
};
