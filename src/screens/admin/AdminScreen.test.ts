import { screen, within } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { pressControl, renderApp } from '../../../test/renderApp';

test.each([
  'People',
  'Classes',
  'Import roster',
  'Password requests',
  'Rooms',
  'Zones',
  'Dorms',
  'Terminals',
  'Audit log',
])('opens %s', async title => {
  const server = createFakeServer();
  await renderApp(server, server.createUser('admin'), 'admin');
  await pressControl(title);

  expect(screen.queryByRole('heading', { name: 'Manage' })).toBeNull();
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('counts the open password requests', async () => {
  const server = createFakeServer();
  server.requestPasswordReset(server.createUser());
  await renderApp(server, server.createUser('admin'), 'admin');

  const row = await screen.findByRole('button', { name: 'Password requests' });
  expect(await within(row).findByText('1')).toBeOnTheScreen();
});
