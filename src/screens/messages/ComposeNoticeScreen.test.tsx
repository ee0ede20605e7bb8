import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { Refusal } from '../../../test/fake-server/core';
import { buildLocalFile } from '../../../test/fakes/files';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

async function openForm() {
  const server = createFakeServer();
  server.createUser();
  server.createUser();
  const device = await renderApp(server, server.createUser('teacher'), 'compose-notice');
  await screen.findByLabelText('Title');
  return { server, device };
}

async function fillForm() {
  await pressControl('Class 10A', 'checkbox');
  await fillField('Title', 'Museum trip');
  await fillField('Message', 'The bus leaves at 08:15.');
}

test('sends a notice only after the recipient count is confirmed', async () => {
  const { server } = await openForm();
  await fillForm();

  await pressControl('Review and send');
  await screen.findByText('Send to 2 people?');
  expect(server.notices).toEqual([]);
  await pressControl('Send notice');

  expect(await screen.findByText('Read by 0 of 2')).toBeOnTheScreen();
});

test('asks for a class, a title and a message', async () => {
  await openForm();

  await pressControl('Review and send');

  expect(await screen.findByText('Choose at least one class.')).toBeOnTheScreen();
  expect(screen.getAllByText('Fill this in.')).toHaveLength(2);
});

test('explains an audience without members', async () => {
  const { server } = await openForm();
  server.route('POST', '/notices/recipient-count', () => ({ recipientCount: 0 }));
  await fillForm();

  await pressControl('Review and send');

  expect(await screen.findByText(/Nobody is in that audience yet/)).toBeOnTheScreen();
});

test('clears the message about an empty audience when another is chosen', async () => {
  const { server } = await openForm();
  server.route('POST', '/notices/recipient-count', () => ({ recipientCount: 0 }));
  await fillForm();
  await pressControl('Review and send');
  await screen.findByText(/Nobody is in that audience yet/);

  await pressControl('Whole school', 'tab');

  await waitFor(() => expect(screen.queryByText(/Nobody is in that audience yet/)).toBeNull());
});

test('attaches an uploaded file', async () => {
  const { server } = await openForm();
  await fillForm();
  await pressControl('Add file');
  await screen.findByText('2 KB');

  await pressControl('Review and send');
  await pressControl('Send notice');

  await screen.findByText('Notice sent');
  expect(server.notices[0].content.attachments).toMatchObject([{ name: 'a.pdf' }]);
});

test('shows the progress of an upload and does not send before it ends', async () => {
  const { device } = await openForm();
  device.fileTransfer.upload.mockReturnValue(new Promise(() => {}));
  await fillForm();
  await pressControl('Add file');
  const progressBar = await screen.findByLabelText('Uploading a.pdf');

  act(() => device.fileTransfer.upload.mock.calls[0][0].onProgress(0.4));
  await pressControl('Review and send');

  expect(progressBar).toHaveAccessibilityValue({ now: 40 });
  expect(await screen.findByText(/Wait for the attachments to upload/)).toBeOnTheScreen();
});

test('aborts the upload of a removed file', async () => {
  const { device } = await openForm();
  device.fileTransfer.upload.mockReturnValue(new Promise(() => {}));
  await pressControl('Add file');

  await pressControl('Remove a.pdf');

  expect(device.fileTransfer.upload.mock.calls[0][0].signal.aborted).toBe(true);
});

test('retries a failed upload', async () => {
  const { device } = await openForm();
  device.fileTransfer.upload.mockResolvedValueOnce({
    status: 'failed',
    error: new Error('Connection reset'),
  });
  await pressControl('Add file');

  await pressControl('Upload a.pdf again');

  expect(await screen.findByText('2 KB')).toBeOnTheScreen();
});

test('names the accepted types when the server refuses a file', async () => {
  const { server } = await openForm();
  server.route('POST', '/files', () => {
    throw new Refusal(415, 'FILE_TYPE_UNSUPPORTED');
  });

  await pressControl('Add file');

  expect(await screen.findByText(/Use a picture, a PDF/)).toBeOnTheScreen();
});

test('refuses a file over the size limit without uploading it', async () => {
  const { device } = await openForm();
  device.pickers.pickImage.mockResolvedValue({
    status: 'picked',
    file: buildLocalFile({ size: 10 * 1024 * 1024 + 1 }),
  });

  await pressControl('Add photo');

  expect(await screen.findByText('photo.jpg is larger than 10 MB.')).toBeOnTheScreen();
  expect(device.fileTransfer.upload).not.toHaveBeenCalled();
});

test('asks before discarding typed text', async () => {
  await openForm();
  await fillField('Title', 'Museum trip');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
