import { z } from '@hono/zod-openapi';
import { defineNullable, timestampSchema } from '../../http/schemas.ts';
import { alertSummarySchema } from '../alerts/schemas.ts';
import { approvalSummarySchema } from '../approvals/schemas.ts';
import { bookingSchema } from '../bookings/schemas.ts';
import { CARD_STATUSES } from '../card/tables.ts';
import { buildingListSchema, tonightSchema } from '../dorm/schemas.ts';
import { oaRequestSchema } from '../oa/schemas.ts';
import { activeRollCallSchema } from '../roll-calls/schemas.ts';

const countSchema = z.number().int();

const staffHomeSchema = z
  .object({
    alerts: alertSummarySchema,
    approvals: approvalSummarySchema,
    classHealth: z
      .object({ studentCount: countSchema, submittedCount: countSchema, flaggedCount: countSchema })
      .nullable()
      .describe("Today, in the caller's classes. Null without a student."),
    dormBuildings: defineNullable(buildingListSchema).describe('For a dorm manager.'),
  })
  .openapi('StaffHome');
export type StaffHome = z.output<typeof staffHomeSchema>;

const adminHomeSchema = z
  .object({
    terminals: z.object({
      totalCount: countSchema,
      onlineCount: countSchema,
      offlineName: z.string().nullable(),
    }),
    passwordResetCount: countSchema,
    setup: z
      .object({ users: z.boolean(), rooms: z.boolean(), terminals: z.boolean(), emergencyPhone: z.boolean() })
      .describe('True for each set-up step that is done.'),
  })
  .openapi('AdminHome');
export type AdminHome = z.output<typeof adminHomeSchema>;

export const homeSchema = z
  .object({
    healthCheckIn: z
      .object({ tempC: z.number(), flagged: z.boolean(), updatedAt: timestampSchema })
      .nullable(),
    card: z.object({
      balanceCents: countSchema,
      status: z.enum(CARD_STATUSES),
      spendTodayCents: countSchema,
    }),
    unreadNoticeCount: countSchema,
    latestNoticeTitle: z.string().nullable(),
    unreadMessageCount: countSchema,
    unreadNotificationCount: countSchema,
    nextBooking: defineNullable(bookingSchema),
    pendingBookings: z.array(bookingSchema),
    pianoBookings: z.object({ heldCount: countSchema, maxCount: countSchema }),
    pendingRequests: z.array(oaRequestSchema),
    dorm: defineNullable(tonightSchema),
    activeRollCall: defineNullable(activeRollCallSchema),
    hasActiveHelpRequest: z.boolean(),
    staff: defineNullable(staffHomeSchema),
    admin: defineNullable(adminHomeSchema),
  })
  .openapi('Home');
export type Home = z.output<typeof homeSchema>;
