import { z } from '@hono/zod-openapi';
import { fileDownloadSchema } from '../../http/file-download.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema, languageSchema } from '../../http/schemas.ts';
import { issueImportActivationCodes } from './activation-codes.ts';
import { applyImport } from './apply.ts';
import { MAX_FILE_BYTES } from './limits.ts';
import { previewImport, repeatPreview } from './preview.ts';
import { getImport, getImportOverview, listEntries } from './queries.ts';
import {
  importOverviewSchema,
  previewQuerySchema,
  previewUserPageSchema,
  previewUserQuerySchema,
  rosterImportSchema,
  rowErrorPageSchema,
} from './schemas.ts';
import { buildTemplate } from './template.ts';

const languageQuerySchema = z.object({ language: languageSchema });

export const rosterImportRoutes = [
  defineRoute({
    operationId: 'getRosterImportOverview',
    summary: 'Get the file limits and the latest applied imports',
    method: 'get',
    path: '/roster-imports',
    access: ['admin'],
    response: importOverviewSchema,
    handler: getImportOverview,
  }),
  defineRoute({
    operationId: 'downloadRosterTemplate',
    summary: 'Download an empty roster as .xlsx',
    method: 'get',
    path: '/roster-imports/template',
    access: ['admin'],
    query: languageQuerySchema,
    response: fileDownloadSchema,
    handler: (_context, { query }) => buildTemplate(query.language),
  }),
  defineRoute({
    operationId: 'previewRosterImport',
    summary: 'Upload a CSV or .xlsx roster and preview its changes',
    method: 'post',
    path: '/roster-imports',
    access: ['admin'],
    query: previewQuerySchema,
    maxUploadBytes: MAX_FILE_BYTES,
    response: rosterImportSchema,
    status: 201,
    handler: (context, { query, upload }) => previewImport(context, query, upload),
  }),
  defineRoute({
    operationId: 'getRosterImport',
    summary: "Get an import's summary and progress",
    method: 'get',
    path: '/roster-imports/{id}',
    access: ['admin'],
    params: idParamsSchema,
    response: rosterImportSchema,
    handler: (context, { params }) => getImport(context, params.id),
  }),
  defineRoute({
    operationId: 'listRosterImportUsers',
    summary: "List one group of a preview's users",
    method: 'get',
    path: '/roster-imports/{id}/users',
    access: ['admin'],
    params: idParamsSchema,
    query: previewUserQuerySchema,
    response: previewUserPageSchema,
    handler: (context, { params, query }) => listEntries(context, params.id, query.group, query),
  }),
  defineRoute({
    operationId: 'listRosterImportErrors',
    summary: "List a preview's row errors",
    method: 'get',
    path: '/roster-imports/{id}/errors',
    access: ['admin'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: rowErrorPageSchema,
    handler: (context, { params, query }) => listEntries(context, params.id, 'errors', query),
  }),
  defineRoute({
    operationId: 'repeatRosterPreview',
    summary: "Preview an import's file again, against the school's current state",
    method: 'post',
    path: '/roster-imports/{id}/preview',
    access: ['admin'],
    params: idParamsSchema,
    response: rosterImportSchema,
    status: 201,
    handler: (context, { params }) => repeatPreview(context, params.id),
  }),
  defineRoute({
    operationId: 'applyRosterImport',
    summary: 'Apply a previewed import in one transaction',
    method: 'post',
    path: '/roster-imports/{id}/apply',
    access: ['admin'],
    params: idParamsSchema,
    response: rosterImportSchema,
    handler: (context, { params }) => applyImport(context, params.id),
  }),
  defineRoute({
    operationId: 'issueRosterActivationCodes',
    summary: "Issue the activation codes of an import's added users, as .xlsx",
    method: 'post',
    path: '/roster-imports/{id}/activation-codes',
    access: ['admin'],
    params: idParamsSchema,
    query: languageQuerySchema,
    response: fileDownloadSchema,
    handler: (context, { params, query }) => issueImportActivationCodes(context, params.id, query.language),
  }),
];
