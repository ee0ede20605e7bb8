import { defineRateLimit } from '../../http/rate-limit.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { BOOKING_ROLES } from '../bookings/rules.ts';
import { getTerminalDisplay } from './display.ts';
import {
  scanParamsSchema,
  scanRequestSchema,
  scanResultSchema,
  terminalDisplaySchema,
} from './scan-schemas.ts';
import { scanTerminal } from './scan.ts';

const countScan = defineRateLimit(20, 60);

export const scanRoutes = [
  defineRoute({
    operationId: 'scanTerminal',
    summary: "Check in to a room or dorm with a terminal's current code",
    method: 'post',
    path: '/terminals/{id}/scan',
    access: BOOKING_ROLES,
    params: scanParamsSchema,
    body: scanRequestSchema,
    response: scanResultSchema,
    handler: async (context, { params, body }) => {
      await countScan(context.actor.id);
      return scanTerminal(context, params.id, body.code);
    },
  }),
  defineRoute({
    operationId: 'getTerminalDisplay',
    summary: "Get what the terminal's screen shows",
    method: 'get',
    path: '/terminals/{id}/display',
    access: 'terminal',
    params: idParamsSchema,
    response: terminalDisplaySchema,
    handler: context => getTerminalDisplay(context),
  }),
];
