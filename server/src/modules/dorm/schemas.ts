import { z } from '@hono/zod-openapi';
import { definePageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  dateSchema,
  defineNullable,
  defineTextSchema,
  idSchema,
  languageSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { userSummarySchema } from '../users/schemas.ts';
import { MAX_BEDS_PER_ROOM, MAX_NOTE_LENGTH } from './rules.ts';
import { DORM_CHECK_STATUSES } from './tables.ts';

/** `pending` is before closing. `notRequired` is a night that closing skips. Neither is stored. */
const nightStatusSchema = z
  .enum([...DORM_CHECK_STATUSES, 'pending', 'notRequired'])
  .openapi('DormNightStatus');
export type NightStatus = z.output<typeof nightStatusSchema>;

const nightShape = { date: dateSchema, opensAt: timestampSchema, closesAt: timestampSchema };
const countSchema = z.number().int();

const totalsSchema = z
  .object({
    checkedIn: countSchema,
    absent: countSchema,
    leave: countSchema,
    pending: countSchema,
    notRequired: countSchema,
  })
  .openapi('DormTotals');
export type Totals = z.output<typeof totalsSchema>;

export const tonightSchema = z
  .object({
    ...nightShape,
    buildingName: z.string(),
    roomName: z.string(),
    bed: countSchema,
    status: nightStatusSchema,
    at: timestampSchema.nullable(),
    leaveEndsAt: timestampSchema.nullable(),
    canCheckIn: z.boolean(),
  })
  .openapi('DormTonight');
export type Tonight = z.output<typeof tonightSchema>;

export const residenceSchema = z
  .object({
    tonight: defineNullable(tonightSchema).describe('Null for a student without a bed.'),
    roommates: z.array(z.object({ id: idSchema, name: z.string(), bed: countSchema })),
    isTerminalAvailable: z.boolean(),
  })
  .openapi('DormResidence');
export type Residence = z.output<typeof residenceSchema>;

export const ownCheckSchema = z
  .object({
    date: dateSchema,
    status: nightStatusSchema,
    at: timestampSchema.nullable(),
    isLate: z.boolean(),
    markedByName: z.string().nullable(),
  })
  .openapi('DormOwnCheck');
export type OwnCheck = z.output<typeof ownCheckSchema>;

export const remindersSchema = z
  .object({
    items: z.array(z.object({ date: dateSchema, remindAt: timestampSchema, closesAt: timestampSchema })),
  })
  .openapi('DormReminders');
export type Reminders = z.output<typeof remindersSchema>;

const rosterScopeSchema = z.object({
  date: dateSchema.optional().describe('Defaults to tonight, which lasts until 06:00.'),
  buildingId: idSchema.optional(),
  classId: idSchema.optional(),
});
export type RosterScope = z.output<typeof rosterScopeSchema>;

export const rosterQuerySchema = z.object({
  ...rosterScopeSchema.shape,
  ...pageQuerySchema.shape,
  search: defineTextSchema(100, 0).optional().describe('Matches a name, account number or room.'),
  filter: z.enum(['all', 'needsAttention']).default('all'),
});
export type RosterQuery = z.output<typeof rosterQuerySchema>;

export const rosterExportQuerySchema = rosterScopeSchema.extend({ language: languageSchema.default('en') });
export type RosterExportQuery = z.output<typeof rosterExportQuerySchema>;

const rosterEntrySchema = z
  .object({
    student: userSummarySchema,
    bed: countSchema,
    status: nightStatusSchema,
    at: timestampSchema.nullable(),
    isLate: z.boolean(),
    markedBy: z.object({ id: idSchema, name: z.string() }).nullable(),
    previousStatus: defineNullable(nightStatusSchema),
    note: z.string().nullable(),
    leaveEndsAt: timestampSchema.nullable(),
    hasPendingLeave: z.boolean(),
  })
  .openapi('DormRosterEntry');

const rosterRoomSchema = z
  .object({ buildingName: z.string(), roomName: z.string(), entries: z.array(rosterEntrySchema) })
  .openapi('DormRosterRoom');
export type RosterRoom = z.output<typeof rosterRoomSchema>;

export const rosterSchema = definePageSchema(rosterRoomSchema)
  .extend({
    ...nightShape,
    currentDate: dateSchema.describe("Tonight's date."),
    markingOpensAt: timestampSchema,
    isClosed: z.boolean(),
    totals: totalsSchema.describe('Ignores search and filter.'),
    canMarkPresent: z.boolean(),
    canMarkAbsent: z.boolean(),
    maxNoteLength: countSchema,
  })
  .openapi('DormRoster');
export type Roster = z.output<typeof rosterSchema>;

export const markSchema = z.object({
  date: dateSchema,
  studentIds: z.array(idSchema).min(1).max(100),
  status: z.enum(['checkedIn', 'absent']),
  note: defineTextSchema(MAX_NOTE_LENGTH, 0).optional(),
});
export type MarkRequest = z.output<typeof markSchema>;

const buildingSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    checkInStartDate: dateSchema.nullable(),
    managers: z.array(z.object({ id: idSchema, name: z.string() })),
    roomCount: countSchema,
    bedCount: countSchema,
    residentCount: countSchema,
    totals: totalsSchema.describe('Of tonight.'),
    lastNightTotals: defineNullable(totalsSchema).describe(
      "Null once tonight's check-in has opened, and when last night had no check-in.",
    ),
  })
  .openapi('DormBuilding');

export const buildingListSchema = z
  .object({
    ...nightShape,
    lastNight: z.object(nightShape),
    earliestStartDate: dateSchema.describe('The earliest checkInStartDate that can be set.'),
    maxBedsPerRoom: countSchema,
    items: z.array(buildingSchema),
  })
  .openapi('DormBuildingList');
export type BuildingList = z.output<typeof buildingListSchema>;

export const buildingNameSchema = defineTextSchema(60);

export const buildingInputSchema = z.object({
  name: buildingNameSchema,
  checkInStartDate: dateSchema.nullable(),
  managerIds: z.array(idSchema).max(20),
});
export type BuildingInput = z.output<typeof buildingInputSchema>;

export const roomNameSchema = defineTextSchema(20);
export const bedNumberSchema = z.number().int().min(1).max(MAX_BEDS_PER_ROOM);

export const createRoomsSchema = z.object({
  names: z.array(roomNameSchema).min(1).max(100),
  bedCount: bedNumberSchema,
});
export type CreateRoomsRequest = z.output<typeof createRoomsSchema>;

export const updateRoomSchema = z.object({ name: roomNameSchema, bedCount: bedNumberSchema });
export type UpdateRoomRequest = z.output<typeof updateRoomSchema>;

export const dormRoomSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    bedCount: countSchema,
    residents: z.array(z.object({ bed: countSchema, student: userSummarySchema })),
  })
  .openapi('DormRoom');
export type DormRoom = z.output<typeof dormRoomSchema>;

export const bedParamsSchema = z.object({
  id: idSchema,
  bed: z.coerce.number().int().min(1).max(MAX_BEDS_PER_ROOM),
});
export type BedParams = z.output<typeof bedParamsSchema>;
