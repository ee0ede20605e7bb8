import { z } from '@hono/zod-openapi';

/** A route result that is sent as an attachment instead of JSON. */
export class FileDownload {
  constructor(
    readonly name: string,
    readonly mediaType: string,
    readonly content: Buffer,
  ) {}
}

export const fileDownloadSchema = z.instanceof(FileDownload);
