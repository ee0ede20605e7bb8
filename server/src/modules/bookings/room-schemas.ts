import { z } from '@hono/zod-openapi';
import { defineTextSchema, idSchema } from '../../http/schemas.ts';
import { MAX_ROOM_CAPACITY } from './rules.ts';
import { roomKindSchema, roomSchema, terminalStatusSchema } from './schemas.ts';

export const adminRoomSchema = z
  .object({
    ...roomSchema.shape,
    terminal: z.object({ id: idSchema, name: z.string() }).nullable(),
    terminalStatus: terminalStatusSchema,
  })
  .openapi('AdminRoom');
export type AdminRoom = z.output<typeof adminRoomSchema>;

export const adminRoomListSchema = z.object({
  items: z.array(adminRoomSchema),
  maxCapacity: z.number().int(),
});
export type AdminRoomList = z.output<typeof adminRoomListSchema>;

export const roomInputSchema = z
  .object({
    kind: roomKindSchema,
    name: defineTextSchema(40),
    location: defineTextSchema(80),
    capacity: z.number().int().min(1).max(MAX_ROOM_CAPACITY),
  })
  .openapi('RoomInput');
export type RoomInput = z.output<typeof roomInputSchema>;

export const closeRoomSchema = z.object({
  expectedBookingCount: z
    .number()
    .int()
    .min(0)
    .max(1_000_000)
    .describe('The `totalCount` of the affected bookings that were shown. More bookings refuse the request.'),
});
export type CloseRoomRequest = z.output<typeof closeRoomSchema>;
