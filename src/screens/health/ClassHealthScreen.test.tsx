import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { Refusal } from '../../../test/fake-server/core';
import { pressControl, renderApp } from '../../../test/renderApp';

async function openDashboard(role = 'teacher') {
  const server = createFakeServer();
  const pendingStudent = server.createUser('student', { name: 'Chen Wei' });
  server.submitHealthCheckIn(server.createUser(), { tempC: 37.8, symptoms: ['cough'] });
  const device = await renderApp(server, server.createUser(role), 'class-health');
  await screen.findByText('1 of 2 today');
  return { server, device, pendingStudent };
}

test('updates the completion when a student checks in', async () => {
  const { server, pendingStudent } = await openDashboard();

  act(() => void server.submitHealthCheckIn(pendingStudent, { tempC: 36.5 }));

  expect(await screen.findByLabelText('100% checked in')).toBeOnTheScreen();
});

test('reminds the missing students with one press', async () => {
  await openDashboard();

  await pressControl('Remind all 1');

  expect(await screen.findByText('Reminded 1 student')).toBeOnTheScreen();
});

test('shows an earlier date without the reminder action', async () => {
  await openDashboard();

  await pressControl('Previous day');

  expect(await screen.findByText('0 of 2 checked in')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Remind/ })).toBeNull();
});

test('opens a chat with a missing student', async () => {
  await openDashboard();

  await pressControl('Message Chen Wei');

  expect(await screen.findByText('Only you and Chen Wei can read this chat.')).toBeOnTheScreen();
});

test('takes an administrator from all classes to one', async () => {
  await openDashboard('admin');

  await pressControl(/Class 10A/);

  expect(await screen.findByText('Chen Wei')).toBeOnTheScreen();
});

test('shares the export of the selected class and date', async () => {
  const { device } = await openDashboard();

  await pressControl('Export');

  await waitFor(() => expect(device.fileViewer.share).toHaveBeenCalled());
  expect(device.fileTransfer.download.mock.calls[0][0]).toMatchObject({
    url: 'https://api.test/health/export?classId=class-10a&date=2027-03-01&language=en',
    fileName: 'Class 10A Health check-in 2027-03-01.xlsx',
  });
});

test('refreshes an expired token for the export', async () => {
  const { server, device } = await openDashboard();
  server.accessTokens.clear();

  await pressControl('Export');

  await waitFor(() => expect(device.fileViewer.share).toHaveBeenCalled());
});

test('reports a refused export', async () => {
  const { server } = await openDashboard();
  server.route('GET', '/health/export', () => {
    throw new Refusal(404, 'NOT_FOUND');
  });

  await pressControl('Export');

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});
