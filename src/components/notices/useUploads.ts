import { useEffect, useState } from 'react';
import uuid from 'react-native-uuid';
import type { LocalFile } from '../../device/files';
import { uploadFile } from '../../services/files';
import { useRuntime } from '../../services/runtime';

type UploadState =
  | { status: 'uploading'; progress: number }
  | { status: 'uploaded'; fileId: string }
  | { status: 'failed'; error: unknown };

export interface Upload {
  key: string;
  file: LocalFile;
  state: UploadState;
}

export interface Uploads {
  items: Upload[];
  /** Null while an upload is in progress or has failed. */
  fileIds: string[] | null;
  add(file: LocalFile): void;
  retry(upload: Upload): void;
  remove(upload: Upload): void;
}

/** Uploads each file as soon as it is added. Removing one, or unmounting, aborts its transfer. */
export function useUploads(): Uploads {
  const runtime = useRuntime();
  const [items, setItems] = useState<Upload[]>([]);
  const [controllers] = useState(() => new Map<string, AbortController>());
  useEffect(() => () => controllers.forEach(controller => controller.abort()), [controllers]);

  const startUpload = ({ key, file }: Upload): void => {
    const setState = (state: UploadState): void =>
      setItems(uploads => uploads.map(upload => (upload.key === key ? { ...upload, state } : upload)));
    const controller = new AbortController();
    controllers.set(key, controller);
    setState({ status: 'uploading', progress: 0 });
    uploadFile(runtime, file, {
      signal: controller.signal,
      onProgress: progress => setState({ status: 'uploading', progress }),
    }).then(
      ({ id }) => setState({ status: 'uploaded', fileId: id }),
      error => setState({ status: 'failed', error }),
    );
  };

  const fileIds = items.flatMap(({ state }) => (state.status === 'uploaded' ? state.fileId : []));
  return {
    items,
    fileIds: fileIds.length === items.length ? fileIds : null,
    add(file) {
      const upload: Upload = { key: uuid.v4(), file, state: { status: 'uploading', progress: 0 } };
      setItems(uploads => [...uploads, upload]);
      startUpload(upload);
    },
    retry: startUpload,
    remove({ key }) {
      controllers.get(key)?.abort();
      setItems(uploads => uploads.filter(upload => upload.key !== key));
    },
  };
}
