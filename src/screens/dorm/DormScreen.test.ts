import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { createSignedInDevice, launchApp, pressControl, renderApp } from '../../../test/renderApp';

function createFixture(time = '21:00') {
  const server = createFakeServer({ time: `2027-03-01T${time}+08:00` });
  const student = server.createUser('student', { name: 'Lin Yue' });
  server.createDorm([student, server.createUser('student', { name: 'Chen Wei' })]);
  return { server, student };
}

test('shows the bed and roommates', async () => {
  const { server, student } = createFixture();
  await renderApp(server, student, 'dorm');
  await screen.findByText('Room 101 · Bed 1');
  expect(screen.getByText('Chen Wei')).toBeOnTheScreen();
});

test('shows an empty state without a bed', async () => {
  const { server } = createFixture();
  await renderApp(server, server.createUser(), 'dorm');
  expect(await screen.findByText('No bed assigned')).toBeOnTheScreen();
});

test('opens the scanner during check-in hours', async () => {
  const { server, student } = createFixture();
  await renderApp(server, student, 'dorm');
  await pressControl('Scan to check in');
  expect(await screen.findByTestId('code-scanner')).toBeOnTheScreen();
});

test('names the hours and offers no scan before 20:00', async () => {
  const { server, student } = createFixture('19:00');
  await renderApp(server, student, 'dorm');
  await screen.findByText('Scan the terminal in your building between 20:00 and 23:30.');
  expect(screen.queryByRole('button', { name: 'Scan to check in' })).not.toBeOnTheScreen();
});

test('reports an offline terminal before any scan', async () => {
  const { server, student } = createFixture();
  server.dorm.isTerminalAvailable = false;
  await renderApp(server, student, 'dorm');
  await screen.findByText('Terminal unavailable, ask staff');
  expect(screen.queryByRole('button', { name: 'Scan to check in' })).not.toBeOnTheScreen();
});

test('lists earlier nights', async () => {
  const { server, student } = createFixture();
  const check = {
    date: '2027-02-28',
    status: 'checkedIn',
    at: '2027-02-28T15:48:00Z',
    isLate: true,
    markedByName: 'Maria Costa',
  };
  server.route('GET', '/dorm/checks', () => ({ items: [check], nextCursor: null }));
  await renderApp(server, student, 'dorm-nights');
  expect(await screen.findByText('23:48 · marked by Maria Costa')).toBeOnTheScreen();
});

test('cancels the reminder once the student is checked in', async () => {
  const { server, student } = createFixture();
  const { notifications } = await renderApp(server, student, 'dorm');
  await waitFor(() => expect(notifications.scheduled).toMatchObject([{ title: 'Night check-in' }]));

  server.dorm.checks.set(student.id, { status: 'checkedIn', at: server.now.toISOString() });
  act(() => server.publishChange(student.id, 'dorm'));

  await waitFor(() => expect(notifications.scheduled).toEqual([]));
});

test('schedules no reminder while dorm notifications are muted', async () => {
  const { server, student } = createFixture();
  const device = await createSignedInDevice(server, student);
  await device.keyValueStorage.setItem('preferences', JSON.stringify({ mutedCategories: ['dorm'] }));
  launchApp(device, 'dorm');
  await screen.findByText('Maple Hall');
  expect(device.notifications.scheduled).toEqual([]);
});

test("schedules a manager's reminder for closing time", async () => {
  const { server } = createFixture('22:30');
  const { notifications } = await renderApp(server, server.createUser('dormManager'), 'dorm');
  await waitFor(() => expect(notifications.scheduled).toHaveLength(1));
  expect((notifications.scheduled[0].at - Date.now()) / 60_000).toBeCloseTo(60, 0);
});

test('offers the scan when 20:00 passes with the screen open', async () => {
  const { server, student } = createFixture('19:59:59');
  await renderApp(server, student, 'dorm');
  await screen.findByText('Not checked in yet');
  server.setTime('2027-03-01T20:00:01+08:00');
  expect(await screen.findByRole('button', { name: 'Scan to check in' })).toBeOnTheScreen();
});
