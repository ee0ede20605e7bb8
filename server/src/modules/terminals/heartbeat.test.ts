import { expect, test } from 'vitest';
import { sendHeartbeat, setTerminalOffline } from '../../../test/support/terminals.ts';
import { createTestSchool } from '../../../test/support/test-school.ts';
import { listOutages } from './queries.ts';

const MORNING = { from: new Date('2027-03-01T08:00+08:00'), to: new Date('2027-03-01T12:00+08:00') };

async function createFixture(terminalOverrides = {}) {
  const school = await createTestSchool();
  const terminal = await school.createTerminal(terminalOverrides);
  const admin = await school.createUser('admin');
  return {
    school,
    terminal,
    admin,
    getStatus: async () => (await admin.get(`/terminals/${terminal.id}`)).body.status,
    listTerminalOutages: (range = MORNING) =>
      listOutages(school.getContext(), { terminalId: terminal.id }, range),
  };
}

test('returns the check-in code as a QR payload', async () => {
  const { terminal } = await createFixture();
  const { body } = await sendHeartbeat(terminal);
  expect(body.qrPayload).toBe(`campanile:check-in:${terminal.number}:${body.code}`);
});

test("refuses a heartbeat for another terminal's id", async () => {
  const { school, terminal } = await createFixture();
  const otherTerminal = await school.createTerminal();
  expect((await terminal.post(`/terminals/${otherTerminal.id}/heartbeat`)).status).toBe(403);
});

test("refuses a heartbeat with a user's token", async () => {
  const { terminal, admin } = await createFixture();
  expect((await admin.post(`/terminals/${terminal.id}/heartbeat`)).status).toBe(401);
});

test('reports a terminal as offline after a minute without a heartbeat', async () => {
  const { terminal, getStatus } = await createFixture();
  await setTerminalOffline(terminal);
  expect(await getStatus()).toBe('offline');
});

test('reports a new terminal as online from its first heartbeat', async () => {
  const { terminal, getStatus } = await createFixture({ lastSeenAt: null });
  expect(await getStatus()).toBe('neverConnected');
  await sendHeartbeat(terminal);
  expect(await getStatus()).toBe('online');
});

test('stores the outage from the last heartbeat to the reconnection', async () => {
  const { terminal, listTerminalOutages } = await createFixture();
  await setTerminalOffline(terminal, 10);
  await sendHeartbeat(terminal);
  const [outage] = await listTerminalOutages();
  expect(outage.endedAt).toEqual(new Date('2027-03-01T09:00+08:00'));
  expect((outage.endedAt.getTime() - outage.startedAt.getTime()) / 60_000).toBeCloseTo(10, 0);
});

test('stores one outage when the job and concurrent heartbeats all observe it', async () => {
  const { school, terminal, listTerminalOutages } = await createFixture();
  await setTerminalOffline(terminal, 10);
  await Promise.all([school.runJobs(), sendHeartbeat(terminal), sendHeartbeat(terminal)]);
  expect(await listTerminalOutages()).toMatchObject([{ endedAt: expect.any(Date) }]);
});

test('lists an ongoing outage before the job has run', async () => {
  const { terminal, listTerminalOutages } = await createFixture();
  await setTerminalOffline(terminal, 10);
  expect(await listTerminalOutages()).toMatchObject([{ endedAt: null }]);
});

test('omits an outage that began after the range', async () => {
  const { terminal, listTerminalOutages } = await createFixture();
  await setTerminalOffline(terminal, 10);
  expect(await listTerminalOutages({ ...MORNING, to: new Date('2027-03-01T08:30+08:00') })).toEqual([]);
});

test('purges an outage 90 days after its end', async () => {
  const { school, terminal, listTerminalOutages } = await createFixture();
  await setTerminalOffline(terminal, 10);
  await sendHeartbeat(terminal);
  school.setTime('2027-05-31T09:00+08:00');
  await school.runJobs();
  expect(await listTerminalOutages()).toEqual([]);
});

test("refreshes the residents' dorm screens when their entrance terminal goes offline", async () => {
  const school = await createTestSchool();
  const resident = await school.createUser();
  const { building } = await school.createDorm({ residents: [resident] });
  await setTerminalOffline(await school.createTerminal({ type: 'reader', dormBuildingId: building.id }));
  await school.runJobs();
  expect(school.events.published).toContainEqual({
    channelNames: expect.arrayContaining([`user:${resident.id}`]),
    name: 'changed',
    payload: { topic: 'dorm' },
  });
});
