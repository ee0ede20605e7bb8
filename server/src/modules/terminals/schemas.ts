import { z } from '@hono/zod-openapi';
import { definePageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineNullable, defineTextSchema, idSchema, timestampSchema } from '../../http/schemas.ts';
import { TERMINAL_TYPES } from './tables.ts';

const terminalTypeSchema = z.enum(TERMINAL_TYPES).openapi('TerminalType');
const terminalStatusSchema = z
  .enum(['online', 'offline', 'neverConnected', 'retired'])
  .openapi('TerminalStatus');
const locationSchema = z.object({ id: idSchema, name: z.string() }).openapi('TerminalLocation');

const terminalSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    type: terminalTypeSchema,
    deviceKind: z.enum(['hardware', 'phone']),
    status: terminalStatusSchema,
    lastSeenAt: timestampSchema.nullable(),
    zone: locationSchema,
    room: defineNullable(locationSchema),
    dormBuilding: defineNullable(locationSchema),
    merchantName: z.string().nullable(),
    canPair: z.boolean(),
  })
  .openapi('Terminal');
export type TerminalView = z.output<typeof terminalSchema>;

export const terminalDetailSchema = z
  .object({
    ...terminalSchema.shape,
    pairedAt: timestampSchema.nullable().describe('When a pairing code was last used.'),
    outages: z
      .array(z.object({ startedAt: timestampSchema, endedAt: timestampSchema.nullable() }))
      .describe('The latest ones, newest first.'),
  })
  .openapi('TerminalDetail');
export type TerminalDetail = z.output<typeof terminalDetailSchema>;

export const terminalListQuerySchema = pageQuerySchema.extend({
  search: defineTextSchema(100, 0).optional(),
  filter: z.enum(['active', 'offline', 'retired']).default('active'),
});
export type TerminalListQuery = z.output<typeof terminalListQuerySchema>;

export const terminalPageSchema = definePageSchema(terminalSchema).extend({
  activeCount: z.number().int(),
  onlineCount: z.number().int(),
});
export type TerminalPage = z.output<typeof terminalPageSchema>;

export const terminalOptionsSchema = z
  .object({
    zones: z.array(locationSchema),
    rooms: z.array(z.object({ ...locationSchema.shape, terminalId: idSchema.nullable() })),
    dormBuildings: z.array(locationSchema),
  })
  .openapi('TerminalOptions');
export type TerminalOptions = z.output<typeof terminalOptionsSchema>;

export const terminalInputSchema = z
  .object({
    name: defineTextSchema(60),
    type: terminalTypeSchema,
    zoneId: idSchema,
    roomId: idSchema.nullable().default(null),
    dormBuildingId: idSchema.nullable().default(null),
    merchantName: defineTextSchema(60).nullable().default(null),
  })
  .refine(input => (input.type === 'posMachine') === (input.merchantName !== null), {
    path: ['merchantName'],
    message: 'Expected merchantName for type posMachine, and for no other type',
  })
  .refine(input => input.roomId === null || (input.type !== 'posMachine' && input.dormBuildingId === null), {
    path: ['roomId'],
    message: 'Expected no roomId with type posMachine or with dormBuildingId',
  })
  .refine(input => input.dormBuildingId === null || input.type === 'reader' || input.type === 'beacon', {
    path: ['dormBuildingId'],
    message: 'Expected dormBuildingId only for type reader or beacon',
  })
  .openapi('TerminalInput');
export type TerminalInput = z.output<typeof terminalInputSchema>;

export const terminalCredentialsSchema = z
  .object({ terminalId: idSchema, key: z.string().describe('Returned once. The server stores its hash.') })
  .openapi('TerminalCredentials');
export type TerminalCredentials = z.output<typeof terminalCredentialsSchema>;

export const pairingCodeSchema = z
  .object({ qrPayload: z.string(), expiresInMs: z.number().int() })
  .openapi('TerminalPairingCode');
export type PairingCode = z.output<typeof pairingCodeSchema>;

export const pairRequestSchema = z.object({ pairingCode: z.string().regex(/^[\w-]{1,64}$/) });

export const heartbeatSchema = z
  .object({
    code: z.string().describe('The current check-in code: 16 hexadecimal digits.'),
    qrPayload: z.string().describe('The text to show as a QR code.'),
    serviceData: z.string().describe('The 13 bytes to advertise over BLE, in hexadecimal.'),
    refreshInMs: z.number().int().describe('Time until the code changes and the next heartbeat is due.'),
    intervalMs: z.number().int().describe('Time between two code changes.'),
  })
  .openapi('Heartbeat');
export type Heartbeat = z.output<typeof heartbeatSchema>;
