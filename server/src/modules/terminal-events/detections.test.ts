import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../../../test/support/factories.ts';
import { createLocateFixture } from '../../../test/support/locate-fixture.ts';
import { db } from '../../../test/support/test-school.ts';
import { locationEvents } from '../locate/tables.ts';

const countEvents = user => db.$count(locationEvents, eq(locationEvents.userId, user.id));

test('takes the latest detection by its time, not by its arrival', async () => {
  const { libraryReader, gateReader, reportReads, lookUpStudent } = await createLocateFixture();
  await reportReads(libraryReader, '11:30');
  await reportReads(gateReader, '08:00');
  expect((await lookUpStudent()).body.lastDetection.zoneName).toBe('Library');
});

test('validates each detection alone', async () => {
  const { student, libraryReader, reportBatch } = await createLocateFixture();
  const at = '2027-03-01T11:00:00+08:00';
  const response = await reportBatch(libraryReader, [
    { cardNo: 'C-1001', at: 'yesterday' },
    null,
    { cardNo: 'C-9999', at },
    { cardNo: 'C-1001', at: '2027-01-01T11:00:00+08:00' },
    { cardNo: 'C-1001', at },
  ]);
  expect(response.body.outcomes).toEqual(['invalid', 'invalid', 'unknownCard', 'invalid', 'accepted']);
  expect(await countEvents(student)).toBe(1);
});

test('allows 60 s of clock skew', async () => {
  const { libraryReader, reportReads } = await createLocateFixture();
  expect((await reportReads(libraryReader, '12:01:00', '12:01:01')).body.outcomes).toEqual([
    'accepted',
    'invalid',
  ]);
});

test('stores a repeated detection once', async () => {
  const { student, libraryReader, reportReads } = await createLocateFixture();
  await reportReads(libraryReader, '11:30', '11:30');
  await reportReads(libraryReader, '11:30');
  expect(await countEvents(student)).toBe(1);
});

test('locates nobody from a read of a frozen card', async () => {
  const { student, libraryReader, reportReads } = await createLocateFixture();
  await student.post('/card/freeze');
  expect((await reportReads(libraryReader, '12:00')).body.outcomes).toEqual(['frozenCard']);
  expect(await countEvents(student)).toBe(0);
});

test('ignores a read of a frozen card that arrives after the card is unfrozen', async () => {
  const { school, student, libraryReader, reportReads } = await createLocateFixture();
  await student.post('/card/freeze');
  school.setTime('2027-03-01T13:00+08:00');
  await student.post('/card/unfreeze', { password: TEST_PASSWORD });
  expect((await reportReads(libraryReader, '12:30', '13:00')).body.outcomes).toEqual([
    'frozenCard',
    'accepted',
  ]);
});

test('accepts an empty batch', async () => {
  const { libraryReader, reportReads } = await createLocateFixture();
  expect((await reportReads(libraryReader)).body.outcomes).toEqual([]);
});

test('rejects a batch of more than 500', async () => {
  const { libraryReader, reportReads } = await createLocateFixture();
  expect((await reportReads(libraryReader, ...Array(501).fill('11:00'))).status).toBe(422);
});

test.each([
  ['a payment terminal', { type: 'posMachine' }],
  ['a phone in terminal mode', { type: 'reader', deviceKind: 'phone' }],
])('refuses detections from %s', async (_, overrides) => {
  const { school, reportReads } = await createLocateFixture();
  expect((await reportReads(await school.createTerminal(overrides), '11:00')).status).toBe(403);
});

test('deletes location events after 30 days', async () => {
  const { school, student, libraryReader, reportReads } = await createLocateFixture();
  await reportReads(libraryReader, '10:00', '11:30');
  school.setTime('2027-03-31T11:00+08:00');
  await school.runJobs();
  expect(await countEvents(student)).toBe(1);
});
