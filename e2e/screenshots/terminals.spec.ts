import { mergeTests } from '@playwright/test';
import { bookRoom } from '../support/bookings';
import { createApiClient, setOffline } from '../support/fixtures';
import { captureScreen, expect, test as screenshotTest } from '../support/screenshots';
import { pairPage, scanPayload, test as terminalTest, watchCheckInCode } from '../support/terminals';

const test = mergeTests(screenshotTest, terminalTest).extend({
  /** The demo school's terminals by name. */
  terminals: async ({ server, demo, signInToApi }, use) => {
    const { items } = (await (await signInToApi(demo.admin)).get('/terminals')).body;
    const { body: settings } = await createApiClient(server.apiUrl).get('/dev/terminals');
    await use(Object.fromEntries(items.map(({ id, name }) => [name, settings.find(item => item.id === id)])));
  },
});

const getHeading = (page, name) => page.getByRole('heading', { name });
const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

test('check-in', async ({ campus, openApp, setClock, signInToApi, simulator }) => {
  await bookRoom(await signInToApi(campus.student), campus.rooms.P1);
  await setClock('2027-03-01T17:53+08:00');
  const { door, dorm } = campus.terminals;
  await Promise.all([door, dorm].map(simulator.startTerminal));
  const getPayload = terminal => simulator.getTerminal(terminal.id).heartbeat.qrPayload;

  const page = await openApp(campus.student, '/check-in?method=scan');
  await page.getByTestId('code-scanner').waitFor();
  await captureScreen(page, 'terminals-scanner');
  await scanPayload(page, 'https://example.com');
  await captureScreen(page, 'terminals-scanner-foreign-code');

  await pressButton(page, 'Tap near the door');
  await expect(getHeading(page, 'No terminal found')).toBeVisible();
  await captureScreen(page, 'terminals-beacon-not-found');
  await pressButton(page, 'Scan the code instead');

  const lastPayload = getPayload(door);
  simulator.setPowered(door.id, false);
  await scanPayload(page, lastPayload);
  await expect(getHeading(page, 'Terminal unavailable, ask staff')).toBeVisible();
  await captureScreen(page, 'terminals-unavailable');

  await simulator.startTerminal(door);
  await pressButton(page, 'Try again');
  await scanPayload(page, getPayload(door));
  await expect(getHeading(page, 'Door unlocked')).toBeVisible();
  await captureScreen(page, 'terminals-door-unlocked');

  await setClock('2027-03-01T21:42+08:00');
  await page.reload();
  await scanPayload(page, getPayload(dorm));
  await expect(getHeading(page, 'Checked in for tonight')).toBeVisible();
  await captureScreen(page, 'terminals-dorm-checked-in');

  await page.evaluate(() => sessionStorage.setItem('preview.camera', 'denied'));
  await page.reload();
  await expect(getHeading(page, 'Camera access is off')).toBeVisible();
  await captureScreen(page, 'terminals-camera-denied');
});

test('manage terminals', async ({ demo, terminals, openApp, simulator }) => {
  await Promise.all(Object.values(terminals).map(simulator.startTerminal));
  const page = await openApp(demo.admin, '/admin-terminals');
  await expect(page.getByRole('button', { name: /^Biology Lab door/ })).toBeVisible();
  await captureScreen(page, 'terminals-list');

  await page.getByRole('button', { name: /^Biology Lab door/ }).click();
  await expect(getHeading(page, 'Recent outages')).toBeVisible();
  await captureScreen(page, 'terminals-detail');
  await pressButton(page, 'Pair a phone or tablet');
  await pressButton(page, 'Show pairing code');
  await expect(page.getByRole('img', { name: 'Pairing code' })).toBeVisible();
  await captureScreen(page, 'terminals-pairing-code');

  await page.goto('/register-terminal');
  await page.getByLabel('Name', { exact: true }).fill('West gate reader');
  await page.getByRole('radio', { name: 'Reader' }).click();
  await page.getByLabel('Zone').selectOption({ label: 'Main Gate' });
  await captureScreen(page, 'terminals-form');
  await pressButton(page, 'Register terminal');
  await expect(getHeading(page, 'Terminal registered')).toBeVisible();
  await captureScreen(page, 'terminals-key');

  await pressButton(page, 'Done');
  await pressButton(page, 'Replace key');
  await expect(getHeading(page, 'Replace the key of West gate reader?')).toBeVisible();
  await pressButton(page, 'Replace key');
  await expect(getHeading(page, 'New key')).toBeVisible();
  await captureScreen(page, 'terminals-new-key');
});

test('terminal mode at a door', async ({ campus, openApp, signInToApi }) => {
  const page = await openApp(null);
  await pressButton(page, 'Use as a terminal');
  await expect(getHeading(page, 'Use as a terminal')).toBeVisible();
  await captureScreen(page, 'terminals-mode-pairing');
  await pressButton(page, 'Back');

  await pairPage(page, await signInToApi(campus.admin), campus.terminals.door.id);
  await expect(page.getByRole('img', { name: 'Check-in code' })).toBeVisible();
  await captureScreen(page, 'terminals-mode-door');

  await setOffline(page, true);
  await captureScreen(page, 'terminals-mode-offline');
});

test('terminal mode at a dorm', async ({ campus, openApp, setClock, signInToApi }) => {
  await setClock('2027-03-01T21:00+08:00');
  const studentApi = await signInToApi(campus.student);
  const page = await openApp(null);
  const getShownCode = watchCheckInCode(page);
  await pairPage(page, await signInToApi(campus.admin), campus.terminals.dorm.id);
  await expect(page.getByRole('img', { name: 'Check-in code' })).toBeVisible();

  const code = (await getShownCode()).split(':').at(-1);
  await studentApi.post(`/terminals/${campus.terminals.dorm.id}/scan`, { code });
  await page.getByText('Checked in', { exact: true }).waitFor();
  await captureScreen(page, 'terminals-mode-confirmation');
});

test('terminal mode at a counter', async ({ campus, openApp, signInToApi }) => {
  const page = await openApp(null);
  const [adminApi, studentApi] = await Promise.all([campus.admin, campus.student].map(signInToApi));
  await pairPage(page, adminApi, campus.terminals.payment.id);
  for (const name of ['1', '4', 'Decimal point', '5', '0']) await pressButton(page, name);
  await captureScreen(page, 'terminals-mode-counter');

  await pressButton(page, 'Charge ¥14.50');
  await scanPayload(page, (await studentApi.post('/card/pay-codes')).body.code);
  await expect(getHeading(page, '¥14.50 not paid')).toBeVisible();
  await captureScreen(page, 'terminals-mode-refused');

  await adminApi.post(`/cards/${campus.student.id}/top-ups`, { idempotencyKey: 'top-up', amountCents: 2000 });
  await pressButton(page, 'Scan again');
  await scanPayload(page, (await studentApi.post('/card/pay-codes')).body.code);
  await expect(getHeading(page, 'Paid ¥14.50')).toBeVisible();
  await captureScreen(page, 'terminals-mode-paid');
});
