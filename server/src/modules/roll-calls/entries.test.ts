import { expect, test } from 'vitest';
import { createStartedRollCall } from '../../../test/support/roll-calls.ts';

const getHelpRequest = async user => (await user.get('/help-requests/current')).body.helpRequest;

test('totals tell staff marks from self-reports', async () => {
  const { student, dayStudent, teacher, sendAnswer, markStudent, getTotals } = await createStartedRollCall();
  await sendAnswer(dayStudent, 'safe');
  await markStudent(teacher, student, 'safe');
  expect(await getTotals()).toMatchObject({ safeSelfReported: 1, safeStaffMarked: 1, unaccounted: 0 });
});

test('totals are given by class', async () => {
  const { admin, student, dayStudent, path, sendAnswer, approveLeave } = await createStartedRollCall();
  await sendAnswer(student, 'needsHelp');
  await approveLeave(dayStudent);
  expect((await admin.get(path)).body.classes).toMatchObject([
    { className: 'Class 10A', totals: { studentCount: 1, needsHelp: 1 } },
    { className: 'Class 10B', totals: { studentCount: 1, onLeave: 1 } },
  ]);
});

test('an answer outranks approved leave', async () => {
  const { student, sendAnswer, approveLeave, getTotals } = await createStartedRollCall();
  await approveLeave(student);
  await sendAnswer(student, 'needsHelp');
  expect(await getTotals()).toMatchObject({ needsHelp: 1, onLeave: 0 });
});

test('a student with two phones counts as one receipt', async () => {
  const { student, path, getTotals } = await createStartedRollCall();
  await student.post(`${path}/receipt`);
  await student.post(`${path}/receipt`);
  expect(await getTotals()).toMatchObject({ received: 1, unaccounted: 2 });
});

test("an answer updates the screens of the student's staff", async () => {
  const { school, student, teacher, dormManager, sendAnswer } = await createStartedRollCall();
  await sendAnswer(student, 'safe');
  const event = school.events.published.findLast(({ payload }) => payload.topic === 'rollCalls');
  expect(event.channelNames).toEqual(
    expect.arrayContaining([`user:${teacher.id}`, `user:${dormManager.id}`, `role:${school.id}:admin`]),
  );
});

test('"I need help" opens a help request', async () => {
  const { student, teacher, sendAnswer } = await createStartedRollCall();
  await sendAnswer(student, 'needsHelp');
  expect((await teacher.get('/alerts')).body.items).toMatchObject([
    { details: { kind: 'helpRequest', source: 'rollCall' }, subjectUser: { id: student.id } },
  ]);
});

test('"I need help" opens a help request after the end, and leaves the report unchanged', async () => {
  const { admin, student, path, sendAnswer, getTotals } = await createStartedRollCall();
  await admin.post(`${path}/end`);
  await sendAnswer(student, 'needsHelp');
  expect(await getHelpRequest(student)).toMatchObject({ resolution: null });
  expect(await getTotals()).toMatchObject({ needsHelp: 0 });
});

test('"I need help" overrides an earlier staff mark', async () => {
  const { student, teacher, sendAnswer, markStudent, getTotals } = await createStartedRollCall();
  await markStudent(teacher, student, 'safe');
  await sendAnswer(student, 'needsHelp');
  expect(await getTotals()).toMatchObject({ needsHelp: 1, safeStaffMarked: 0 });
});

test("the student's own later answer does not clear a need for help", async () => {
  const { student, sendAnswer, getTotals } = await createStartedRollCall();
  await sendAnswer(student, 'needsHelp');
  await sendAnswer(student, 'safe');
  expect(await getTotals()).toMatchObject({ needsHelp: 1, safeSelfReported: 0 });
});

test('a later staff mark clears a need for help', async () => {
  const { student, dormManager, sendAnswer, markStudent, getTotals } = await createStartedRollCall();
  await sendAnswer(student, 'needsHelp');
  await markStudent(dormManager, student, 'safe', 'needsHelp');
  expect(await getTotals()).toMatchObject({ needsHelp: 0, safeStaffMarked: 1 });
});

test('a mark made before seeing the need for help is refused', async () => {
  const { student, teacher, sendAnswer, markStudent } = await createStartedRollCall();
  await sendAnswer(student, 'needsHelp');
  expect((await markStudent(teacher, student, 'safe', 'unaccounted')).body.code).toBe(
    'ROLL_CALL_ENTRY_CHANGED',
  );
});

test.each(['teacher', 'dormManager'])('a %s cannot mark a student who is not theirs', async role => {
  const fixture = await createStartedRollCall();
  expect((await fixture.markStudent(fixture[role], fixture.dayStudent, 'safe')).status).toBe(404);
});

test('a mark after the end is refused', async () => {
  const { admin, student, teacher, path, markStudent } = await createStartedRollCall();
  await admin.post(`${path}/end`);
  expect((await markStudent(teacher, student, 'safe')).body.code).toBe('ROLL_CALL_ENDED');
});

test.each([
  ['teacher', true],
  ['dormManager', false],
])('a %s lists their own students, with canLocate %s', async (role, canLocate) => {
  const fixture = await createStartedRollCall();
  const { items } = (await fixture[role].get(`${fixture.path}/entries`)).body;
  expect(items).toMatchObject([{ userId: fixture.student.id, canLocate }]);
});

test.each(['status=onLeave', 'className=Class 10B', 'search=ACCOUNT_NO'])(
  'entries filter by %s',
  async filter => {
    const { admin, dayStudent, path, approveLeave } = await createStartedRollCall();
    await approveLeave(dayStudent);
    const { items } = (
      await admin.get(`${path}/entries?${filter.replace('ACCOUNT_NO', dayStudent.accountNo)}`)
    ).body;
    expect(items).toMatchObject([{ userId: dayStudent.id }]);
  },
);

test('a student cannot read the totals', async () => {
  const { student, path } = await createStartedRollCall();
  expect((await student.get(path)).status).toBe(403);
});
