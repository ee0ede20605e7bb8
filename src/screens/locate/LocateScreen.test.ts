import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { pressControl, renderApp } from '../../../test/renderApp';

function createFixture() {
  const server = createFakeServer();
  const student = server.createUser('student', { name: 'Chen Wei' });
  const teacher = server.createUser('teacher', { name: 'Zhang Hui' });
  const openResult = () => renderApp(server, teacher, `locate-result?userId=${student.id}&reason=emergency`);
  return { server, student, teacher, openResult };
}

test('sends no lookup without a reason', async () => {
  const { server, student, teacher } = createFixture();
  await renderApp(server, teacher, `locate-result?userId=${student.id}`);

  await pressControl('Show last location');

  expect(await screen.findByText('Choose a reason first.')).toBeOnTheScreen();
  expect(server.locateLookups).toEqual([]);
});

test('shows the age, time and terminal of the last detection', async () => {
  const { server, student, openResult } = createFixture();
  server.recordDetection(student, 14.5);
  await openResult();

  expect(await screen.findByText('Last seen 14 min ago')).toBeOnTheScreen();
  expect(screen.getByText('08:45 · East entrance reader')).toBeOnTheScreen();
});

test('has a state for a student who was never detected', async () => {
  await createFixture().openResult();
  expect(await screen.findByText('Never detected')).toBeOnTheScreen();
});

test('says when the student is on approved leave', async () => {
  const { server, openResult } = createFixture();
  server.lookupOverrides = { leaveEndsAt: '2027-03-02T10:00:00.000Z' };
  await openResult();
  expect(await screen.findByText('On approved leave. Ends: Tomorrow 18:00')).toBeOnTheScreen();
});

test('does not repeat a lookup after a reconnection or a live update', async () => {
  const { server, teacher, openResult } = createFixture();
  const countHomeRequests = () => server.requests.filter(request => request === 'GET /home').length;
  await openResult();
  await screen.findByText('Never detected');
  const initialCount = countHomeRequests();

  server.publishChange(teacher.id, 'locate');
  server.emitTo(teacher.id, 'connect');
  await waitFor(() => expect(countHomeRequests()).toBeGreaterThan(initialCount));

  expect(server.locateLookups).toHaveLength(1);
});

test("opens an alert's coordinates in the maps app", async () => {
  const { server, student, teacher } = createFixture();
  const coordinates = { latitude: 31.23, longitude: 121.47 };
  const alertLocation = { source: 'user', zoneName: null, coordinates, at: server.now.toISOString() };
  server.alertLocations.set('alert-1', { userId: student.id, alertLocation });
  const device = await renderApp(server, teacher, 'locate-result?alertId=alert-1');

  await pressControl('Open in Maps');

  expect(device.links.openMap).toHaveBeenCalledWith(coordinates, 'Position at the time of the alert');
});

test('shows a student their own recent zones', async () => {
  const { server, student } = createFixture();
  server.recordDetection(student, 90, 'Main Gate');
  server.recordDetection(student, 10, 'Sports Field');
  await renderApp(server, student, 'locate');
  expect(await screen.findByText('Main Gate')).toBeOnTheScreen();
});

test('shows a student who viewed their location and why', async () => {
  const { server, student, teacher } = createFixture();
  server.createLookup(teacher, { userId: student.id, reason: 'missingFromClass' });
  await renderApp(server, student, 'locate');

  await pressControl(/Who viewed my location/);

  expect(await screen.findByText('Zhang Hui')).toBeOnTheScreen();
  expect(screen.getByText('Teacher · Missing from class')).toBeOnTheScreen();
});
