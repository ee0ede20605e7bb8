import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

function createFixture() {
  const server = createFakeServer();
  const student = server.createUser('student', { name: 'Lin Yue' });
  const renderRollCall = role =>
    renderApp(server, server.createUser(role), `roll-call-detail?rollCallId=${server.startRollCall().id}`);
  return { server, student, renderRollCall };
}

const waitForNoPrompt = () =>
  waitFor(() => expect(screen.queryByText('Are you safe?')).not.toBeOnTheScreen());

test('the prompt appears over the open screen and is reported as received', async () => {
  const { server, student } = createFixture();
  await renderApp(server, student, 'inbox');
  await screen.findByText('No notifications yet');
  const rollCall = server.startRollCall({ message: 'Meet on the field.' });

  await screen.findByText('Meet on the field.');
  await waitFor(() => expect(rollCall.entries[0].receivedAt).not.toBeNull());
});

test('"I’m safe" closes the prompt', async () => {
  const { server, student } = createFixture();
  const rollCall = server.startRollCall();
  await renderApp(server, student);
  await pressControl('I’m safe');

  await waitForNoPrompt();
  expect(rollCall.entries).toMatchObject([{ status: 'safe' }]);
});

test('"I need help" opens the help request', async () => {
  const { server, student } = createFixture();
  server.startRollCall();
  await renderApp(server, student);
  await pressControl('I need help');

  expect(await screen.findByText('Sent, not seen yet')).toBeOnTheScreen();
});

test('the prompt offers a call when offline', async () => {
  const { server, student } = createFixture();
  server.startRollCall();
  const device = await renderApp(server, student);
  await screen.findByText('Are you safe?');
  device.connectivity.setConnected(false);

  expect(await screen.findByRole('button', { name: 'Call 021 5550 0110' })).toBeOnTheScreen();
});

test('the prompt closes when the roll call ends', async () => {
  const { server, student } = createFixture();
  server.startRollCall();
  await renderApp(server, student);
  await screen.findByText('Are you safe?');
  server.endRollCall();

  await waitForNoPrompt();
});

test('a teacher marks a student safe with one tap', async () => {
  const { renderRollCall } = createFixture();
  await renderRollCall('teacher');
  await pressControl('Mark Lin Yue safe');

  expect(await screen.findByText('Safe: 1 marked by staff, 0 self-reported')).toBeOnTheScreen();
});

test('a mark from a sheet opened before the student asked for help is refused', async () => {
  const { server, student, renderRollCall } = createFixture();
  await renderRollCall('teacher');
  await pressControl(/Class 10A · not received/);
  server.answerRollCall(student, 'needsHelp');
  await screen.findByText('Needs help 1', { includeHiddenElements: true });
  await pressControl('Safe', 'radio');

  expect(await screen.findByText(/has just asked for help/)).toBeOnTheScreen();
});

test('ending warns about students who are unaccounted for', async () => {
  const { renderRollCall } = createFixture();
  await renderRollCall('admin');
  await pressControl('End roll call');

  expect(await screen.findByText('Still unaccounted: 1. Still needing help: 0.')).toBeOnTheScreen();
});

test('an administrator starts a drill with instructions', async () => {
  const { server } = createFixture();
  await renderApp(server, server.createUser('admin'), 'roll-call-form');
  await pressControl(/^Drill/, 'radio');
  await fillField('Instructions (optional)', 'Meet on the field.');
  await pressControl('Start drill');
  await pressControl('Start now');

  await screen.findByRole('button', { name: 'End roll call' });
  expect(server.rollCall).toMatchObject({ kind: 'drill', message: 'Meet on the field.' });
});
