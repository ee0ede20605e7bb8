import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { adminRoomListSchema, adminRoomSchema, closeRoomSchema, roomInputSchema } from './room-schemas.ts';
import {
  closeRoom,
  createRoom,
  listAdminRooms,
  listAffectedRoomBookings,
  openRoom,
  updateRoom,
} from './rooms.ts';
import { affectedBookingsSchema } from './schemas.ts';

export const roomRoutes = [
  defineRoute({
    operationId: 'listRooms',
    summary: 'List all rooms with their terminals',
    method: 'get',
    path: '/rooms',
    access: ['admin'],
    response: adminRoomListSchema,
    handler: context => listAdminRooms(context),
  }),
  defineRoute({
    operationId: 'createRoom',
    summary: 'Add a room',
    method: 'post',
    path: '/rooms',
    access: ['admin'],
    body: roomInputSchema,
    response: adminRoomSchema,
    status: 201,
    handler: (context, { body }) => createRoom(context, body),
  }),
  defineRoute({
    operationId: 'updateRoom',
    summary: 'Edit a room',
    method: 'put',
    path: '/rooms/{id}',
    access: ['admin'],
    params: idParamsSchema,
    body: roomInputSchema,
    response: adminRoomSchema,
    handler: (context, { params, body }) => updateRoom(context, params.id, body),
  }),
  defineRoute({
    operationId: 'listAffectedRoomBookings',
    summary: 'List the bookings that closing a room would cancel',
    method: 'get',
    path: '/rooms/{id}/affected-bookings',
    access: ['admin'],
    params: idParamsSchema,
    response: affectedBookingsSchema,
    handler: (context, { params }) => listAffectedRoomBookings(context, params.id),
  }),
  defineRoute({
    operationId: 'closeRoom',
    summary: 'Close a room, cancel its bookings and notify their holders',
    method: 'post',
    path: '/rooms/{id}/close',
    access: ['admin'],
    params: idParamsSchema,
    body: closeRoomSchema,
    response: adminRoomSchema,
    handler: (context, { params, body }) => closeRoom(context, params.id, body),
  }),
  defineRoute({
    operationId: 'openRoom',
    summary: 'Open a closed room',
    method: 'post',
    path: '/rooms/{id}/open',
    access: ['admin'],
    params: idParamsSchema,
    response: adminRoomSchema,
    handler: (context, { params }) => openRoom(context, params.id),
  }),
];
