import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { chooseRosterFile } from './support/roster';
import { expect, scanPayload, test as base, watchCheckInCode } from './support/terminals';

const ACTIVATION_CODE_PATTERN = /\b\w{4}-\w{4}-\w{4}\b/;
const ROSTER =
  'Account number,Name,Role,Classes,Grade\n001234,Lin Yue,Student,10A,10\nT7,Zhang Hui,Teacher,10A,10\n';
const SCHOOL_OPTIONS = {
  code: 'LAKESIDE',
  name: 'Lakeside School',
  timezone: 'Asia/Shanghai',
  currency: 'CNY',
  'admin-account': 'A1',
  'admin-name': 'Gao Lan',
};

const test = base.extend({
  /** A worker-scoped fixture gives this file a worker of its own, and so an empty database. */
  adminActivationCode: [
    async ({ server }, use) => {
      const options = Object.entries(SCHOOL_OPTIONS).flatMap(([name, value]) => [`--${name}`, value]);
      const { stdout } = await promisify(execFile)(
        'npm',
        ['run', 'create-school', '--prefix', 'server', '--', ...options],
        {
          env: { ...process.env, DATABASE_URL: server.databaseUrl },
        },
      );
      await use(stdout.match(ACTIVATION_CODE_PATTERN)[0]);
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const fillField = (page, name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);

async function activateAccount(page, accountNo, activationCode) {
  await pressButton(page, 'I have an activation code');
  await expect(page.getByRole('heading', { name: 'Activate your account' })).toBeVisible();
  await fillField(page, 'School code', SCHOOL_OPTIONS.code);
  await fillField(page, 'Student or staff ID', accountNo);
  await fillField(page, 'Activation code', activationCode);
  await fillField(page, 'New password', `password of ${accountNo}`);
  await pressButton(page, 'Activate and sign in');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

async function openManageEntry(page, name) {
  await page.goto('/admin');
  await pressButton(page, name);
}

async function importRoster(page) {
  await pressButton(page, /^Import your roster/);
  await chooseRosterFile(page, 'roster.csv', ROSTER);
  await pressButton(page, 'Apply import');
  await expect(page.getByRole('heading', { name: 'Roster imported' })).toBeVisible();
}

async function addRoom(page) {
  await openManageEntry(page, /^Rooms/);
  await expect(page.getByText('No rooms yet')).toBeVisible();
  await pressButton(page, 'Add room');
  await fillField(page, 'Name', 'P1');
  await fillField(page, 'Location', 'Music Building 2F');
  await fillField(page, 'Capacity', '2');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^P1/ })).toBeVisible();
}

async function addZone(page) {
  await openManageEntry(page, /^Zones/);
  await pressButton(page, 'Add zone');
  await fillField(page, 'Name', 'Music corridor');
  await fillField(page, 'Building', 'Music Building');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /^Music corridor/ })).toBeVisible();
}

/** Returns the payload of the pairing QR code that the page then shows. */
async function addTerminal(page) {
  await openManageEntry(page, /^Terminals/);
  await pressButton(page, 'Add terminal');
  await fillField(page, 'Name', 'P1 door');
  await page.getByRole('combobox', { name: 'Zone' }).selectOption({ label: 'Music corridor' });
  await page.getByRole('combobox', { name: 'Room' }).selectOption({ index: 1 });
  await pressButton(page, 'Register terminal');
  await pressButton(page, 'Done');
  await pressButton(page, 'Pair a phone or tablet');
  const response = page.waitForResponse(
    candidate => candidate.url().endsWith('/pairing-code') && candidate.request().method() === 'POST',
  );
  await pressButton(page, 'Show pairing code');
  return (await (await response).json()).qrPayload;
}

async function issueStudentCode(page) {
  await openManageEntry(page, /^People/);
  await pressButton(page, /^Lin Yue/);
  await pressButton(page, /^Issue activation code/);
  await pressButton(page, 'Issue code');
  return page.getByText(ACTIVATION_CODE_PATTERN).innerText();
}

test('an empty database becomes a school in which a student checks in to a booking', async ({
  adminActivationCode,
  openApp,
  setClock,
}) => {
  test.slow();
  const admin = await openApp(null);
  await activateAccount(admin, 'A1', adminActivationCode);
  // The command dates its code in real time, so the clock is set only after the code is used.
  await setClock('2027-03-01T17:50+08:00');
  await importRoster(admin);
  await addRoom(admin);
  await addZone(admin);
  const pairingPayload = await addTerminal(admin);

  const terminal = await openApp(null);
  const getCheckInCode = watchCheckInCode(terminal);
  await pressButton(terminal, 'Use as a terminal');
  await pressButton(terminal, 'Scan pairing code');
  await scanPayload(terminal, pairingPayload);
  await expect(terminal.getByRole('heading', { name: 'Piano room P1' })).toBeVisible();

  const student = await openApp(null);
  await activateAccount(student, '001234', await issueStudentCode(admin));
  await student.getByRole('tab', { name: 'Services' }).click();
  await pressButton(student, /^Piano Rooms/);
  await pressButton(student, 'P1 18:00, Free');
  await pressButton(student, 'Confirm booking');
  await pressButton(student, 'Scan door code');
  await scanPayload(student, await getCheckInCode());

  await expect(student.getByRole('heading', { name: 'Checked in' })).toBeVisible();
  await expect(terminal.getByText('In use until 18:30')).toBeVisible();
});
