import { setTimeout as sleep } from 'node:timers/promises';
import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { Refusal } from '../../../test/fake-server/core';
import { createSignedInDevice, fillField, launchApp, pressControl } from '../../../test/renderApp';
import { HOLD_DURATION_MS } from '../../components/safety/HoldButton';

async function createFixture() {
  const server = createFakeServer();
  const student = server.createUser();
  const device = await createSignedInDevice(server, student);
  return { server, student, device, launch: () => launchApp(device, 'help-request') };
}

const findHoldButton = () => screen.findByRole('button', { name: 'Hold for help' });

async function sendWithoutHolding() {
  await pressControl('Send without holding');
  await pressControl('Send for help');
}

test('holding the button sends the request with its note', async () => {
  const { server, launch } = await createFixture();
  launch();
  await fillField('Where are you? (optional)', 'Behind the gym');
  fireEvent(await findHoldButton(), 'pressIn');

  await screen.findByText('Sent, not seen yet');
  expect(server.alerts).toMatchObject([{ details: { note: 'Behind the gym' } }]);
});

test('releasing the button early sends nothing', async () => {
  const { server, launch } = await createFixture();
  launch();
  const button = await findHoldButton();
  fireEvent(button, 'pressIn');
  fireEvent(button, 'pressOut');
  await sleep(HOLD_DURATION_MS + 200);

  expect(server.alerts).toEqual([]);
});

test("a screen reader's activation asks for confirmation instead of a hold", async () => {
  const { launch } = await createFixture();
  launch();
  fireEvent(await findHoldButton(), 'accessibilityAction');

  expect(await screen.findByText('Ask for help now?')).toBeOnTheScreen();
});

test('the position is attached after sending', async () => {
  const { launch } = await createFixture();
  launch();
  await sendWithoutHolding();

  expect(await screen.findByText('Location attached')).toBeOnTheScreen();
});

test('a denied location does not block the request', async () => {
  const { device, launch } = await createFixture();
  device.geolocation.permission.status = 'denied';
  launch();
  await sendWithoutHolding();

  await screen.findByText('Location is off');
  expect(screen.getByText('Sent, not seen yet')).toBeOnTheScreen();
});

test('an acknowledgement appears live', async () => {
  const { server, student, launch } = await createFixture();
  const { id } = server.createHelpRequest(student);
  launch();
  await screen.findByText('Location attached');
  server.acknowledgeAlert({ name: 'Zhang Hui' }, id);

  expect(await screen.findByText('Zhang Hui has seen it')).toBeOnTheScreen();
});

test('the call leads after 60 seconds without an acknowledgement', async () => {
  const { server, student, launch } = await createFixture();
  server.createHelpRequest(student);
  server.setTime('2027-03-01T09:01:01+08:00');
  launch();

  expect(await screen.findByText('Nobody has answered yet')).toBeOnTheScreen();
});

test('the call leads when offline, and dials the emergency number', async () => {
  const { device, launch } = await createFixture();
  device.connectivity.setConnected(false);
  launch();
  await screen.findByText('You are offline');
  await pressControl('Call 021 5550 0110');

  expect(device.links.callPhone).toHaveBeenCalledWith('021 5550 0110');
});

test('a failed request is not shown as sent', async () => {
  const { server, launch } = await createFixture();
  server.route('POST', '/help-requests', () => {
    throw new Refusal(500, 'INTERNAL_ERROR');
  });
  launch();
  await sendWithoutHolding();

  await screen.findByText('Your request may not have arrived');
  expect(screen.queryByText('Sent, not seen yet')).toBeNull();
});

test('a false alarm is withdrawn after confirmation', async () => {
  const { server, student, launch } = await createFixture();
  server.createHelpRequest(student);
  launch();
  await pressControl('It was a false alarm');
  await pressControl('Withdraw request');

  await findHoldButton();
  expect(server.alerts).toMatchObject([{ resolution: { type: 'withdrawn' } }]);
});
