import { z } from '@hono/zod-openapi';
import { defineNullable, idSchema, timestampSchema } from '../../http/schemas.ts';
import { roomKindSchema, roomStatusSchema } from '../bookings/schemas.ts';
import { schoolSchema } from '../schools/schemas.ts';

export const scanParamsSchema = z.object({
  id: z
    .union([idSchema, z.string().regex(/^\d{1,9}$/)])
    .describe("The terminal's id, or the terminal number from its QR code or BLE advertisement."),
});

export const scanRequestSchema = z.object({ code: z.string().regex(/^[0-9a-f]{16}$/) });

export const scanResultSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('room'),
      bookingId: idSchema,
      roomName: z.string(),
      roomKind: roomKindSchema,
      endsAt: timestampSchema,
      isDoorUnlocked: z.boolean().describe('False at a terminal that drives no lock.'),
    }),
    z.object({ kind: z.literal('dorm'), buildingName: z.string(), checkedInAt: timestampSchema }),
  ])
  .openapi('ScanResult');
export type ScanResult = z.output<typeof scanResultSchema>;

export const terminalDisplaySchema = z
  .object({
    school: schoolSchema,
    purpose: z.enum(['room', 'dorm', 'payment', 'unassigned']),
    title: z.string().describe('The name of the room, dorm building, merchant or terminal.'),
    roomKind: defineNullable(roomKindSchema),
    roomStatus: defineNullable(roomStatusSchema),
    lastCheckInAt: timestampSchema.nullable(),
  })
  .openapi('TerminalDisplay');
export type TerminalDisplay = z.output<typeof terminalDisplaySchema>;
