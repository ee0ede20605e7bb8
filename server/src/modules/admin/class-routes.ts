import { z } from '@hono/zod-openapi';
import { fileDownloadSchema } from '../../http/file-download.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema, idSchema, languageSchema } from '../../http/schemas.ts';
import { addClassMember, removeClassMember } from '../classes/members.ts';
import { classDetailSchema, classInputSchema } from '../classes/schemas.ts';
import { createClass, deleteClass, getClassDetail, updateClass } from '../classes/service.ts';
import { issueClassActivationCodes } from './class-activation-codes.ts';

const memberParamsSchema = z.object({ id: idSchema, userId: idSchema });

export const adminClassRoutes = [
  defineRoute({
    operationId: 'createClass',
    summary: 'Create a class',
    method: 'post',
    path: '/admin/classes',
    access: ['admin'],
    body: classInputSchema,
    response: classDetailSchema,
    status: 201,
    handler: (context, { body }) => createClass(context, body),
  }),
  defineRoute({
    operationId: 'getClass',
    summary: 'Get a class',
    method: 'get',
    path: '/admin/classes/{id}',
    access: ['admin'],
    params: idParamsSchema,
    response: classDetailSchema,
    handler: (context, { params }) => getClassDetail(context, params.id),
  }),
  defineRoute({
    operationId: 'updateClass',
    summary: "Change a class's name and grade",
    method: 'put',
    path: '/admin/classes/{id}',
    access: ['admin'],
    params: idParamsSchema,
    body: classInputSchema,
    response: classDetailSchema,
    handler: (context, { params, body }) => updateClass(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteClass',
    summary: 'Delete a class that has no active students',
    method: 'delete',
    path: '/admin/classes/{id}',
    access: ['admin'],
    params: idParamsSchema,
    handler: (context, { params }) => deleteClass(context, params.id),
  }),
  defineRoute({
    operationId: 'addClassMember',
    summary: 'Add a student or teacher to a class',
    method: 'put',
    path: '/admin/classes/{id}/members/{userId}',
    access: ['admin'],
    params: memberParamsSchema,
    handler: (context, { params }) => addClassMember(context, params.id, params.userId),
  }),
  defineRoute({
    operationId: 'removeClassMember',
    summary: 'Remove a student or teacher from a class',
    method: 'delete',
    path: '/admin/classes/{id}/members/{userId}',
    access: ['admin'],
    params: memberParamsSchema,
    handler: (context, { params }) => removeClassMember(context, params.id, params.userId),
  }),
  defineRoute({
    operationId: 'issueClassActivationCodes',
    summary: "Reissue the codes of a class's members who have not activated, as .xlsx",
    method: 'post',
    path: '/admin/classes/{id}/activation-codes',
    access: ['admin'],
    params: idParamsSchema,
    query: z.object({ language: languageSchema }),
    response: fileDownloadSchema,
    handler: (context, { params, query }) => issueClassActivationCodes(context, params.id, query.language),
  }),
];
