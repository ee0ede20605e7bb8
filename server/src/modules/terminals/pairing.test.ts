import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { sendHeartbeat } from '../../../test/support/terminals.ts';
import { createTestSchool, db } from '../../../test/support/test-school.ts';
import { terminals } from './tables.ts';

async function createFixture() {
  const school = await createTestSchool();
  const admin = await school.createUser('admin');
  const terminal = await school.createTerminal({ roomId: (await school.createRoom()).id });
  const issuePairingCode = async () =>
    (await admin.post(`/terminals/${terminal.id}/pairing-code`)).body.qrPayload.replace(
      'campanile:pair:',
      '',
    );
  const pairingCode = await issuePairingCode();
  const pairPhone = () => school.anonymous.post('/terminals/pair', { pairingCode });
  return { school, admin, terminal, issuePairingCode, pairPhone };
}

test("gives the phone the terminal's key", async () => {
  const { school, terminal, pairPhone } = await createFixture();
  const phone = school.createClient((await pairPhone()).body.key);
  expect((await phone.post(`/terminals/${terminal.id}/heartbeat`)).status).toBe(200);
});

test('marks the paired terminal as a phone', async () => {
  const { admin, terminal, pairPhone } = await createFixture();
  await pairPhone();
  expect((await admin.get(`/terminals/${terminal.id}`)).body.deviceKind).toBe('phone');
});

test('keeps the previous key valid until the pairing code is used', async () => {
  const { terminal, pairPhone } = await createFixture();
  expect((await sendHeartbeat(terminal)).status).toBe(200);
  await pairPhone();
  expect((await sendHeartbeat(terminal)).status).toBe(401);
});

test('accepts one of two concurrent uses of a pairing code', async () => {
  const { pairPhone } = await createFixture();
  const responses = await Promise.all([pairPhone(), pairPhone()]);
  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

test('refuses an expired pairing code', async () => {
  const { terminal, pairPhone } = await createFixture();
  await db.update(terminals).set({ pairingCodeExpiresAt: new Date() }).where(eq(terminals.id, terminal.id));
  expect((await pairPhone()).body.code).toBe('PAIRING_CODE_INVALID');
});

test('refuses a pairing code once another has been issued', async () => {
  const { issuePairingCode, pairPhone } = await createFixture();
  await issuePairingCode();
  expect((await pairPhone()).body.code).toBe('PAIRING_CODE_INVALID');
});

test.each(['rotate-key', 'retire'])('refuses a pairing code after %s', async action => {
  const { admin, terminal, pairPhone } = await createFixture();
  await admin.post(`/terminals/${terminal.id}/${action}`);
  expect((await pairPhone()).body.code).toBe('PAIRING_CODE_INVALID');
});

test('issues no pairing code for a reader without a room or dorm building', async () => {
  const { school, admin } = await createFixture();
  const reader = await school.createTerminal({ type: 'reader' });
  expect((await admin.post(`/terminals/${reader.id}/pairing-code`)).body.code).toBe('TERMINAL_NOT_PAIRABLE');
});

test('forbids a teacher to issue a pairing code', async () => {
  const { school, terminal } = await createFixture();
  const teacher = await school.createUser('teacher');
  expect((await teacher.post(`/terminals/${terminal.id}/pairing-code`)).status).toBe(403);
});
