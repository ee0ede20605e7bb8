import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { Refusal } from '../../../test/fake-server/core';
import { createSignedInDevice, fillField, launchApp, pressControl } from '../../../test/renderApp';

async function openForm(configureDevice = _device => {}) {
  const server = createFakeServer();
  const student = server.createUser();
  const device = await createSignedInDevice(server, student);
  configureDevice(device);
  launchApp(device, 'health-check-in');
  await screen.findByLabelText('Temperature');
  return { server, student, device };
}

async function submitTemperature(text) {
  await fillField('Temperature', text);
  await pressControl('Submit check-in');
}

async function restartApp(device) {
  await waitFor(() => expect(device.keyValueStorage.items.get('queries')).toContain('feverTempC'));
  screen.unmount();
  launchApp(device, 'health-check-in');
}

test('has no default temperature and asks for one', async () => {
  await openForm();

  await pressControl('Submit check-in');

  expect(await screen.findByText('Enter your temperature.')).toBeOnTheScreen();
});

test('sends a decimal comma as a number, with the symptoms and position', async () => {
  const { server } = await openForm();
  await screen.findByText('Location attached');

  await pressControl('Cough', 'checkbox');
  await submitTemperature('36,5');

  await screen.findByText('You are checked in');
  expect(server.healthRecords).toMatchObject([
    { checkIn: { tempC: 36.5, symptoms: ['cough'] }, position: { latitude: 31.2989 } },
  ]);
});

test('warns when a step reaches the fever threshold', async () => {
  await openForm();
  await fillField('Temperature', '37.2');
  expect(screen.queryByText(/will be told/)).toBeNull();

  await pressControl('Raise by 0.1');

  expect(await screen.findByText(/Your class teacher will be told/)).toBeOnTheScreen();
});

test.each([
  ['is denied', async () => ({ status: 'denied' })],
  ['is unavailable', async () => ({ status: 'unavailable' })],
  ['never arrives', () => new Promise(() => {})],
])('checks in with "no location" when the position %s', async (_description, getPosition) => {
  await openForm(device => device.geolocation.getPosition.mockImplementation(getPosition));

  await submitTemperature('36.5');

  expect(await screen.findByText('36.5 °C · No symptoms · no location')).toBeOnTheScreen();
});

test('links to Settings when location access is denied', async () => {
  const { device } = await openForm(({ geolocation }) =>
    geolocation.getPosition.mockResolvedValue({ status: 'denied' }),
  );

  await pressControl('Open Settings');

  expect(device.links.openSettings).toHaveBeenCalled();
});

test('keeps the form and shows a refusal', async () => {
  const { server } = await openForm();
  server.route('POST', '/health', () => {
    throw new Refusal(500, 'INTERNAL_ERROR');
  });

  await submitTemperature('36.6');

  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('36.6');
});

test('restores the draft after a restart offline', async () => {
  const { device } = await openForm();
  act(() => device.connectivity.setConnected(false));
  await fillField('Temperature', '36.9');
  await pressControl('Headache', 'checkbox');

  await restartApp(device);

  expect(await screen.findByDisplayValue('36.9')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Headache' })).toBeChecked();
});

test('does not send a blocked check-in when the connection returns', async () => {
  const { server, device } = await openForm();
  act(() => device.connectivity.setConnected(false));
  await submitTemperature('36.9');
  await screen.findByText('You are offline. Your draft is saved on this phone.');
  server.requests.length = 0;

  act(() => device.connectivity.setConnected(true));

  await waitFor(() => expect(server.requests).toContain('GET /health/today'));
  expect(server.healthRecords).toEqual([]);
});

test("does not offer yesterday's draft", async () => {
  const { server, device } = await openForm();
  await fillField('Temperature', '36.9');
  server.setTime('2027-03-02T07:00+08:00');

  await restartApp(device);

  await waitFor(() => expect(screen.getByLabelText('Temperature')).toHaveDisplayValue(''));
});

test('lists a check-in in the personal history', async () => {
  const { server, student } = await openForm();
  server.submitHealthCheckIn(student, { tempC: 36.8, symptoms: ['cough'] });

  await pressControl('My check-ins');

  expect(await screen.findByText('Cough · 09:00 · no location')).toBeOnTheScreen();
});

async function setReminderEnabled(isEnabled) {
  fireEvent(await screen.findByLabelText('Daily reminder'), 'valueChange', isEnabled);
}

function listReminderIds(device) {
  return device.notifications.scheduled.map(({ id }) => id).filter(id => id.startsWith('healthReminder:'));
}

test("cancels today's reminder after the check-in and keeps tomorrow's", async () => {
  const server = createFakeServer({ time: '2027-03-01T06:00+08:00' });
  const device = launchApp(await createSignedInDevice(server, server.createUser()), 'health-history');
  await setReminderEnabled(true);
  await waitFor(() => expect(listReminderIds(device)[0]).toBe('healthReminder:2027-03-01'));

  await pressControl('Check in now');
  await submitTemperature('36.5');

  await waitFor(() => expect(listReminderIds(device)[0]).toBe('healthReminder:2027-03-02'));
});

test('cancels every reminder when the switch is turned off', async () => {
  const { device } = await openForm();
  await pressControl('My check-ins');
  await setReminderEnabled(true);
  await waitFor(() => expect(listReminderIds(device)).toHaveLength(13));

  await setReminderEnabled(false);

  await waitFor(() => expect(listReminderIds(device)).toEqual([]));
});

test('says that the reminder cannot appear while health notifications are muted', async () => {
  const server = createFakeServer();
  const device = await createSignedInDevice(server, server.createUser());
  await device.keyValueStorage.setItem('preferences', JSON.stringify({ mutedCategories: ['health'] }));
  launchApp(device, 'health-history');

  await setReminderEnabled(true);

  expect(await screen.findByText(/You muted health notifications/)).toBeOnTheScreen();
});
