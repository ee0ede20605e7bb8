import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { sendHeartbeat, setTerminalOffline } from '../../../test/support/terminals.ts';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { resolveAlertBySubject } from '../alerts/service.ts';
import { alerts } from '../alerts/tables.ts';
import { monitorTerminals } from './outages.ts';

/** The server has been running for 5 minutes, from 09:00 to 09:05. */
async function createFixture() {
  const school = await createTestSchool();
  const admin = await school.createUser('admin');
  const door = await school.createTerminal({ name: 'Door' });
  const gate = await school.createTerminal({ name: 'Gate' });
  const runMonitor = time => {
    school.setTime(`2027-03-01T${time}+08:00`);
    return monitorTerminals(school.getContext());
  };
  for (const time of ['09:00', '09:02', '09:04', '09:05']) await runMonitor(time);
  const listAlerts = () => db.select().from(alerts).where(eq(alerts.schoolId, school.id));
  return { school, admin, door, gate, runMonitor, listAlerts };
}

test('opens no alert for a terminal that has been offline for 4 minutes', async () => {
  const { door, runMonitor, listAlerts } = await createFixture();
  await setTerminalOffline(door, 4);
  await runMonitor('09:06');
  expect(await listAlerts()).toEqual([]);
});

test('lists every terminal that has been offline for 5 minutes in one alert', async () => {
  const { door, gate, runMonitor, listAlerts } = await createFixture();
  await setTerminalOffline(door, 5);
  await runMonitor('09:06');
  await setTerminalOffline(gate, 5);
  await runMonitor('09:07');
  expect(await listAlerts()).toMatchObject([
    {
      kind: 'terminalsOffline',
      status: 'open',
      details: { terminals: [{ name: 'Door' }, { name: 'Gate' }] },
    },
  ]);
});

test('notifies an administrator once', async () => {
  const { school, admin, door, runMonitor } = await createFixture();
  await setTerminalOffline(door, 5);
  await runMonitor('09:06');
  await runMonitor('09:07');
  expect(await school.listNotifications(admin)).toMatchObject([{ kind: 'alertOpened' }]);
});

test('keeps the alert open while one of its terminals is offline', async () => {
  const { door, gate, runMonitor, listAlerts } = await createFixture();
  await Promise.all([setTerminalOffline(door, 5), setTerminalOffline(gate, 5)]);
  await runMonitor('09:06');
  await sendHeartbeat(door);
  expect(await listAlerts()).toMatchObject([{ status: 'open', details: { terminals: [{ name: 'Gate' }] } }]);
});

test('resolves the alert when all its terminals reconnect at the same time', async () => {
  const { door, gate, runMonitor, listAlerts } = await createFixture();
  await Promise.all([setTerminalOffline(door, 5), setTerminalOffline(gate, 5)]);
  await runMonitor('09:06');
  await Promise.all([sendHeartbeat(door), sendHeartbeat(gate)]);
  expect(await listAlerts()).toMatchObject([{ status: 'resolved' }]);
});

test('resolves the alert when its terminal is retired', async () => {
  const { admin, door, runMonitor, listAlerts } = await createFixture();
  await setTerminalOffline(door, 5);
  await runMonitor('09:06');
  await admin.post(`/terminals/${door.id}/retire`);
  expect(await listAlerts()).toMatchObject([{ status: 'resolved' }]);
});

test('does not reopen a resolved alert for the same outage', async () => {
  const { school, door, runMonitor, listAlerts } = await createFixture();
  await setTerminalOffline(door, 5);
  await runMonitor('09:06');
  await resolveAlertBySubject(school.getContext(), { kind: 'terminalsOffline', subjectId: school.id });
  await runMonitor('09:07');
  expect(await listAlerts()).toHaveLength(1);
});

test('opens no alert when the server itself was down', async () => {
  const { door, runMonitor, listAlerts } = await createFixture();
  await setTerminalOffline(door, 30);
  await runMonitor('09:35');
  expect(await listAlerts()).toEqual([]);
});

test('opens an alert for a terminal that is still offline 5 minutes after a restart', async () => {
  const { door, runMonitor, listAlerts } = await createFixture();
  await setTerminalOffline(door, 30);
  for (const time of ['09:35', '09:37', '09:39', '09:40']) await runMonitor(time);
  expect(await listAlerts()).toHaveLength(1);
});

test('opens no alert for a terminal that has never connected', async () => {
  const { school, runMonitor, listAlerts } = await createFixture();
  await school.createTerminal({ lastSeenAt: null, registeredAt: new Date('2026-01-01') });
  await runMonitor('09:06');
  expect(await listAlerts()).toEqual([]);
});
