import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import { modules } from '../modules/index.ts';
import { eventDeliverySchema, socketEventsSchema } from '../realtime/events.ts';
import { errorBodySchema } from './errors.ts';
import { fileDownloadSchema } from './file-download.ts';
import type { Route } from './route.ts';

const BINARY_CONTENT = {
  'application/octet-stream': { schema: { type: 'string', format: 'binary' } },
} as const;

function describeSuccess({ response, status = 200 }: Route): RouteConfig['responses'] {
  if (!response) return { 204: { description: 'Success' } };
  if (response === fileDownloadSchema) return { 200: { description: 'File', content: BINARY_CONTENT } };
  return { [status]: { description: 'Success', content: { 'application/json': { schema: response } } } };
}

function describeBody({ body, maxUploadBytes }: Route): NonNullable<RouteConfig['request']>['body'] {
  if (body) return { required: true, content: { 'application/json': { schema: body } } };
  if (!maxUploadBytes) return undefined;
  return { required: true, description: `At most ${maxUploadBytes} bytes`, content: BINARY_CONTENT };
}

function describeAccess({ access }: Route): Pick<RouteConfig, 'security' | 'description'> {
  if (access === 'public') return { security: [] };
  if (access === 'terminal') return { security: [{ terminalKey: [] }] };
  return { security: [{ accessToken: [] }], description: `Roles: ${access.join(', ')}.` };
}

export function buildOpenApiDocument(): object {
  const documentation = new OpenAPIHono();
  const registry = documentation.openAPIRegistry;
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('securitySchemes', 'terminalKey', { type: 'http', scheme: 'bearer' });
  registry.register('SocketEvents', socketEventsSchema);
  registry.register('EventDelivery', eventDeliverySchema);

  for (const { name, routes } of modules) {
    for (const route of routes) {
      registry.registerPath({
        operationId: route.operationId,
        summary: route.summary,
        method: route.method,
        path: route.path,
        tags: [name],
        ...describeAccess(route),
        request: { params: route.params, query: route.query, body: describeBody(route) },
        responses: {
          ...describeSuccess(route),
          default: { description: 'Error', content: { 'application/json': { schema: errorBodySchema } } },
        },
      });
    }
  }
  return documentation.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Campanile API', version: '1' },
  });
}
