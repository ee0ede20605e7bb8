import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

function createFixture() {
  const server = createFakeServer({ time: '2027-03-01T09:10+08:00' });
  const student = server.createUser('student', { name: 'Lin Yue' });
  const teacher = server.createUser('teacher', { name: 'Zhang Hui' });
  return { server, student, teacher };
}

async function pickTime(label, time) {
  fireEvent(await screen.findByLabelText(label), 'change', new Date(time));
}

async function sendWithReason(reason) {
  await fillField('Reason', reason);
  await pressControl('Send request');
}

test('names the approver before sending', async () => {
  const { server, student } = createFixture();
  await renderApp(server, student, 'new-oa-request');
  expect(await screen.findByText('Zhang Hui')).toBeOnTheScreen();
});

test('sends leave and opens its trail', async () => {
  const { server, student } = createFixture();
  await renderApp(server, student, 'new-oa-request');
  await pickTime('Until', '2027-03-03T08:00+08:00');
  await sendWithReason('Piano competition');

  await screen.findByText('Waiting for a class teacher');
  expect(server.oaRequests).toMatchObject([
    { type: 'leave', reason: 'Piano competition', endsAt: '2027-03-03T00:00:00.000Z' },
  ]);
});

test('refuses a blank reason', async () => {
  const { server, student } = createFixture();
  await renderApp(server, student, 'new-oa-request');
  await sendWithReason('  ');
  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

test('refuses an end before the start beside the field', async () => {
  const { server, student } = createFixture();
  await renderApp(server, student, 'new-oa-request');
  await pickTime('Until', '2027-03-01T08:00+08:00');
  expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});

test('moves the end along with a start that passes it', async () => {
  const { server, student } = createFixture();
  await renderApp(server, student, 'new-oa-request');
  await pickTime('From', '2027-03-05T17:00+08:00');
  expect(await screen.findByText('Sat 6 Mar 17:00')).toBeOnTheScreen();
});

test('shows an overlap beside the field and keeps the input', async () => {
  const { server, student } = createFixture();
  server.createOaRequest(student);
  await renderApp(server, student, 'new-oa-request');
  await sendWithReason('Dentist');
  await screen.findByText('Choose a time outside the other leave.');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Dentist');
});

test('says before sending that nobody can approve', async () => {
  const server = createFakeServer();
  await renderApp(server, server.createUser('admin'), 'new-oa-request');
  await screen.findByText(/Nobody can approve this request/);
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});

test('uploads a photo with the request', async () => {
  const { server, student } = createFixture();
  server.route('POST', '/files', () => ({ id: 'photo' }));
  await renderApp(server, student, 'new-oa-request');
  await pressControl('Library');
  await screen.findByText('Photo attached');
  await sendWithReason('Broken lamp');
  expect(await screen.findByLabelText(/Photo\.jpg/)).toBeOnTheScreen();
});

test('links to Settings when the camera is denied', async () => {
  const { server, student } = createFixture();
  const device = await renderApp(server, student, 'new-oa-request');
  device.pickers.pickImage.mockResolvedValue({ status: 'denied' });
  await pressControl('Camera');
  await pressControl(/Allow camera access/);
  expect(device.links.openSettings).toHaveBeenCalled();
});

test('lets a teacher file leave for a student', async () => {
  const { server, teacher } = createFixture();
  await renderApp(server, teacher, 'new-oa-request');
  await pressControl('A student', 'radio');
  await pressControl(/Lin Yue/);
  await sendWithReason('Her mother phoned');
  expect(await screen.findByText('Filed by Zhang Hui')).toBeOnTheScreen();
});
