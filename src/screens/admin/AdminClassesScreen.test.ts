import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

function createFixture() {
  const server = createFakeServer();
  const admin = server.createUser('admin', { classNames: [] });
  const { id } = server.createClass({ name: 'Class 10A' });
  const openScreen = link => renderApp(server, admin, link);
  const openClass = () => openScreen(`admin-class-detail?classId=${id}`);
  const openClassForm = () => openScreen(`admin-class-form?classId=${id}`);
  return { server, openScreen, openClass, openClassForm };
}

async function issueClassCodes({ shareStatus }) {
  const { server, openClass } = createFixture();
  server.createUser('student', { status: 'notActivated' });
  server.route('POST', '/admin/classes/:id/activation-codes', () => 'spreadsheet');
  const device = await openClass();
  device.fileViewer.share.mockResolvedValue({ status: shareStatus });
  await pressControl('Issue activation codes');
  await pressControl('Issue and download');
  return device;
}

test('a new class opens with its grade', async () => {
  await createFixture().openScreen('admin-classes');
  await pressControl('Add class');
  await fillField('Name', 'Class 11B');
  await fillField('Grade', '11');
  await pressControl('Save');

  expect(await screen.findByText('Grade 11 · 0 students')).toBeOnTheScreen();
});

test('a grade that is not a whole number is refused', async () => {
  await createFixture().openClassForm();
  await fillField('Grade', '1.5');
  await pressControl('Save');

  expect(await screen.findByText('Enter a whole number, such as 10.')).toBeOnTheScreen();
});

test('a picked teacher joins the class', async () => {
  const { server, openClass } = createFixture();
  const teacher = server.createUser('teacher', { name: 'Zhang Hui', classNames: [] });
  await openClass();
  await pressControl('Teachers', 'tab');
  await pressControl('Add teacher');
  await pressControl(/Zhang Hui/);

  await screen.findByText('Zhang Hui added');
  expect(teacher.classNames).toEqual(['Class 10A']);
});

test('a removed student leaves the list', async () => {
  const { server, openClass } = createFixture();
  server.createUser('student', { name: 'Lin Yue' });
  await openClass();
  await pressControl('Remove Lin Yue');
  await pressControl('Remove from class');

  expect(await screen.findByText('No students yet')).toBeOnTheScreen();
});

test('a class with students cannot be deleted', async () => {
  const { server, openClassForm } = createFixture();
  server.createUser('student');
  await openClassForm();

  expect(await screen.findByRole('button', { name: 'Delete class' })).toBeDisabled();
});

test('deleting a class returns to the list', async () => {
  await createFixture().openClassForm();
  await pressControl('Delete class');
  await pressControl('Delete');

  expect(await screen.findByText('No classes yet')).toBeOnTheScreen();
});

test("a class's activation codes open in the share sheet", async () => {
  const { fileViewer } = await issueClassCodes({ shareStatus: 'shared' });

  await waitFor(() =>
    expect(fileViewer.share).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Activation codes Class 10A.xlsx' }),
    ),
  );
});

test('the codes can be shared again, without a reissue, after the share sheet is cancelled', async () => {
  const { fileViewer, fileTransfer } = await issueClassCodes({ shareStatus: 'cancelled' });
  await pressControl('Save spreadsheet');

  expect([fileViewer.share.mock.calls.length, fileTransfer.download.mock.calls.length]).toEqual([2, 1]);
});
