import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { createSignedInDevice, launchApp, pressControl, renderApp } from '../../../test/renderApp';

const TEST = { kind: 'test', category: 'account' };

function createFixture() {
  const server = createFakeServer();
  return { server, student: server.createUser() };
}

test('the unread count works with permission denied', async () => {
  const { server, student } = createFixture();
  const device = await createSignedInDevice(server, student);
  device.notifications.permission.status = 'denied';
  launchApp(device, 'inbox');
  await screen.findByText('No notifications yet');
  await server.notifyUser(student.id, TEST);

  expect(await screen.findByRole('tab', { name: 'Unread 1' })).toBeOnTheScreen();
});

test('opening a notification marks it as read', async () => {
  const { server, student } = createFixture();
  await server.notifyUser(student.id, TEST);
  await renderApp(server, student, 'inbox');
  await pressControl(/Unread · Test notification/);

  await waitFor(() => expect(server.getInbox(student.id)[0].readAt).not.toBeNull());
});

test('marking all as read empties the unread tab', async () => {
  const { server, student } = createFixture();
  await server.notifyUser(student.id, TEST);
  await renderApp(server, student, 'inbox');
  await pressControl('Unread 1', 'tab');
  await pressControl('Mark all as read');

  expect(await screen.findByText('You are all caught up')).toBeOnTheScreen();
});

test('a category that is switched off is not displayed', async () => {
  const { server, student } = createFixture();
  const device = await renderApp(server, student, 'notification-preferences');
  fireEvent(await screen.findByRole('switch', { name: 'Account' }), 'valueChange', false);
  await server.notifyUser(student.id, TEST);
  await device.backgroundFetch.task();

  expect(device.notifications.displayed).toEqual([]);
});

test('safety has no switch', async () => {
  const { server, student } = createFixture();
  await renderApp(server, student, 'notification-preferences');
  await screen.findByText('Always on');

  expect(screen.queryByRole('switch', { name: 'Safety' })).toBeNull();
});

test("a test notification is sent to the user's own phone", async () => {
  const { server, student } = createFixture();
  const device = await renderApp(server, student, 'notification-preferences');
  await pressControl('Send a test notification');

  await waitFor(() => expect(device.notifications.displayed).toMatchObject([{ title: 'Test notification' }]));
});

test('a denied permission offers Settings', async () => {
  const { server, student } = createFixture();
  const device = await createSignedInDevice(server, student);
  device.notifications.permission.status = 'denied';
  launchApp(device, 'notification-preferences');
  await pressControl('Open Settings');

  expect(device.links.openSettings).toHaveBeenCalled();
});
