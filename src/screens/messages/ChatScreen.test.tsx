import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { simulateBackground } from '../../../test/appState';
import { createFakeServer } from '../../../test/fake-server';
import { Refusal } from '../../../test/fake-server/core';
import { createSignedInDevice, fillField, launchApp, pressControl, renderApp } from '../../../test/renderApp';

function createFixture() {
  const server = createFakeServer();
  const student = server.createUser();
  const teacher = server.createUser('teacher', { name: 'Zhang Hui' });
  const chatLink = `chat?userId=${teacher.id}`;
  return { server, student, teacher, chatLink, openChat: () => renderApp(server, student, chatLink) };
}

async function sendText(text) {
  await fillField('Message', text);
  await pressControl('Send');
}

/** The first request fails without storing the message. Returns the idempotency key of every request. */
function failFirstSend({ server, teacher }) {
  const idempotencyKeys = [];
  server.route('POST', '/messages', ({ user, body }) => {
    if (idempotencyKeys.push(body.idempotencyKey) === 1) throw new Refusal(503, 'SERVICE_UNAVAILABLE');
    return server.sendMessage(user, teacher, body.text, body.idempotencyKey);
  });
  return idempotencyKeys;
}

test('starts a chat from the picker', async () => {
  const { server, student } = createFixture();
  await renderApp(server, student, 'messages');

  await pressControl('New chat');
  await pressControl(/Zhang Hui/);
  await sendText('Good morning');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('lists a chat with its last message and unread count', async () => {
  const { server, student, teacher } = createFixture();
  server.sendMessage(teacher, student, 'Hello');
  server.sendMessage(teacher, student, 'Are you there?');

  await renderApp(server, student, 'messages?section=chats');

  expect(await screen.findByText('Are you there?')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 unread')).toBeOnTheScreen();
});

test('shows an incoming message and marks it as read', async () => {
  const { server, student, teacher, openChat } = createFixture();
  await openChat();
  await screen.findByText('No messages yet');

  act(() => void server.sendMessage(teacher, student, 'How are you feeling?'));

  expect(await screen.findByText('How are you feeling?')).toBeOnTheScreen();
  await waitFor(() => expect(server.messages[0].readAt).not.toBeNull());
});

test('leaves a message unread while the app is locked', async () => {
  const { server, student, teacher, chatLink } = createFixture();
  const device = await createSignedInDevice(server, student);
  await device.keyValueStorage.setItem('preferences', JSON.stringify({ isBiometricUnlockEnabled: true }));
  AppState.addEventListener.mockClear();
  launchApp(device, chatLink);
  await screen.findByText('No messages yet');
  device.biometrics.prompt.mockResolvedValue({ status: 'cancelled' });
  simulateBackground(60 * 60_000);

  act(() => void server.sendMessage(teacher, student, 'Are you there?'));

  await screen.findByText('Are you there?', { includeHiddenElements: true });
  expect(server.messages[0].readAt).toBeNull();
});

test('shows when the other user has read a message', async () => {
  const { server, student, teacher, openChat } = createFixture();
  server.sendMessage(student, teacher, 'Hello');
  await openChat();
  await screen.findByText('Sent');

  act(() => server.markMessagesRead(teacher, student.id));

  expect(await screen.findByText('Read 09:00')).toBeOnTheScreen();
});

test('loads earlier messages', async () => {
  const { server, student, teacher, openChat } = createFixture();
  for (let number = 1; number <= 6; number += 1) server.sendMessage(student, teacher, `Question ${number}`);
  await openChat();

  await pressControl('Show earlier messages');

  expect(await screen.findByText('Question 1')).toBeOnTheScreen();
});

test('retries a failed message with the same client id after a restart', async () => {
  const fixture = createFixture();
  const idempotencyKeys = failFirstSend(fixture);
  const device = await fixture.openChat();
  await sendText('Hello');
  await screen.findByText('Not sent');
  screen.unmount();
  launchApp(device, fixture.chatLink);

  await pressControl('Try again');

  await screen.findByText('Sent');
  expect(idempotencyKeys).toEqual([idempotencyKeys[0], idempotencyKeys[0]]);
});

test('shows a message once when it was stored but the response failed', async () => {
  const { server, student, teacher, openChat } = createFixture();
  server.route('POST', '/messages', ({ body }) => {
    server.sendMessage(student, teacher, body.text, body.idempotencyKey);
    throw new Refusal(503, 'SERVICE_UNAVAILABLE');
  });
  await openChat();
  await sendText('Hello');
  await screen.findByText('Not sent');

  act(() => server.publishChange(student.id, 'messages'));

  await screen.findByText('Sent');
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('deletes a failed message', async () => {
  const fixture = createFixture();
  failFirstSend(fixture);
  await fixture.openChat();
  await sendText('Hello');

  await pressControl('Delete');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test("offers a failed message's actions when its bubble is pressed", async () => {
  const fixture = createFixture();
  failFirstSend(fixture);
  await fixture.openChat();
  await sendText('Hello');
  await screen.findByText('Not sent');

  fireEvent.press(screen.getByText('Hello'));
  await pressControl('Delete message');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('blocks sending offline and keeps the text', async () => {
  const device = await createFixture().openChat();
  await screen.findByText('No messages yet');
  act(() => device.connectivity.setConnected(false));

  await sendText('Hello');

  expect(await screen.findByText('You need a connection to send a message.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

test('is read-only when the two users no longer share a class', async () => {
  const { server, student, teacher, openChat } = createFixture();
  server.sendMessage(teacher, student, 'Good luck next year');
  teacher.classNames = [];

  await openChat();

  expect(await screen.findByText('Good luck next year')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
