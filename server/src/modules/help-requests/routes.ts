import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES } from '../users/tables.ts';
import { findCurrentHelpRequest } from './queries.ts';
import {
  createHelpRequestSchema,
  currentHelpRequestSchema,
  helpRequestSchema,
  helpRequestUpdateSchema,
} from './schemas.ts';
import { createHelpRequest, updateHelpRequest, withdrawHelpRequest } from './service.ts';

export const helpRequestRoutes = [
  defineRoute({
    operationId: 'createHelpRequest',
    summary: 'Ask for help now',
    method: 'post',
    path: '/help-requests',
    access: ALL_ROLES,
    body: createHelpRequestSchema,
    response: helpRequestSchema,
    status: 201,
    handler: (context, { body }) => createHelpRequest(context, body),
  }),
  defineRoute({
    operationId: 'getCurrentHelpRequest',
    summary: "Get the caller's current help request",
    method: 'get',
    path: '/help-requests/current',
    access: ALL_ROLES,
    response: currentHelpRequestSchema,
    handler: async context => ({
      helpRequest: await findCurrentHelpRequest(context),
    }),
  }),
  defineRoute({
    operationId: 'updateHelpRequest',
    summary: 'Set the note or position of a help request',
    method: 'patch',
    path: '/help-requests/{id}',
    access: ALL_ROLES,
    params: idParamsSchema,
    body: helpRequestUpdateSchema,
    response: helpRequestSchema,
    handler: (context, { params, body }) => updateHelpRequest(context, params.id, body),
  }),
  defineRoute({
    operationId: 'withdrawHelpRequest',
    summary: 'Withdraw a help request as a false alarm',
    method: 'post',
    path: '/help-requests/{id}/withdraw',
    access: ALL_ROLES,
    params: idParamsSchema,
    response: helpRequestSchema,
    handler: (context, { params }) => withdrawHelpRequest(context, params.id),
  }),
];
