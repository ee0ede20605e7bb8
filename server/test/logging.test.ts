import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createLogger } from '../src/logger.ts';
import { documentedOperations } from './support/documented-operations.ts';
import { createResourceSchool } from './support/resources.ts';
import { db } from './support/test-school.ts';

function createRecordingLogger() {
  const entries = [];
  return { entries, logger: createLogger('debug', { write: line => entries.push(JSON.parse(line)) }) };
}

test.each([
  'signIn',
  'activateAccount',
  'refreshSession',
  'submitHealthCheckIn',
  'createHelpRequest',
  'scanTerminal',
])('the log of %s holds nothing from the request', async name => {
  const { entries, logger } = createRecordingLogger();
  const operation = documentedOperations.find(({ operationId }) => operationId === name);
  const { callers, resolveRequest } = await createResourceSchool({ logger });
  const { path, body } = await resolveRequest(operation);

  await callers[operation.callerNames[0]][operation.method](path, body);

  const fieldNames = new Set(entries.flatMap(Object.keys));
  expect([...fieldNames]).toEqual([
    'level',
    'time',
    'pid',
    'hostname',
    'requestId',
    'operationId',
    'status',
    'durationMs',
    'msg',
  ]);
});

test("a failed query's log holds neither its parameters nor the value that PostgreSQL quotes", async () => {
  const { entries, logger } = createRecordingLogger();

  await db.execute(sql`select ${'secret value'}::uuid`).catch(error => logger.error({ error }));

  expect(entries[0].error.cause.code).toBe('22P02');
  expect(JSON.stringify(entries)).not.toContain('secret value');
});
