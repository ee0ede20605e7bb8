import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { createFakeServer } from '../../../test/fake-server';
import { renderApp } from '../../../test/renderApp';

const getShownCode = () => screen.UNSAFE_getByType(QRCode).props.value;

async function openPayCode() {
  const server = createFakeServer();
  const student = server.createUser();
  server.topUpCard(student, 10_000);
  const device = await renderApp(server, student, 'pay-code');
  await screen.findByRole('img', { name: 'Your pay code' });
  return { server, student, device, card: server.getCard(student) };
}

test('turns into the receipt when the code is used', async () => {
  const { server, student } = await openPayCode();

  server.chargePayCode(student, 850);

  expect(await screen.findByText('Paid ¥8.50')).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'Your pay code' })).toBeNull();
});

test('renews the code before it expires', async () => {
  const { server, card } = await openPayCode();

  server.setTime('2027-03-01T09:00:46+08:00');

  await waitFor(() => expect(getShownCode()).toBe(card.payCodes[1]?.code));
});

test('shows the receipt, not a new code, for a payment made while offline', async () => {
  const { server, student, device, card } = await openPayCode();
  device.connectivity.setConnected(false);
  server.chargePayCode(student, 850);
  server.setTime('2027-03-01T09:05+08:00');
  await screen.findByText(/This code works until it expires/);

  device.connectivity.setConnected(true);

  expect(await screen.findByText('Paid ¥8.50')).toBeOnTheScreen();
  expect(card.payCodes).toHaveLength(1);
});

test('withdraws the code when the card is frozen from another device', async () => {
  const { server, student, card } = await openPayCode();

  card.status = 'frozen';
  server.publishChange(student.id, 'card');

  expect(await screen.findByText('Your card is frozen')).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'Your pay code' })).toBeNull();
});
