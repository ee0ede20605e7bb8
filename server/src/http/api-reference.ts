import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import getSwaggerDirectory from 'swagger-ui-dist/absolute-path.js';
import { buildOpenApiDocument } from './openapi.ts';

const REFERENCE_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>Campanile API</title>
<link rel="stylesheet" href="docs/swagger-ui.css">
<div id="reference"></div>
<script src="docs/swagger-ui-bundle.js"></script>
<script>SwaggerUIBundle({ url: 'openapi.json', dom_id: '#reference' });</script>
</html>`;

/** Serves the OpenAPI document and Swagger UI from the installed package. */
export function createApiReference(): Hono {
  let document: object | undefined;
  const rewriteRequestPath = (path: string): string => path.replace('/docs', '');
  return new Hono()
    .get('/openapi.json', http => http.json((document ??= buildOpenApiDocument())))
    .get('/docs', http => http.html(REFERENCE_PAGE))
    .get('/docs/*', serveStatic({ root: getSwaggerDirectory(), rewriteRequestPath }));
}
