import type { FileTransfer, FileViewer, LocalFile } from '../../src/device/files';
import { CANCELLED, createFailure } from '../../src/device/results';
import { isPreviewOffline } from './connectivity';

const NETWORK_FAILURE = createFailure(new TypeError('Network request failed'));
const downloadedUris: string[] = [];

export const fileTransfer: FileTransfer = {
  async upload({ url, headers, file, onProgress, signal }) {
    if (isPreviewOffline()) return NETWORK_FAILURE;
    const body = await (await fetch(file.uri)).arrayBuffer();
    if (signal?.aborted) return CANCELLED;

    // `fetch` reports no upload progress.
    return new Promise(resolve => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      const allHeaders = new Headers(headers);
      if (!allHeaders.has('Content-Type')) allHeaders.set('Content-Type', 'application/octet-stream');
      allHeaders.forEach((value, name) => request.setRequestHeader(name, value));
      request.upload.onprogress = event => onProgress?.(event.loaded / event.total);
      request.onload = () =>
        resolve({ status: 'responded', httpStatus: request.status, body: request.responseText });
      request.onerror = () => resolve(NETWORK_FAILURE);
      request.onabort = () => resolve(CANCELLED);
      signal?.addEventListener('abort', () => request.abort());
      request.send(body);
    });
  },

  async download({ url, method, headers, fileName, signal }) {
    if (isPreviewOffline()) return NETWORK_FAILURE;
    try {
      const response = await fetch(url, { method, headers, signal });
      if (!response.ok)
        return { status: 'responded', httpStatus: response.status, body: await response.text() };
      const blob = await response.blob();
      const uri = URL.createObjectURL(blob);
      downloadedUris.push(uri);
      return { status: 'downloaded', file: { uri, name: fileName, mimeType: blob.type, size: blob.size } };
    } catch (error) {
      return signal?.aborted ? CANCELLED : createFailure(error);
    }
  },

  async clearDownloads() {
    downloadedUris.splice(0).forEach(uri => URL.revokeObjectURL(uri));
  },
};

/** Starts a browser download, which Playwright receives through its `download` event. */
function saveFile(file: LocalFile): void {
  Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
}

export const fileViewer: FileViewer = {
  async open(file) {
    saveFile(file);
    return { status: 'opened' };
  },
  async share(file) {
    saveFile(file);
    return { status: 'shared' };
  },
};
