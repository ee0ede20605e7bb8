import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/common/toast';
import type { DownloadResult, HttpResponse, LocalFile, UploadRequest, UploadResult } from '../device/files';
import type { Schema } from '../types/api';
import { useErrorMessage } from '../utils/useErrorMessage';
import { ApiError, NetworkError } from './api/errors';
import { useApiMutation } from './query/useApiMutation';
import { useRuntime, type Runtime } from './runtime';

export type QueryParams = Record<string, string | number | undefined>;
export type UploadOptions = Pick<UploadRequest, 'onProgress' | 'signal'>;

/** A download route of the API. */
export interface RemoteFile {
  path: string;
  /** GET by default. */
  method?: 'GET' | 'POST';
  query?: QueryParams;
  /** The name under which the user sees the file, with its extension. */
  fileName: string;
}

function buildUrl(apiUrl: string, path: string, query: QueryParams = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length === 0 ? `${apiUrl}${path}` : `${apiUrl}${path}?${pairs.join('&')}`;
}

/** Repeats `transfer` once after refreshing a rejected token. A transfer has no timeout. */
async function transferAsUser<Result extends UploadResult | DownloadResult>(
  { tokens }: Runtime,
  transfer: (headers: Record<string, string>) => Promise<Result>,
): Promise<Result> {
  const accessToken = tokens.getAccessToken();
  const result = await transfer({ Authorization: `Bearer ${accessToken}` });
  if (result.status !== 'responded' || result.httpStatus !== 401) return result;
  await tokens.refreshTokens(accessToken);
  return transfer({ Authorization: `Bearer ${tokens.getAccessToken()}` });
}

function parseBody<Body>({ body, httpStatus }: HttpResponse): Body {
  try {
    return JSON.parse(body);
  } catch {
    throw new NetworkError(`Response with status ${httpStatus} is not JSON`);
  }
}

function createTransferError(result: UploadResult): Error {
  if (result.status !== 'responded') return new NetworkError(`File transfer ${result.status}`);
  return new ApiError(result.httpStatus, parseBody(result));
}

/** Sends `file` as the raw body of a POST request. Rejects with an `ApiError` or a `NetworkError`. */
export async function postFile<Result>(
  runtime: Runtime,
  { path, query }: Omit<RemoteFile, 'fileName'>,
  file: LocalFile,
  options: UploadOptions = {},
): Promise<Result> {
  const { apiUrl, fileTransfer } = runtime.device;
  const url = buildUrl(apiUrl, path, query);
  const result = await transferAsUser(runtime, headers =>
    fileTransfer.upload({ ...options, url, headers, file }),
  );
  if (result.status === 'responded' && result.httpStatus < 300) return parseBody(result);
  throw createTransferError(result);
}

/** Stores a file for a notice or request, which then references the returned id. */
export function uploadFile(
  runtime: Runtime,
  file: LocalFile,
  options?: UploadOptions,
): Promise<Schema<'FileSummary'>> {
  return postFile(runtime, { path: '/files', query: { name: file.name } }, file, options);
}

export async function downloadFile(
  runtime: Runtime,
  { path, method, query, fileName }: RemoteFile,
): Promise<LocalFile> {
  const { apiUrl, fileTransfer } = runtime.device;
  const url = buildUrl(apiUrl, path, query);
  const result = await transferAsUser(runtime, headers =>
    fileTransfer.download({ url, method, headers, fileName }),
  );
  if (result.status === 'downloaded') return result.file;
  throw createTransferError(result);
}

/** Downloads a file that never changes. The `uri` of the result is usable as an `Image` source. */
export function useDownloadedFile(remoteFile: RemoteFile): UseQueryResult<LocalFile> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['files', remoteFile],
    queryFn: () => downloadFile(runtime, remoteFile),
    staleTime: 'static',
  });
}

export interface FileAction {
  start(remoteFile: RemoteFile): void;
  isPending: boolean;
}

/** Downloads a file and passes it to the phone's viewer or share sheet. A failure is shown as a toast. */
export function useFileAction(action: 'open' | 'share'): FileAction {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const getErrorMessage = useErrorMessage();
  const showFailure = (message: string): void => showToast(message, 'alert-circle');
  const { submit, isPending } = useApiMutation({
    mutationFn: (remoteFile: RemoteFile) => downloadFile(runtime, remoteFile),
    offlineMessage: t('files.offline'),
  });

  const presentFile = async (file: LocalFile): Promise<void> => {
    const { status } = await runtime.device.fileViewer[action](file);
    if (status === 'unsupported') showFailure(t('files.noViewer'));
    if (status === 'failed') showFailure(t('files.openFailed'));
  };
  return {
    isPending,
    start: remoteFile =>
      submit(remoteFile, { onSuccess: presentFile, onError: error => showFailure(getErrorMessage(error)) }),
  };
}
