import { z } from '@hono/zod-openapi';
import { definePageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { assignBed, vacateBed } from './manage-beds.ts';
import { createBuilding, deleteBuilding, updateBuilding } from './manage-buildings.ts';
import { createRooms, deleteRoom, listDormRooms, updateRoom } from './manage-rooms.ts';
import {
  bedParamsSchema,
  buildingInputSchema,
  createRoomsSchema,
  dormRoomSchema,
  updateRoomSchema,
} from './schemas.ts';

export const dormManageRoutes = [
  defineRoute({
    operationId: 'createDormBuilding',
    summary: 'Add a dorm building',
    method: 'post',
    path: '/dorm/buildings',
    access: ['admin'],
    body: buildingInputSchema,
    response: z.object({ id: idSchema }),
    status: 201,
    handler: (context, { body }) => createBuilding(context, body),
  }),
  defineRoute({
    operationId: 'updateDormBuilding',
    summary: "Set a building's name, managers and check-in start date",
    method: 'put',
    path: '/dorm/buildings/{id}',
    access: ['admin'],
    params: idParamsSchema,
    body: buildingInputSchema,
    handler: (context, { params, body }) => updateBuilding(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteDormBuilding',
    summary: 'Delete an unused building',
    method: 'delete',
    path: '/dorm/buildings/{id}',
    access: ['admin'],
    params: idParamsSchema,
    handler: (context, { params }) => deleteBuilding(context, params.id),
  }),
  defineRoute({
    operationId: 'listDormRooms',
    summary: "List a building's rooms with their residents",
    method: 'get',
    path: '/dorm/buildings/{id}/rooms',
    access: ['admin'],
    params: idParamsSchema,
    query: pageQuerySchema,
    response: definePageSchema(dormRoomSchema),
    handler: (context, { params, query }) => listDormRooms(context, params.id, query),
  }),
  defineRoute({
    operationId: 'createDormRooms',
    summary: 'Add rooms to a building',
    method: 'post',
    path: '/dorm/buildings/{id}/rooms',
    access: ['admin'],
    params: idParamsSchema,
    body: createRoomsSchema,
    handler: (context, { params, body }) => createRooms(context, params.id, body),
  }),
  defineRoute({
    operationId: 'updateDormRoom',
    summary: "Set a room's name and number of beds",
    method: 'put',
    path: '/dorm/rooms/{id}',
    access: ['admin'],
    params: idParamsSchema,
    body: updateRoomSchema,
    handler: (context, { params, body }) => updateRoom(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteDormRoom',
    summary: 'Delete a room without residents',
    method: 'delete',
    path: '/dorm/rooms/{id}',
    access: ['admin'],
    params: idParamsSchema,
    handler: (context, { params }) => deleteRoom(context, params.id),
  }),
  defineRoute({
    operationId: 'assignDormBed',
    summary: 'Give a free bed to a student',
    method: 'put',
    path: '/dorm/rooms/{id}/beds/{bed}',
    access: ['admin'],
    params: bedParamsSchema,
    body: z.object({ studentId: idSchema }),
    handler: (context, { params, body }) => assignBed(context, params, body.studentId),
  }),
  defineRoute({
    operationId: 'vacateDormBed',
    summary: 'Remove the resident from a bed',
    method: 'delete',
    path: '/dorm/rooms/{id}/beds/{bed}',
    access: ['admin'],
    params: bedParamsSchema,
    handler: (context, { params }) => vacateBed(context, params),
  }),
];
