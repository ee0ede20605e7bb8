import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { auditEntries } from '../audit/tables.ts';

const ROOF = { name: 'Roof', building: 'Block A', restriction: { kind: 'none' } };

async function createFixture() {
  const school = await createTestSchool();
  const admin = await school.createUser('admin');
  return { school, admin, zone: (await admin.post('/zones', ROOF)).body };
}

test('lists a zone with its terminals in service', async () => {
  const { school, admin, zone } = await createFixture();
  await school.createTerminal({ zoneId: zone.id });
  await school.createTerminal({ zoneId: zone.id, retiredAt: new Date() });
  expect((await admin.get('/zones')).body.items).toEqual([
    { ...ROOF, id: zone.id, terminalCount: 1, canDelete: false },
  ]);
});

test.each([{ kind: 'always' }, { kind: 'daily', startMinute: 1320, endMinute: 0 }])(
  'stores the restriction %j',
  async restriction => {
    const { admin, zone } = await createFixture();
    expect((await admin.put(`/zones/${zone.id}`, { ...ROOF, restriction })).body.restriction).toEqual(
      restriction,
    );
  },
);

test('rejects a restriction that ends when it starts', async () => {
  const { admin, zone } = await createFixture();
  const restriction = { kind: 'daily', startMinute: 600, endMinute: 600 };
  expect((await admin.put(`/zones/${zone.id}`, { ...ROOF, restriction })).status).toBe(422);
});

test('refuses a duplicate name', async () => {
  const { admin } = await createFixture();
  expect((await admin.post('/zones', ROOF)).body.code).toBe('NAME_IN_USE');
});

test('refuses to delete a zone that has a terminal', async () => {
  const { school, admin, zone } = await createFixture();
  await school.createTerminal({ zoneId: zone.id });
  expect((await admin.delete(`/zones/${zone.id}`)).body.code).toBe('ZONE_IN_USE');
});

test('audits creating, changing and deleting a zone', async () => {
  const { school, admin, zone } = await createFixture();
  await admin.put(`/zones/${zone.id}`, { ...ROOF, restriction: { kind: 'always' } });
  await admin.delete(`/zones/${zone.id}`);
  const entries = await db.select().from(auditEntries).where(eq(auditEntries.schoolId, school.id));
  expect(entries.map(entry => entry.action).sort()).toEqual(['zoneCreated', 'zoneDeleted', 'zoneUpdated']);
});

test('refuses a teacher', async () => {
  const { school, zone } = await createFixture();
  expect((await (await school.createUser('teacher')).put(`/zones/${zone.id}`, ROOF)).status).toBe(403);
});

test("hides a zone from another school's administrator", async () => {
  const { zone } = await createFixture();
  const otherAdmin = await (await createTestSchool()).createUser('admin');
  expect((await otherAdmin.put(`/zones/${zone.id}`, ROOF)).status).toBe(404);
  expect((await otherAdmin.delete(`/zones/${zone.id}`)).status).toBe(404);
});
