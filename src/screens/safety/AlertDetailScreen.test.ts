import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

const TIME = '2027-03-01T00:30:00.000Z';
const FEVER = { kind: 'fever', date: '2027-03-01', temperatureCelsius: 37.8, symptoms: ['cough'] };

async function renderAlert(details, overrides = {}) {
  const server = createFakeServer();
  const alert = server.createAlert(details, {
    subjectUser: server.createUser('student', { name: 'Lin Yue' }),
    ...overrides,
  });
  await renderApp(
    server,
    server.createUser('teacher', { name: 'Zhang Hui' }),
    `alert-detail?alertId=${alert.id}`,
  );
}

test.each([
  [FEVER, '37.8 °C · Cough'],
  [
    { ...FEVER, latestEdit: { temperatureCelsius: 36.5, symptoms: [], flagged: false, editedAt: TIME } },
    'Edited to normal · Today 08:30',
  ],
  [{ kind: 'helpRequest', note: null, source: 'rollCall' }, 'Answered “I need help” in a roll call'],
  [{ kind: 'frozenCardUse', attemptCount: 2, lastAttemptAt: TIME }, '2 attempts were refused'],
  [{ kind: 'restrictedZone', detectedAt: TIME }, 'Detected · Today 08:30'],
  [{ kind: 'terminalsOffline', terminals: [{ id: 'T1', name: 'P3 door', offlineSince: TIME }] }, 'P3 door'],
  [
    {
      kind: 'dormAbsence',
      buildingName: 'Maple Hall',
      date: '2027-02-28',
      students: [{ id: 'S1', name: 'Hana Park', roomName: '305', hasPendingLeave: true }],
      outages: [],
    },
    'Leave pending',
  ],
])('shows the details of alert %#', async (details, expectedText) => {
  await renderAlert(details);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('acknowledging shows who did it', async () => {
  await renderAlert(FEVER);
  await pressControl('Acknowledge');

  expect(await screen.findByText('Acknowledged by Zhang Hui')).toBeOnTheScreen();
});

test('resolving without a note is blocked', async () => {
  await renderAlert(FEVER);
  await pressControl('Resolve');
  await pressControl('Mark as resolved');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

test('resolving adds the note to the history', async () => {
  await renderAlert(FEVER);
  await pressControl('Resolve');
  await fillField('What was done?', 'Sent to the clinic');
  await pressControl('Mark as resolved');

  expect(await screen.findByText('“Sent to the clinic”')).toBeOnTheScreen();
});

test('a stored position is not offered to staff who may not locate the student', async () => {
  await renderAlert(FEVER, { hasPosition: true, canLocate: false });
  await screen.findByText('Lin Yue reported a fever');

  expect(screen.queryByText('Reveal location')).toBeNull();
});

test('the list shows a new alert without a refresh', async () => {
  const server = createFakeServer();
  const teacher = server.createUser('teacher');
  await renderApp(server, teacher, 'alerts');
  await screen.findByText('All clear');
  server.createAlert(FEVER, { subjectUser: server.createUser('student', { name: 'Lin Yue' }) });
  server.publishChange(teacher.id, 'alerts');

  expect(await screen.findByText('Lin Yue reported a fever')).toBeOnTheScreen();
});

test('discards a resolution note when a notification opens another alert', async () => {
  const server = createFakeServer();
  const fever = server.createAlert(FEVER);
  const helpRequest = server.createAlert({ kind: 'helpRequest', note: 'Behind the gym', source: 'button' });
  const device = await renderApp(server, server.createUser('teacher'), `alert-detail?alertId=${fever.id}`);
  await pressControl('Resolve');
  await fillField('What was done?', 'Sent to the clinic');

  await server.notifyUser(server.users[0].id, {
    kind: 'alertOpened',
    category: 'safety',
    subjectId: helpRequest.id,
  });
  await waitFor(() => expect(device.notifications.displayed).toHaveLength(1));
  device.notifications.press(device.notifications.displayed[0].data);
  await screen.findByText('“Behind the gym”');
  await pressControl('Resolve');

  expect(await screen.findByDisplayValue('')).toBeOnTheScreen();
});
