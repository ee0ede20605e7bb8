import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createLocateFixture } from '../../../test/support/locate-fixture.ts';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { openAlert } from '../alerts/service.ts';
import { auditEntries } from '../audit/tables.ts';
import { classMembers } from '../classes/tables.ts';
import { oaRequests } from '../oa/tables.ts';
import { locateLookups } from './tables.ts';

const listLookups = user => db.select().from(locateLookups).where(eq(locateLookups.targetUserId, user.id));

async function searchNames(viewer, search) {
  const { body } = await viewer.get(`/locate/students?search=${encodeURIComponent(search)}`);
  return body.items.map(student => student.name);
}

async function openHelpAlert({ school, student }, recipient) {
  const { id } = await openAlert(school.getContext(), {
    kind: 'helpRequest',
    subjectId: student.id,
    subjectUserId: student.id,
    recipientIds: [recipient.id],
    details: { note: null, source: 'button' },
    position: { latitude: 31.23, longitude: 121.47 },
  });
  return id;
}

test.each(['chen', '0107'])('finds a student by the search %j', async search => {
  const { teacher } = await createLocateFixture();
  expect(await searchNames(teacher, search)).toEqual(['Chen Wei']);
});

test.each(['%', '_'])('matches nobody for the search %j', async search => {
  const { admin } = await createLocateFixture();
  expect(await searchNames(admin, search)).toEqual([]);
});

test('finds a student of another class for an administrator only', async () => {
  const { school, teacher, admin } = await createLocateFixture();
  await school.createUser('student', { name: 'Omar Khan' });
  expect(await searchNames(teacher, 'Omar')).toEqual([]);
  expect(await searchNames(admin, 'Omar')).toEqual(['Omar Khan']);
});

test('returns the last zone, terminal and time', async () => {
  const { libraryReader, reportReads, lookUpStudent } = await createLocateFixture();
  await reportReads(libraryReader, '11:46');
  expect((await lookUpStudent()).body).toMatchObject({
    lastDetection: { zoneName: 'Library', terminalName: 'East reader', at: '2027-03-01T03:46:00.000Z' },
    isStale: false,
    leaveEndsAt: null,
  });
});

test('marks a detection of more than 2 hours ago as stale', async () => {
  const { libraryReader, reportReads, lookUpStudent } = await createLocateFixture();
  await reportReads(libraryReader, '09:59');
  expect((await lookUpStudent()).body.isStale).toBe(true);
});

test('hides a detection after 30 days although the purge has not run', async () => {
  const { school, libraryReader, reportReads, lookUpStudent } = await createLocateFixture();
  await reportReads(libraryReader, '11:00');
  school.setTime('2027-03-31T11:01+08:00');
  expect((await lookUpStudent()).body.lastDetection).toBeNull();
});

test('reports approved leave', async () => {
  const { school, student, lookUpStudent } = await createLocateFixture();
  const startsAt = new Date('2027-03-01T00:00Z');
  const endsAt = new Date('2027-03-02T00:00Z');
  const leave = { type: 'leave', status: 'approved', reason: 'Family visit', startsAt, endsAt };
  await school.insert(oaRequests, { ...leave, requesterId: student.id, createdAt: startsAt });
  expect((await lookUpStudent()).body.leaveEndsAt).toBe(endsAt.toISOString());
});

test('shows the student who looked, why and when, also when nothing was detected', async () => {
  const { student, lookUpStudent } = await createLocateFixture();
  await lookUpStudent();
  expect((await student.get('/me/locate-lookups')).body.items).toMatchObject([
    { viewerName: 'Zhang Hui', reason: 'missingFromClass', at: '2027-03-01T04:00:00.000Z' },
  ]);
});

test('audits a lookup without the location', async () => {
  const { school, libraryReader, reportReads, lookUpStudent } = await createLocateFixture();
  await reportReads(libraryReader, '11:46');
  await lookUpStudent();
  const entries = await db.select().from(auditEntries).where(eq(auditEntries.schoolId, school.id));
  expect(entries.map(({ action, details }) => ({ action, details }))).toEqual([
    { action: 'locationViewed', details: { reason: 'missingFromClass' } },
  ]);
});

test('requires a reason', async () => {
  const { student, teacher } = await createLocateFixture();
  expect((await teacher.post('/locate/lookups', { userId: student.id })).status).toBe(422);
});

test.each(['student', 'teacher', 'dormManager'])(
  'refuses a %s outside the class and logs nothing',
  async role => {
    const { school, student, lookUpStudent } = await createLocateFixture();
    expect((await lookUpStudent(await school.createUser(role))).status).toBe(403);
    expect(await listLookups(student)).toEqual([]);
  },
);

test.each(['student', 'dormManager'])('refuses a search by a %s', async role => {
  const user = await (await createTestSchool()).createUser(role);
  expect((await user.get('/locate/students')).status).toBe(403);
});

test('refuses a teacher who looks up a teacher of the same class', async () => {
  const { school, teacher } = await createLocateFixture();
  const colleague = await school.createUser('teacher');
  await school.createClass([teacher, colleague]);
  expect((await teacher.post('/locate/lookups', { userId: colleague.id, reason: 'emergency' })).status).toBe(
    403,
  );
});

test('refuses the former teacher as soon as the student moves class', async () => {
  const { school, student, lookUpStudent } = await createLocateFixture();
  const newClass = await school.createClass();
  await db.update(classMembers).set({ classId: newClass.id }).where(eq(classMembers.userId, student.id));
  expect((await lookUpStudent()).status).toBe(403);
});

test("hides a student from another school's administrator", async () => {
  const { lookUpStudent } = await createLocateFixture();
  expect((await lookUpStudent(await (await createTestSchool()).createUser('admin'))).status).toBe(404);
});

test('lists own zones newest first, once for consecutive detections', async () => {
  const { student, libraryReader, gateReader, reportReads } = await createLocateFixture();
  await reportReads(gateReader, '08:00', '11:50');
  await reportReads(libraryReader, '09:00', '09:30');
  const { detections } = (await student.post('/locate/own-lookups')).body;
  expect(detections.map(detection => detection.zoneName)).toEqual(['Main Gate', 'Library', 'Main Gate']);
});

test('logs an own view without a reason and leaves it out of the viewer list', async () => {
  const { student } = await createLocateFixture();
  await student.post('/locate/own-lookups');
  expect(await listLookups(student)).toMatchObject([{ viewerId: student.id, reason: null }]);
  expect((await student.get('/me/locate-lookups')).body.items).toEqual([]);
});

test("reveals an alert's coordinates as a lookup with reason safetyAlert", async () => {
  const fixture = await createLocateFixture();
  const alertId = await openHelpAlert(fixture, fixture.teacher);
  const { body } = await fixture.teacher.post('/locate/lookups', { alertId });
  expect(body.alertLocation.coordinates).toEqual({ latitude: 31.23, longitude: 121.47 });
  expect(await listLookups(fixture.student)).toMatchObject([{ reason: 'safetyAlert' }]);
});

test.each(['teacher', 'dormManager'])('refuses an alert to a recipient %s outside the class', async role => {
  const fixture = await createLocateFixture();
  const recipient = await fixture.school.createUser(role);
  const alertId = await openHelpAlert(fixture, recipient);
  expect((await recipient.post('/locate/lookups', { alertId })).status).toBe(403);
});

test("hides an alert's position after 30 days although the purge has not run", async () => {
  const fixture = await createLocateFixture();
  const alertId = await openHelpAlert(fixture, fixture.teacher);
  fixture.school.setTime('2027-03-31T12:01+08:00');
  expect((await fixture.teacher.post('/locate/lookups', { alertId })).body.alertLocation).toBeNull();
});
