import { defineRateLimit } from '../../http/rate-limit.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { recordHeartbeat } from './heartbeat.ts';
import { issuePairingCode, pairTerminal } from './pairing.ts';
import { registerTerminal, retireTerminal, rotateKey, updateTerminal } from './registration.ts';
import {
  heartbeatSchema,
  pairingCodeSchema,
  pairRequestSchema,
  terminalCredentialsSchema,
  terminalDetailSchema,
  terminalInputSchema,
  terminalListQuerySchema,
  terminalOptionsSchema,
  terminalPageSchema,
} from './schemas.ts';
import { getTerminalDetail, getTerminalOptions, listTerminals } from './views.ts';

const countHeartbeat = defineRateLimit(120, 60);

export const terminalRoutes = [
  defineRoute({
    operationId: 'sendHeartbeat',
    summary: 'Report that the terminal is online and get its current check-in code',
    method: 'post',
    path: '/terminals/{id}/heartbeat',
    access: 'terminal',
    params: idParamsSchema,
    response: heartbeatSchema,
    handler: async context => {
      await countHeartbeat(context.terminal.id);
      return recordHeartbeat(context);
    },
  }),
  defineRoute({
    operationId: 'pairTerminal',
    summary: "Exchange a pairing code for the terminal's key",
    method: 'post',
    path: '/terminals/pair',
    access: 'public',
    body: pairRequestSchema,
    response: terminalCredentialsSchema,
    handler: (context, { body }) => pairTerminal(context, body.pairingCode),
  }),
  defineRoute({
    operationId: 'listTerminals',
    summary: 'List terminals by name',
    method: 'get',
    path: '/terminals',
    access: ['admin'],
    query: terminalListQuerySchema,
    response: terminalPageSchema,
    handler: (context, { query }) => listTerminals(context, query),
  }),
  defineRoute({
    operationId: 'getTerminalOptions',
    summary: 'List the zones, rooms and dorm buildings that a terminal can be assigned to',
    method: 'get',
    path: '/terminals/options',
    access: ['admin'],
    response: terminalOptionsSchema,
    handler: context => getTerminalOptions(context),
  }),
  defineRoute({
    operationId: 'registerTerminal',
    summary: 'Register a terminal and get its key',
    method: 'post',
    path: '/terminals',
    access: ['admin'],
    body: terminalInputSchema,
    response: terminalCredentialsSchema,
    status: 201,
    handler: (context, { body }) => registerTerminal(context, body),
  }),
  defineRoute({
    operationId: 'getTerminal',
    summary: 'Get a terminal with its recent outages',
    method: 'get',
    path: '/terminals/{id}',
    access: ['admin'],
    params: idParamsSchema,
    response: terminalDetailSchema,
    handler: (context, { params }) => getTerminalDetail(context, params.id),
  }),
  defineRoute({
    operationId: 'updateTerminal',
    summary: "Change a terminal's name, type or location",
    method: 'put',
    path: '/terminals/{id}',
    access: ['admin'],
    params: idParamsSchema,
    body: terminalInputSchema,
    response: terminalDetailSchema,
    handler: (context, { params, body }) => updateTerminal(context, params.id, body),
  }),
  defineRoute({
    operationId: 'rotateTerminalKey',
    summary: "Revoke a terminal's key and get a new one",
    method: 'post',
    path: '/terminals/{id}/rotate-key',
    access: ['admin'],
    params: idParamsSchema,
    response: terminalCredentialsSchema,
    handler: (context, { params }) => rotateKey(context, params.id),
  }),
  defineRoute({
    operationId: 'issuePairingCode',
    summary: 'Issue a single-use code that makes a phone or tablet this terminal',
    method: 'post',
    path: '/terminals/{id}/pairing-code',
    access: ['admin'],
    params: idParamsSchema,
    response: pairingCodeSchema,
    handler: (context, { params }) => issuePairingCode(context, params.id),
  }),
  defineRoute({
    operationId: 'retireTerminal',
    summary: 'Retire a terminal permanently',
    method: 'post',
    path: '/terminals/{id}/retire',
    access: ['admin'],
    params: idParamsSchema,
    response: terminalDetailSchema,
    handler: (context, { params }) => retireTerminal(context, params.id),
  }),
];
