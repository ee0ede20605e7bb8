import fc from 'fast-check';
import { expect, test } from 'vitest';
import { documentedOperations, openApiDocument } from './support/documented-operations.ts';
import { createResourceSchool } from './support/resources.ts';

const SEED = 20270301;
const RUNS_PER_FIELD = 25;
const ZERO_ID = '00000000-0000-4000-8000-000000000000';

const encodeCursor = value => Buffer.from(JSON.stringify(value)).toString('base64url');

const extremeScalar = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '\\',
    "';--",
    '=1+1',
    '😀'.repeat(40),
    'x'.repeat(5000),
    ZERO_ID,
  ),
  fc.constantFrom(0, -1, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e308, null, true),
  fc.constantFrom(
    '2027-02-30',
    '0000-01-01',
    '9999-12-31',
    '2000-01-01',
    '2099-12-31',
    '2027-13',
    '0000-01',
    '2099-12',
  ),
  fc.constantFrom(
    '2027-02-30T25:00:00Z',
    '0000-01-01T00:00:00Z',
    '2000-01-01T00:00:00+14:00',
    '2099-12-31T23:59:59Z',
  ),
  fc.string({ unit: 'binary' }),
);
const extremeValue = fc.oneof(
  { arbitrary: extremeScalar, weight: 6 },
  fc.array(extremeScalar, { maxLength: 3 }),
  fc.jsonValue({ maxDepth: 2 }),
);
const forgedCursor = fc
  .array(fc.oneof(extremeScalar, fc.constant(ZERO_ID)), { maxLength: 4 })
  .map(encodeCursor);

function listSchemaFields(schema = {}) {
  if (schema.$ref) return listSchemaFields(openApiDocument.components.schemas[schema.$ref.split('/').at(-1)]);
  return [
    ...Object.keys(schema.properties ?? {}),
    ...(schema.oneOf ?? schema.anyOf ?? []).flatMap(listSchemaFields),
  ];
}

function listKeyPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listKeyPaths(child).map(keys => [key, ...keys]),
  ]);
}

function replaceValue(target, [key, ...keys], value) {
  if (key === undefined) return value;
  return Object.assign(structuredClone(target), { [key]: replaceValue(target[key], keys, value) });
}

/** Returns one arbitrary request for each path segment, query parameter and body field, with only that part replaced. */
function listVariations({ definition, path: template }, { path, body }) {
  const [pathname, search] = path.split('?');
  const toText = value => (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

  const segmentIndexes = template
    .split('?')[0]
    .split('/')
    .flatMap((segment, index) => (/^[$\d]/.test(segment) ? [index] : []));
  const pathVariations = segmentIndexes.map(index =>
    extremeScalar.map(value => ({
      body,
      path: pathname
        .split('/')
        .with(index, encodeURIComponent(`${toText(value)}0`))
        .join('/'),
    })),
  );

  const queryNames = (definition.parameters ?? [])
    .filter(parameter => parameter.in === 'query')
    .map(({ name }) => name);
  const queryVariations = queryNames.map(name =>
    (name === 'cursor' ? forgedCursor : extremeScalar).map(value => {
      const query = new URLSearchParams(search);
      query.set(name, toText(value));
      return { body, path: `${pathname}?${query}` };
    }),
  );

  if (body === undefined) return [...pathVariations, ...queryVariations];
  const fieldNames = listSchemaFields(definition.requestBody.content['application/json']?.schema);
  const keyPaths = Buffer.isBuffer(body)
    ? []
    : [[], ...listKeyPaths(body), ...fieldNames.filter(name => !(name in body)).map(name => [name])];
  const renewKey = () => (body.idempotencyKey ? { ...body, idempotencyKey: crypto.randomUUID() } : body);
  return [
    ...pathVariations,
    ...queryVariations,
    ...keyPaths.map(keys =>
      extremeValue.map(value => ({ path, body: replaceValue(renewKey(), keys, value) })),
    ),
    fc.uint8Array().map(bytes => ({ path, body: Buffer.from(bytes) })),
  ];
}

const operationsWithInput = documentedOperations.filter(
  ({ definition }) => definition.parameters?.length || definition.requestBody,
);

// The API client also fails the test when a refusal has no known error code.
test.each(operationsWithInput)(
  '$operationId answers malformed and extreme input without a 5xx',
  async operation => {
    const { callers, resolveRequest } = await createResourceSchool();
    const caller = callers[operation.callerNames[0]];

    for (const variation of listVariations(operation, await resolveRequest(operation))) {
      const property = fc.asyncProperty(variation, async ({ path, body }) => {
        expect((await caller[operation.method](path, body)).status).toBeLessThan(500);
      });
      await fc.assert(property, { seed: SEED, numRuns: RUNS_PER_FIELD, endOnFailure: true });
    }
  },
);

test.each(documentedOperations.filter(({ body }) => body))(
  '$operationId refuses an oversized body',
  async operation => {
    const { callers, resolveRequest } = await createResourceSchool();
    const { path } = await resolveRequest(operation);

    const response = await callers[operation.callerNames[0]][operation.method](
      path,
      Buffer.alloc(11 * 2 ** 20),
    );

    expect(response.body.code).toBe('PAYLOAD_TOO_LARGE');
  },
);
