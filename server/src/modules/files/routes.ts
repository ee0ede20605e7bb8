import { defineRoute } from '../../http/route.ts';
import { ALL_ROLES } from '../users/tables.ts';
import { fileSummarySchema, MAX_FILE_BYTES, uploadQuerySchema } from './schemas.ts';
import { uploadFile } from './service.ts';

export const fileRoutes = [
  defineRoute({
    operationId: 'uploadFile',
    summary: 'Upload an image, PDF or Office document to attach to a notice or request',
    method: 'post',
    path: '/files',
    access: ALL_ROLES,
    query: uploadQuerySchema,
    maxUploadBytes: MAX_FILE_BYTES,
    response: fileSummarySchema,
    status: 201,
    handler: (context, { query, upload }) => uploadFile(context, query.name, upload),
  }),
];
