import { describe, expect, test } from 'vitest';
import { documentedOperations } from './support/documented-operations.ts';
import { OPERATIONS } from './support/operations.ts';
import { createResourceSchool } from './support/resources.ts';

const ROLES = ['student', 'teacher', 'dormManager', 'admin'];
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Created before a read, so that a list has something to leak. */
const LISTED_RESOURCES =
  '$booking $spend $notice $message $request $helpRequest $rollCall $closure $rosterImport';

/** These succeed for any unknown id: a filter or update matches nothing, and a batch reports each item's outcome. */
const FILTERING_OPERATIONS = ['listUsers', 'listAdminUsers', 'markNotificationRead', 'approveBatch'];

test('the table has one row for each operation in openapi.json', () => {
  expect(Object.keys(OPERATIONS).sort()).toEqual(
    documentedOperations.map(({ operationId }) => operationId).sort(),
  );
});

describe.each(documentedOperations.filter(({ callerNames }) => callerNames))('$operationId', operation => {
  const { operationId, method, callerNames } = operation;
  const [firstCallerName] = callerNames;
  const sendRequest = (caller, { path, body }) => caller[method](path, body);

  test('accepts its callers and no other credentials', async () => {
    const { callers, resolveRequest } = await createResourceSchool();
    const request = await resolveRequest(operation);
    const takesRole = ROLES.includes(firstCallerName);

    const refusedNames =
      firstCallerName === 'public' ? [] : Object.keys(callers).filter(name => !callerNames.includes(name));
    for (const name of refusedNames) {
      const expectedStatus = takesRole && ROLES.includes(name) ? 403 : 401;
      expect((await sendRequest(callers[name], request)).status, name).toBe(expectedStatus);
    }
    // 409 is a rule's refusal, which comes after the caller, the ids and the input were accepted.
    const { status, body } = await sendRequest(callers[firstCallerName], request);
    expect([200, 201, 204, 409], body.message).toContain(status);
    for (const name of callerNames.slice(1)) {
      expect((await sendRequest(callers[name], request)).body.message ?? '', name).not.toMatch(/^Role /);
    }
  });

  if (firstCallerName === 'public') return;

  test("gives another school's callers nothing of this school's", async () => {
    const [owner, outsider] = [await createResourceSchool(), await createResourceSchool()];
    const request = await owner.resolveRequest(operation);
    if (method === 'get') await owner.resolveRequest({ path: LISTED_RESOURCES });
    const ownerIds = [...owner.createdValues].filter(([name]) => name !== 'key').map(([, value]) => value);
    const listOwnerIds = value =>
      (JSON.stringify(value).match(UUID_PATTERN) ?? []).filter(id => ownerIds.includes(id));
    const sentIds = listOwnerIds(request);

    for (const name of callerNames) {
      const { status, body } = await sendRequest(outsider.callers[name], request);
      expect(
        listOwnerIds(body).filter(id => !sentIds.includes(id)),
        name,
      ).toEqual([]);
      if (sentIds.length > 0 && !FILTERING_OPERATIONS.includes(operationId))
        expect([403, 404, 409, 422], name).toContain(status);
    }
  });
});
