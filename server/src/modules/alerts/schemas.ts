import { z } from '@hono/zod-openapi';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  dateSchema,
  defineNullable,
  defineTextSchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { symptomSchema } from '../health/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';
import { MAX_RESOLUTION_NOTE_LENGTH } from './rules.ts';
import { ALERT_STATUSES, RESOLUTION_TYPES, type AlertKind } from './tables.ts';

const healthReadingSchema = z.object({ temperatureCelsius: z.number(), symptoms: z.array(symptomSchema) });

const healthDetailsShape = {
  date: dateSchema,
  ...healthReadingSchema.shape,
  latestEdit: z
    .object({ ...healthReadingSchema.shape, flagged: z.boolean(), editedAt: timestampSchema })
    .optional()
    .describe('The check-in as last edited. The other fields keep the values that opened the alert.'),
};

/** What each kind of alert shows. No member holds a user's zone or coordinates. */
export const alertDetailsSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('terminalsOffline'),
      terminals: z.array(z.object({ id: idSchema, name: z.string(), offlineSince: timestampSchema })),
    }),
    z.object({ kind: z.literal('symptoms'), ...healthDetailsShape }),
    z.object({ kind: z.literal('fever'), ...healthDetailsShape }),
    z.object({
      kind: z.literal('dormAbsence'),
      buildingId: idSchema,
      buildingName: z.string(),
      date: dateSchema,
      students: z.array(
        z.object({ id: idSchema, name: z.string(), roomName: z.string(), hasPendingLeave: z.boolean() }),
      ),
      outages: z.array(
        z.object({
          terminalName: z.string(),
          startedAt: timestampSchema,
          endedAt: timestampSchema.nullable(),
        }),
      ),
    }),
    z.object({
      kind: z.literal('frozenCardUse'),
      attemptCount: z.number().int(),
      lastAttemptAt: timestampSchema,
    }),
    z.object({ kind: z.literal('restrictedZone'), detectedAt: timestampSchema }),
    z.object({
      kind: z.literal('helpRequest'),
      note: z.string().nullable(),
      source: z.enum(['button', 'rollCall']),
    }),
  ])
  .openapi('AlertDetails');
export type AlertDetails = z.output<typeof alertDetailsSchema>;
export type AlertDetailsOf<Kind extends AlertKind> = Omit<Extract<AlertDetails, { kind: Kind }>, 'kind'>;

const alertStatusSchema = z.enum(ALERT_STATUSES).openapi('AlertStatus');

export const acknowledgementSchema = z
  .object({ at: timestampSchema, userName: z.string() })
  .openapi('AlertAcknowledgement');

export const resolutionSchema = z
  .object({
    at: timestampSchema,
    type: z.enum(RESOLUTION_TYPES),
    userName: z.string().nullable(),
    note: z.string().nullable(),
  })
  .openapi('AlertResolution');

export const alertSchema = z
  .object({
    id: idSchema,
    status: alertStatusSchema,
    urgent: z.boolean(),
    subjectUser: defineNullable(userSummarySchema),
    details: alertDetailsSchema,
    openedAt: timestampSchema,
    escalatesAt: timestampSchema.nullable().describe('Set while an urgent alert awaits escalation.'),
    escalatedAt: timestampSchema.nullable(),
    acknowledgement: defineNullable(acknowledgementSchema),
    resolution: defineNullable(resolutionSchema),
    hasPosition: z.boolean().describe('A zone or coordinates are stored. A location lookup reveals them.'),
    canLocate: z.boolean(),
    canAcknowledge: z.boolean(),
    canResolve: z.boolean(),
    maxNoteLength: z.number().int(),
  })
  .openapi('Alert');
export type Alert = z.output<typeof alertSchema>;

export const alertSummarySchema = z
  .object({
    openCount: z.number().int(),
    acknowledgedCount: z.number().int(),
    mostUrgent: defineNullable(alertSchema).describe('The first of the alerts that are not acknowledged.'),
  })
  .openapi('AlertSummary');
export type AlertSummary = z.output<typeof alertSummarySchema>;

export const alertListQuerySchema = pageQuerySchema.extend({ status: alertStatusSchema.default('open') });
export type AlertListQuery = z.output<typeof alertListQuerySchema>;

export const resolveAlertSchema = z.object({ note: defineTextSchema(MAX_RESOLUTION_NOTE_LENGTH) });
