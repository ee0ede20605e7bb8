import { z } from '@hono/zod-openapi';
import { definePageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineTextSchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import { roleSchema } from '../users/schemas.ts';

export const rosterFieldSchema = z
  .enum(['accountNo', 'name', 'role', 'classes', 'grade', 'phone', 'building', 'room', 'bed', 'cardNo'])
  .openapi('RosterField');
export type RosterField = z.output<typeof rosterFieldSchema>;

export const encodingSchema = z
  .enum(['utf-8', 'gb18030', 'big5', 'windows-1252', 'utf-16le'])
  .openapi('RosterEncoding');
export type Encoding = z.output<typeof encodingSchema>;

export const previewQuerySchema = z.object({
  name: defineTextSchema(255),
  encoding: encodingSchema.default('utf-8').describe('Of a text file that has no byte order mark.'),
});
export type PreviewQuery = z.output<typeof previewQuerySchema>;

const rowErrorCodeSchema = z
  .enum([
    'required',
    'invalid',
    'tooLong',
    'numberFormat',
    'dateFormat',
    'extraCells',
    'conflictingColumns',
    'duplicate',
    'inUse',
    'retired',
    'gradeConflict',
    'notForRole',
    'administrator',
  ])
  .openapi('RosterErrorCode');
export type RowErrorCode = z.output<typeof rowErrorCodeSchema>;

const locationSchema = z.object({
  sheetName: z.string().nullable().describe('Null unless the file has several sheets with a header.'),
  rowNumber: z.number().int().describe('As a spreadsheet shows it, from 1.'),
});
export type RowLocation = z.output<typeof locationSchema>;

const rowErrorSchema = z
  .object({
    ...locationSchema.shape,
    code: rowErrorCodeSchema,
    field: z.union([rosterFieldSchema, z.null()]),
    columnLetter: z.string().nullable().describe('Null if the file has no column for the field.'),
    value: z.string().nullable().describe('The start of the cell. Null for a blank cell or a phone number.'),
    otherRowNumber: z.number().int().nullable().describe('The earlier row of a duplicate or a conflict.'),
  })
  .openapi('RosterRowError');
export type RowError = z.output<typeof rowErrorSchema>;

const fieldChangeSchema = z.object({
  field: rosterFieldSchema,
  from: z.string().nullable(),
  to: z.string().nullable(),
});
export type FieldChange = z.output<typeof fieldChangeSchema>;

const previewUserSchema = z
  .object({
    ...locationSchema.shape,
    accountNo: z.string(),
    name: z.string(),
    role: roleSchema,
    classNames: z.array(z.string()),
    removedClassNames: z.array(z.string()),
    changes: z.array(fieldChangeSchema).describe('Empty for an added user. Phone numbers are masked.'),
    note: z
      .enum(['administrator', 'disabled', 'cardNoKept'])
      .nullable()
      .describe('Why the row is not applied in full.'),
  })
  .openapi('RosterPreviewUser');
export type PreviewUser = z.output<typeof previewUserSchema>;

export const userGroupSchema = z
  .enum(['added', 'changed', 'removedFromClass', 'unchanged'])
  .describe('Users in removedFromClass are also in changed.')
  .openapi('RosterUserGroup');
export type UserGroup = z.output<typeof userGroupSchema>;

export const previewUserQuerySchema = pageQuerySchema.extend({ group: userGroupSchema });
export const previewUserPageSchema = definePageSchema(previewUserSchema);
export const rowErrorPageSchema = definePageSchema(rowErrorSchema);

const countSchema = z.number().int();

const summarySchema = z.object({
  added: countSchema,
  changed: countSchema,
  removedFromClass: countSchema,
  unchanged: countSchema,
  errors: countSchema,
  newClasses: countSchema,
  regradedClasses: countSchema,
  newDormRooms: countSchema,
  ignoredHeaders: z.array(z.string()),
});
export type ImportSummary = z.output<typeof summarySchema>;

export const rosterImportSchema = z
  .object({
    id: idSchema,
    fileName: z.string(),
    status: z.enum(['previewed', 'applying', 'applied']),
    progress: z.number().describe('From 0 to 1.'),
    summary: summarySchema,
    canApply: z.boolean(),
    appliedAt: timestampSchema.nullable(),
    hasIssuedCodes: z.boolean().describe('Issuing the activation codes again voids the earlier ones.'),
  })
  .openapi('RosterImport');
export type RosterImport = z.output<typeof rosterImportSchema>;

export const importOverviewSchema = z
  .object({
    maxFileBytes: countSchema,
    maxRowCount: countSchema,
    recentImports: z.array(rosterImportSchema).describe('The latest applied imports, newest first.'),
  })
  .openapi('RosterImportOverview');
export type ImportOverview = z.output<typeof importOverviewSchema>;
