export function buildLocalFile(overrides = {}) {
  return {
    uri: 'file:///cache/photo.jpg',
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    size: 2048,
    ...overrides,
  };
}

export function createFakePickers() {
  const document = buildLocalFile({ uri: 'file:///cache/a.pdf', name: 'a.pdf', mimeType: 'application/pdf' });
  return {
    pickImage: jest.fn(async () => ({ status: 'picked', file: buildLocalFile() })),
    pickDocument: jest.fn(async () => ({ status: 'picked', file: document })),
  };
}

/** Sends transfers through `fetch`. An upload's body is the file's description as JSON. */
export function createFakeFileTransfer(fetch) {
  const readResponse = async response => ({
    status: 'responded',
    httpStatus: response.status,
    body: await response.text(),
  });
  const createFailure = error => ({ status: 'failed', error });

  return {
    upload: jest.fn(({ url, headers, file, onProgress }) => {
      onProgress?.(1);
      const request = new Request(url, { method: 'POST', headers, body: JSON.stringify(file) });
      return fetch(request).then(readResponse, createFailure);
    }),
    download: jest.fn(({ url, method, headers, fileName }) =>
      fetch(new Request(url, { method, headers })).then(response => {
        if (!response.ok) return readResponse(response);
        const mimeType = response.headers.get('Content-Type');
        const file = buildLocalFile({ uri: `file:///cache/${fileName}`, name: fileName, mimeType });
        return { status: 'downloaded', file };
      }, createFailure),
    ),
    clearDownloads: jest.fn(async () => {}),
  };
}

export function createFakeFileViewer() {
  return {
    open: jest.fn(async () => ({ status: 'opened' })),
    share: jest.fn(async () => ({ status: 'shared' })),
  };
}
