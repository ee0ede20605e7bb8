import { expect, test } from 'vitest';
import { createTestSchool } from './support/test-school.ts';

test('reports invalid input with field paths', async () => {
  const school = await createTestSchool();
  const { status, body } = await school.anonymous.post('/auth/login', { schoolCode: 'A', accountNo: '' });
  expect(status).toBe(422);
  expect(body.fields.map(field => field.path)).toEqual(['accountNo', 'password']);
});

test('reports malformed JSON as invalid input', async () => {
  const school = await createTestSchool();
  expect((await school.anonymous.post('/auth/login', Buffer.from('{'))).body.code).toBe('VALIDATION_FAILED');
});

test('refuses an oversized body', async () => {
  const school = await createTestSchool();
  expect((await school.anonymous.post('/auth/login', Buffer.alloc(300_000))).status).toBe(413);
});

test("sends the server's time with every response", async () => {
  const school = await createTestSchool({ time: '2027-03-01T01:00Z' });
  expect((await school.anonymous.get('/me')).headers.get('x-server-time')).toBe('2027-03-01T01:00:00.000Z');
});

test('serves the API reference from its own files', async () => {
  const school = await createTestSchool();
  expect((await school.app.request('/docs/swagger-ui-bundle.js')).status).toBe(200);
});

test('5,000 accounts behind one address are not rate limited', async () => {
  const school = await createTestSchool();
  const statuses = new Set();

  for (let index = 0; index < 5000; index++) {
    const body = { schoolCode: school.code, accountNo: `A${index}` };
    statuses.add((await school.anonymous.post('/auth/forgot-password', body)).status);
  }

  expect([...statuses]).toEqual([204]);
});
