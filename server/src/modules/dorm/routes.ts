import { fileDownloadSchema } from '../../http/file-download.ts';
import { definePageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { STAFF_ROLES } from '../users/tables.ts';
import { listDormBuildings } from './building-list.ts';
import { markResidents } from './mark-residents.ts';
import { listReminders } from './reminders.ts';
import { getResidence, listOwnChecks } from './residence.ts';
import { exportRoster } from './roster-export.ts';
import { getRoster } from './roster.ts';
import {
  buildingListSchema,
  markSchema,
  ownCheckSchema,
  remindersSchema,
  residenceSchema,
  rosterExportQuerySchema,
  rosterQuerySchema,
  rosterSchema,
} from './schemas.ts';

export const dormRoutes = [
  defineRoute({
    operationId: 'getDormResidence',
    summary: "Get the caller's bed, roommates and status tonight",
    method: 'get',
    path: '/dorm/residence',
    access: ['student'],
    response: residenceSchema,
    handler: context => getResidence(context),
  }),
  defineRoute({
    operationId: 'listOwnDormChecks',
    summary: "List the caller's earlier nights",
    method: 'get',
    path: '/dorm/checks',
    access: ['student'],
    query: pageQuerySchema,
    response: definePageSchema(ownCheckSchema),
    handler: (context, { query }) => listOwnChecks(context, query),
  }),
  defineRoute({
    operationId: 'listDormReminders',
    summary: 'List the local reminders to schedule for the coming week',
    method: 'get',
    path: '/dorm/reminders',
    access: ['student', 'dormManager'],
    response: remindersSchema,
    handler: context => listReminders(context),
  }),
  defineRoute({
    operationId: 'listDormBuildings',
    summary: "List the caller's buildings with occupancy and tonight's totals",
    method: 'get',
    path: '/dorm/buildings',
    access: ['dormManager', 'admin'],
    response: buildingListSchema,
    handler: context => listDormBuildings(context),
  }),
  defineRoute({
    operationId: 'getDormRoster',
    summary: "Get a night's roster, a page of rooms at a time",
    method: 'get',
    path: '/dorm/roster',
    access: STAFF_ROLES,
    query: rosterQuerySchema,
    response: rosterSchema,
    handler: (context, { query }) => getRoster(context, query),
  }),
  defineRoute({
    operationId: 'exportDormRoster',
    summary: "Download a night's roster as .xlsx",
    method: 'get',
    path: '/dorm/roster/export',
    access: STAFF_ROLES,
    query: rosterExportQuerySchema,
    response: fileDownloadSchema,
    handler: (context, { query }) => exportRoster(context, query),
  }),
  defineRoute({
    operationId: 'markDormResidents',
    summary: 'Mark residents present or absent',
    method: 'post',
    path: '/dorm/marks',
    access: STAFF_ROLES,
    body: markSchema,
    handler: (context, { body }) => markResidents(context, body),
  }),
];
