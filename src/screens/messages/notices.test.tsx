import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

function createFixture() {
  const server = createFakeServer();
  const student = server.createUser('student', { name: 'Lin Yue' });
  const teacher = server.createUser('teacher');
  const openNotice = (user, fields = {}) =>
    renderApp(server, user, `notice-detail?noticeId=${server.publishNotice(teacher, fields).id}`);
  return { server, student, teacher, openNotice };
}

test('shows a new notice as unread without a refresh', async () => {
  const { server, student, teacher } = createFixture();
  await renderApp(server, student, 'messages');
  await screen.findByText('No notices yet');

  act(() => void server.publishNotice(teacher));

  expect(await screen.findByLabelText('Unread')).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Notices 1' })).toBeOnTheScreen();
});

test('clears the unread mark after the notice is opened', async () => {
  const { server, student, teacher } = createFixture();
  server.publishNotice(teacher);
  await renderApp(server, student, 'messages');

  await pressControl(/Unread/);
  await screen.findByText(/To Class 10A/);
  await pressControl('Back');

  await screen.findByRole('tab', { name: 'Notices' });
  await waitFor(() => expect(screen.queryByLabelText('Unread')).toBeNull());
});

test('narrows the list by a search', async () => {
  const { server, student, teacher } = createFixture();
  server.publishNotice(teacher, { title: 'Science fair' });
  server.publishNotice(teacher, { title: 'Sports day' });
  await renderApp(server, student, 'messages');
  await screen.findByText('Sports day');

  await pressControl('Search notices');
  await fillField('Search notices', 'Science');

  await waitFor(() => expect(screen.queryByText('Sports day')).toBeNull());
  expect(await screen.findByText('Science fair')).toBeOnTheScreen();
});

test("opens a document in the phone's viewer under its own name", async () => {
  const { server, student, openNotice } = createFixture();
  const device = await openNotice(student, { fileIds: [server.createFile('考试安排.pdf').id] });

  await pressControl(/考试安排/);

  await waitFor(() =>
    expect(device.fileViewer.open).toHaveBeenCalledWith(expect.objectContaining({ name: '考试安排.pdf' })),
  );
});

test('says so when no app opens a document', async () => {
  const { server, student, openNotice } = createFixture();
  const device = await openNotice(student, { fileIds: [server.createFile('marks.xlsx').id] });
  device.fileViewer.open.mockResolvedValue({ status: 'unsupported' });

  await pressControl(/marks/);

  expect(await screen.findByText('No app on this phone opens this kind of file.')).toBeOnTheScreen();
});

test('opens an image in the app', async () => {
  const { server, student, openNotice } = createFixture();
  await openNotice(student, { fileIds: [server.createFile('plan.png', 'image/png').id] });

  await pressControl('View plan.png');

  expect(await screen.findByLabelText('plan.png')).toBeOnTheScreen();
});

test('shows the author who has not read it', async () => {
  const { teacher, openNotice } = createFixture();
  await openNotice(teacher);
  await screen.findByText('Read by 0 of 1');

  await pressControl('See who has not');

  expect(await screen.findByText('Lin Yue')).toBeOnTheScreen();
});

test('reminds the recipients who have not read it', async () => {
  const { teacher, openNotice } = createFixture();
  await openNotice(teacher);

  await pressControl('Remind 1');

  expect(await screen.findByText('Reminded 1 person')).toBeOnTheScreen();
});

test('withdraws a notice after a confirmation', async () => {
  const { teacher, openNotice } = createFixture();
  await openNotice(teacher);

  await pressControl('Withdraw notice');
  await screen.findByText('Withdraw this notice?');
  await pressControl('Withdraw notice');

  expect(await screen.findByText(/You withdrew this notice/)).toBeOnTheScreen();
});

test('hides an open notice when it is withdrawn', async () => {
  const { server, student, openNotice } = createFixture();
  await openNotice(student);
  await screen.findByText('Exams start on Monday.');

  server.notices[0].recipients = [];
  act(() => server.publishChange(student.id, 'notices'));

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
});
