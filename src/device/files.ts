import type { Cancelled, Denied, Failed } from './results';

export interface LocalFile {
  /** Usable as the `uri` of an `Image` source. */
  uri: string;
  name: string;
  mimeType: string;
  /** In bytes. */
  size: number;
}

export type PickResult = { status: 'picked'; file: LocalFile } | Cancelled | Failed;

export interface Pickers {
  /** Returns an image of at most 2,048 pixels a side. A photo is JPEG, never HEIC. */
  pickImage(source: 'camera' | 'library'): Promise<PickResult | Denied>;
  /** `attachment` offers images, PDF and Office files; `spreadsheet` offers CSV and .xlsx. */
  pickDocument(kind: 'attachment' | 'spreadsheet'): Promise<PickResult>;
}

export interface UploadRequest {
  url: string;
  /** `Content-Type` defaults to `application/octet-stream`. */
  headers: Record<string, string>;
  file: LocalFile;
  /** `fraction` is between 0 and 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

export interface DownloadRequest {
  url: string;
  /** GET by default. A POST request has no body. */
  method?: 'GET' | 'POST';
  headers: Record<string, string>;
  /** The name under which the user sees the file. */
  fileName: string;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: 'responded';
  httpStatus: number;
  body: string;
}

/** `responded` covers every HTTP status; `failed` is a network or file system error. */
export type UploadResult = HttpResponse | Cancelled | Failed;

/** `responded` is a status outside 2xx, with the error body. */
export type DownloadResult = { status: 'downloaded'; file: LocalFile } | HttpResponse | Cancelled | Failed;

export interface FileTransfer {
  /** Sends the file as the raw body of a POST request. */
  upload(request: UploadRequest): Promise<UploadResult>;
  /** Saves the response body in the app's cache. Pass the file to `FileViewer` or `Image`. */
  download(request: DownloadRequest): Promise<DownloadResult>;
  /** Deletes every downloaded file. Never rejects. */
  clearDownloads(): Promise<void>;
}

export interface FileViewer {
  /** `unsupported`: no installed app opens this type. */
  open(file: LocalFile): Promise<{ status: 'opened' } | { status: 'unsupported' } | Failed>;
  /** The share sheet on iOS, the system's save dialog on Android. */
  share(file: LocalFile): Promise<{ status: 'shared' } | Cancelled | Failed>;
}
