import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fake-server';
import { fillField, pressControl, renderApp } from '../renderApp';

async function checkInFromHome(server) {
  await renderApp(server, server.createUser());
  await pressControl(/Tap to check in/);
  await fillField('Temperature', '36.5');
  await pressControl('Submit check-in');
  await pressControl('Done');
}

test('Home shows "Done" after a check-in', async () => {
  await checkInFromHome(createFakeServer());

  expect(await screen.findByRole('button', { name: '36.5 °C at 09:00' })).toHaveTextContent(/Done/);
});

test('the class dashboard counts the student', async () => {
  const server = createFakeServer();
  server.createUser();
  await checkInFromHome(server);
  screen.unmount();

  await renderApp(server, server.createUser('teacher'), 'class-health');

  expect(await screen.findByText('1 of 2 today')).toBeOnTheScreen();
});
