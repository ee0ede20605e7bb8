import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { FAKE_PASSWORD } from '../../../test/fake-server/core';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

function createFixture({ balanceCents = 10_000, status = 'active' } = {}) {
  const server = createFakeServer();
  const student = server.createUser();
  server.appendTransaction(student, {
    kind: 'topUp',
    amountCents: balanceCents,
    at: '2027-01-05T02:00:00.000Z',
  });
  server.getCard(student).status = status;
  return { server, student, openCard: () => renderApp(server, student, 'card') };
}

test('shows the empty state for a month without transactions', async () => {
  await createFixture().openCard();
  expect(await screen.findByText('No transactions this month')).toBeOnTheScreen();
});

test('shows a spend without a refresh', async () => {
  const { server, student, openCard } = createFixture();
  await openCard();
  await screen.findByText('No transactions this month');

  server.chargeCard(student, 1450);

  expect(await screen.findByText('¥85.50')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /North Canteen/ })).toHaveTextContent(/−¥14\.50/);
});

test("selects a month with its bar and groups that month's transactions by day", async () => {
  const { server, student, openCard } = createFixture();
  server.chargeCard(student, 850, { at: '2027-02-09T16:30:00.000Z' });
  await openCard();

  await pressControl('February 2027, ¥8.50', 'radio');

  expect(await screen.findByRole('heading', { name: 'Wed 10 Feb' })).toBeOnTheScreen();
});

test("shows a transaction's details without the administrator's actions", async () => {
  const { server, student, openCard } = createFixture();
  server.chargeCard(student, 1450);
  await openCard();

  await pressControl(/North Canteen/);

  expect(await screen.findByText('Today 09:00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Refund' })).toBeNull();
});

test('warns of a low balance', async () => {
  await createFixture({ balanceCents: 500 }).openCard();
  expect(await screen.findByText(/Your balance is low/)).toBeOnTheScreen();
});

test('says that the card is not frozen when "Report lost" is pressed offline', async () => {
  const device = await createFixture().openCard();
  await screen.findByText('No transactions this month');
  device.connectivity.setConnected(false);
  await screen.findByText(/You are offline/);

  await pressControl('Report lost');

  expect(await screen.findByText(/Your card is not frozen yet/)).toBeOnTheScreen();
});

test('unfreezes with the password', async () => {
  await createFixture({ status: 'frozen' }).openCard();
  await pressControl('Unfreeze');
  await fillField('Password', FAKE_PASSWORD);

  await pressControl('Unfreeze');

  expect(await screen.findByRole('button', { name: 'Report lost' })).toBeOnTheScreen();
});

test('keeps the sheet open with the refusal after a wrong password', async () => {
  const { server, student, openCard } = createFixture({ status: 'frozen' });
  await openCard();
  await pressControl('Unfreeze');
  await fillField('Password', 'wrong password');

  await pressControl('Unfreeze');

  expect(await screen.findByText('That password is not right.')).toBeOnTheScreen();
  expect(server.getCard(student).status).toBe('frozen');
});
