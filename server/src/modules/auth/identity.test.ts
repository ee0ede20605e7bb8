import { generateKeyPairSync, sign } from 'node:crypto';
import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../../../test/support/factories.ts';
import { createTestSchool } from '../../../test/support/test-school.ts';
import { createSession } from './sessions.ts';

const deviceKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const encodeKey = key => key.export({ format: 'der', type: 'spki' }).toString('base64');

async function createFixture() {
  const school = await createTestSchool();
  const user = await school.createUser();
  const enrolKey = (overrides = {}, client = user) =>
    client.put('/me/biometric-key', {
      password: TEST_PASSWORD,
      publicKey: encodeKey(deviceKeys.publicKey),
      ...overrides,
    });
  async function createProof(privateKey = deviceKeys.privateKey) {
    const { challenge } = (await user.post('/auth/challenges')).body;
    return { challenge, signature: sign('sha256', Buffer.from(challenge), privateKey).toString('base64') };
  }
  const confirmIdentity = proof => user.post('/auth/confirm-identity', proof);
  return { school, user, enrolKey, createProof, confirmIdentity };
}

test('accepts the password', async () => {
  const { confirmIdentity } = await createFixture();
  expect((await confirmIdentity({ password: TEST_PASSWORD })).status).toBe(204);
});

test('a wrong password counts towards the sign-in lockout', async () => {
  const { school, user, confirmIdentity } = await createFixture();
  await Promise.all(Array.from({ length: 5 }, () => confirmIdentity({ password: 'wrong' })));
  const credentials = { schoolCode: school.code, accountNo: user.accountNo, password: TEST_PASSWORD };
  expect((await school.anonymous.post('/auth/login', credentials)).status).toBe(423);
});

test('accepts a signature by the enrolled key', async () => {
  const { enrolKey, createProof, confirmIdentity } = await createFixture();
  await enrolKey();
  expect((await confirmIdentity(await createProof())).status).toBe(204);
});

test('refuses a proof that was already used', async () => {
  const { enrolKey, createProof, confirmIdentity } = await createFixture();
  await enrolKey();
  const proof = await createProof();
  await confirmIdentity(proof);
  expect((await confirmIdentity(proof)).body.code).toBe('BIOMETRIC_PROOF_INVALID');
});

test('refuses a signature by another key', async () => {
  const { enrolKey, createProof, confirmIdentity } = await createFixture();
  await enrolKey();
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  expect((await confirmIdentity(await createProof(privateKey))).body.code).toBe('BIOMETRIC_PROOF_INVALID');
});

test('refuses a malformed signature', async () => {
  const { enrolKey, createProof, confirmIdentity } = await createFixture();
  await enrolKey();
  expect((await confirmIdentity({ ...(await createProof()), signature: '!' })).status).toBe(403);
});

test('refuses a challenge after 2 minutes', async () => {
  const { school, enrolKey, createProof, confirmIdentity } = await createFixture();
  await enrolKey();
  const proof = await createProof();
  school.setTime('2027-03-01T09:02+08:00');
  expect((await confirmIdentity(proof)).status).toBe(403);
});

test("refuses another session's challenge", async () => {
  const { school, user, enrolKey, createProof } = await createFixture();
  const otherDevice = school.createClient(
    (await createSession(school.getContext(), user.id, 'Tablet')).accessToken,
  );
  await enrolKey();
  await enrolKey({}, otherDevice);
  expect((await otherDevice.post('/auth/confirm-identity', await createProof())).status).toBe(403);
});

test('enrolment needs the password', async () => {
  const { enrolKey } = await createFixture();
  expect((await enrolKey({ password: 'wrong' })).body.code).toBe('WRONG_PASSWORD');
});

test.each([
  ['malformed', 'not a key'],
  ['1024-bit', encodeKey(generateKeyPairSync('rsa', { modulusLength: 1024 }).publicKey)],
  ['non-RSA', encodeKey(generateKeyPairSync('ed25519').publicKey)],
])('enrolment refuses a %s key', async (_, publicKey) => {
  const { enrolKey } = await createFixture();
  expect((await enrolKey({ publicKey })).status).toBe(422);
});

test('a session whose key was removed gets no challenge', async () => {
  const { user, enrolKey } = await createFixture();
  await enrolKey();
  await user.delete('/me/biometric-key');
  expect((await user.post('/auth/challenges')).body.code).toBe('BIOMETRIC_NOT_ENROLLED');
});
