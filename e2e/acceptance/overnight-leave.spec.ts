import { startNightCheckIn } from '../support/dorm';
import { expect, test } from '../support/fixtures';

test('after 23:30, a resident with approved leave is on leave and not absent', async ({
  campus,
  openApp,
  setClock,
  signInToApi,
}) => {
  await startNightCheckIn(campus, signInToApi);
  const student = await signInToApi(campus.student);
  const { body: request } = await student.post('/oa/requests', {
    idempotencyKey: 'K1',
    type: 'leave',
    startsAt: '2027-03-01T17:00:00+08:00',
    endsAt: '2027-03-02T08:00:00+08:00',
    reason: 'Family wedding',
  });
  await (
    await signInToApi(campus.teacher)
  ).post('/approvals/decision', { kind: 'oa', id: request.id, decision: 'approved' });

  await setClock('2027-03-01T23:31+08:00');
  const page = await openApp(campus.dormManager, '/dorm-roster');

  await expect(page.getByRole('button', { name: /Lin Yue/ })).toContainText('On leave');
  await expect(page.getByRole('button', { name: /Chen Wei/ })).toContainText('Absent');
  await setClock('2027-03-02T09:00+08:00');
  expect((await student.get('/dorm/checks')).body.items).toMatchObject([
    { date: '2027-03-01', status: 'leave' },
  ]);
});
