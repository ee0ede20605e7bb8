import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  cancelLessonSchema,
  createLessonSchema,
  lessonPlanSchema,
  lessonPreviewSchema,
} from './lesson-schemas.ts';
import { cancelLesson, createLesson, previewLesson } from './lessons.ts';
import { SUPERVISOR_ROLES } from './rules.ts';
import { bookingSchema } from './schemas.ts';

export const lessonRoutes = [
  defineRoute({
    operationId: 'previewLesson',
    summary: 'List the dates of a lesson reservation with their conflicts, without saving it',
    method: 'post',
    path: '/lessons/preview',
    access: SUPERVISOR_ROLES,
    body: lessonPlanSchema,
    response: lessonPreviewSchema,
    handler: (context, { body }) => previewLesson(context, body),
  }),
  defineRoute({
    operationId: 'createLesson',
    summary: 'Reserve a room for a lesson, once or weekly, and return the first booking',
    method: 'post',
    path: '/lessons',
    access: SUPERVISOR_ROLES,
    body: createLessonSchema,
    response: bookingSchema,
    status: 201,
    handler: (context, { body }) => createLesson(context, body),
  }),
  defineRoute({
    operationId: 'cancelLesson',
    summary: 'Cancel one booking of a lesson, or that one and the later weeks',
    method: 'post',
    path: '/bookings/{id}/cancel-lesson',
    access: SUPERVISOR_ROLES,
    params: idParamsSchema,
    body: cancelLessonSchema,
    response: bookingSchema,
    handler: (context, { params, body }) => cancelLesson(context, params.id, body),
  }),
];
