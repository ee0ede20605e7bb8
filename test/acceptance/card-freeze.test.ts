import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fake-server';
import { pressControl, renderApp } from '../renderApp';

test('"Report lost" freezes the card, and a terminal then refuses a spend', async () => {
  const server = createFakeServer();
  const student = server.createUser();
  server.topUpCard(student, 5000);
  await renderApp(server, student, 'card');

  await pressControl('Report lost');

  expect(await screen.findByText('Frozen')).toBeOnTheScreen();
  expect(() => server.chargeCard(student, 500)).toThrow('CARD_FROZEN');
});
