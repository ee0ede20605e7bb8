import { readFileSync } from 'node:fs';
import { OPERATIONS } from './operations.ts';

export const openApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

/** Each operation of openapi.json with its row of `OPERATIONS`. Without a row, `callerNames` is undefined. */
export const documentedOperations = Object.values(openApiDocument.paths).flatMap(operationsByMethod =>
  Object.entries(operationsByMethod).map(([method, definition]) => {
    const [callerNames, path, body] = OPERATIONS[definition.operationId] ?? [];
    return { operationId: definition.operationId, method, definition, callerNames, path, body };
  }),
);
