import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

/** The holder has topped up ¥100.00 and spent ¥14.50. */
async function openHolderCard() {
  const server = createFakeServer();
  const student = server.createUser('student', { name: 'Lin Yue' });
  server.topUpCard(student, 10_000);
  server.chargeCard(student, 1450);
  const device = await renderApp(server, server.createUser('admin'), 'admin-cards');
  await pressControl(/Lin Yue/);
  return { server, device };
}

test('records a top-up', async () => {
  await openHolderCard();
  await pressControl('Top up');
  await fillField('Amount (¥)', '20,5');

  await pressControl('Add ¥20.50');

  expect(await screen.findByText('¥106.00')).toBeOnTheScreen();
});

test('refunds part of a spend', async () => {
  await openHolderCard();
  await pressControl(/North Canteen/);
  await pressControl('Refund');
  await fillField('Amount (¥)', '4.50');
  await fillField('Reason', 'Charged twice for a drink');

  await pressControl('Refund ¥4.50');

  expect(await screen.findByText('09:00 · ¥4.50 refunded')).toBeOnTheScreen();
});

test('does not send a refund of more than the spend', async () => {
  const { server } = await openHolderCard();
  await pressControl(/North Canteen/);
  await pressControl('Refund');
  await fillField('Amount (¥)', '15');
  await fillField('Reason', 'Wrong item');

  await pressControl('Refund ¥15.00');

  expect(await screen.findByText('Enter an amount from ¥0.01 to ¥14.50.')).toBeOnTheScreen();
  expect(server.requests.filter(request => request.endsWith('/refunds'))).toEqual([]);
});

test('reverses a top-up', async () => {
  await openHolderCard();
  await pressControl(/Top-up/);
  await pressControl('Reverse top-up');
  await fillField('Reason', 'Wrong person');

  await pressControl('Reverse ¥100.00');

  expect(await screen.findByText('Top-up reversed')).toBeOnTheScreen();
});

test('replaces the card number', async () => {
  await openHolderCard();
  await pressControl('Replace card');
  await fillField('New card number', 'C-7788');

  await pressControl('Save card number');

  expect(await screen.findByLabelText('Card ending in 7788')).toBeOnTheScreen();
});

test("does not store another user's card on the phone", async () => {
  const { device } = await openHolderCard();
  await screen.findByText('North Canteen');
  await pressControl('Back');
  await pressControl('Back');
  await pressControl(/One-card/);

  await waitFor(() => expect(device.keyValueStorage.items.get('queries')).toContain('monthlySpend'));

  expect(device.keyValueStorage.items.get('queries')).not.toMatch(/North Canteen|Lin Yue/);
});
