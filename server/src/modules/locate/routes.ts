import { definePageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { userSummarySchema } from '../users/schemas.ts';
import { ALL_ROLES } from '../users/tables.ts';
import { createLookup, createOwnLookup } from './lookups.ts';
import { listLocateLookups, searchStudents } from './queries.ts';
import {
  locateLookupSchema,
  lookupRequestSchema,
  lookupResultSchema,
  ownLocationSchema,
  studentSearchQuerySchema,
} from './schemas.ts';

export const locateRoutes = [
  defineRoute({
    operationId: 'searchLocatableStudents',
    summary: 'Search the students whom the caller may locate; the results hold no location',
    method: 'get',
    path: '/locate/students',
    access: ['teacher', 'admin'],
    query: studentSearchQuerySchema,
    response: definePageSchema(userSummarySchema),
    handler: (context, { query }) => searchStudents(context, query),
  }),
  defineRoute({
    operationId: 'createLookup',
    summary: "Reveal a user's last detection, or an alert's position, and log the lookup",
    method: 'post',
    path: '/locate/lookups',
    access: ['teacher', 'admin'],
    body: lookupRequestSchema,
    response: lookupResultSchema,
    status: 201,
    handler: (context, { body }) => createLookup(context, body),
  }),
  defineRoute({
    operationId: 'createOwnLookup',
    summary: "Reveal the caller's recent zones and log the lookup",
    method: 'post',
    path: '/locate/own-lookups',
    access: ['student', 'teacher', 'admin'],
    response: ownLocationSchema,
    status: 201,
    handler: context => createOwnLookup(context),
  }),
  defineRoute({
    operationId: 'listLocateLookups',
    summary: "List other users' lookups of the caller's location",
    method: 'get',
    path: '/me/locate-lookups',
    access: ALL_ROLES,
    query: pageQuerySchema,
    response: definePageSchema(locateLookupSchema),
    handler: (context, { query }) => listLocateLookups(context, query),
  }),
];
