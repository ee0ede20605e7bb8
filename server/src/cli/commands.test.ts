import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { expect, inject, test, vi } from 'vitest';
import { createTestSchool } from '../../test/support/test-school.ts';

vi.setConfig({ testTimeout: 90_000 });

const SCHOOL_OPTIONS = {
  name: 'Hillside School',
  timezone: 'Asia/Shanghai',
  currency: 'CNY',
  'admin-account': 'A1',
  'admin-name': 'Gao Lan',
};

function runCommand(name, options) {
  const optionArguments = Object.entries(options).flatMap(([key, value]) => [`--${key}`, value]);
  return spawnSync(process.execPath, ['--import', 'tsx', `src/cli/${name}.ts`, ...optionArguments], {
    env: { ...process.env, DATABASE_URL: inject('databaseUrl') },
    encoding: 'utf8',
  });
}

async function activateAccount(schoolCode, accountNo, output) {
  const { anonymous } = await createTestSchool({ time: new Date().toISOString() });
  const [, activationCode] = output.match(/Activation code: +(\S+)/);
  return anonymous.post('/auth/activate', {
    schoolCode,
    accountNo,
    activationCode,
    password: 'a new password',
  });
}

test("create-school prints a code that activates the school's administrator", async () => {
  const code = randomUUID().slice(0, 8);
  const { stdout } = runCommand('create-school', { ...SCHOOL_OPTIONS, code });
  expect((await activateAccount(code, 'A1', stdout)).body.account).toMatchObject({
    user: { name: 'Gao Lan', role: 'admin' },
    school: { name: 'Hillside School' },
  });
});

test('create-school refuses a code in use', async () => {
  const { code } = await createTestSchool();
  expect(runCommand('create-school', { ...SCHOOL_OPTIONS, code })).toMatchObject({
    status: 1,
    stderr: `A school with code ${code} already exists\n`,
  });
});

test('create-school names the invalid option', () => {
  expect(runCommand('create-school', { ...SCHOOL_OPTIONS, code: 'TOKYO', currency: 'JPY' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('--currency: Expected a currency with 2 minor digits'),
  });
});

test('issue-activation-code prints a code for a sole administrator', async () => {
  const school = await createTestSchool();
  const { accountNo } = await school.createUser('admin');
  const { stdout } = runCommand('issue-activation-code', { school: school.code, account: accountNo });
  expect((await activateAccount(school.code, accountNo, stdout)).status).toBe(200);
});

test('issue-activation-code refuses an unknown account', async () => {
  const { code } = await createTestSchool();
  expect(runCommand('issue-activation-code', { school: code, account: 'A9' })).toMatchObject({
    status: 1,
    stderr: `No active user has account number A9 in school ${code}\n`,
  });
});
