import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { FAKE_ACTIVATION_CODE } from '../../../test/fake-server/auth';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

function createFixture(studentOverrides = {}) {
  const server = createFakeServer();
  server.createClass({ name: 'Class 10A' });
  const admin = server.createUser('admin', { name: 'Gao Lan', classNames: [] });
  const student = server.createUser('student', {
    name: 'Lin Yue',
    phoneMasked: '138 **** 0142',
    ...studentOverrides,
  });
  const openScreen = link => renderApp(server, admin, link);
  const openStudent = () => openScreen(`admin-user-detail?userId=${student.id}`);
  const openStudentForm = () => openScreen(`admin-user-form?userId=${student.id}`);
  return { server, admin, student, openScreen, openStudent, openStudentForm };
}

async function waitForOnlyUser(expectedName, hiddenName) {
  await waitFor(() => {
    expect(screen.getByText(expectedName)).toBeOnTheScreen();
    expect(screen.queryByText(hiddenName)).toBeNull();
  });
}

test('the search narrows the list', async () => {
  await createFixture().openScreen('admin-users');
  await fillField('Search by name or ID', 'yue');

  await waitForOnlyUser('Lin Yue', 'Gao Lan');
});

test('the status filter narrows the list', async () => {
  await createFixture({ status: 'locked' }).openScreen('admin-users');
  await pressControl('Any status');
  await pressControl('Locked', 'radio');

  await waitForOnlyUser('Lin Yue', 'Gao Lan');
});

test('a new user opens with their class, ready for an activation code', async () => {
  await createFixture().openScreen('admin-user-form');
  await fillField('Full name', 'Omar Khan');
  await fillField('Student or staff ID', '001234');
  await pressControl('Choose classes');
  await pressControl('Class 10A', 'checkbox');
  await pressControl('Done');
  await pressControl('Save');

  expect(await screen.findByText('001234 · Class 10A')).toBeOnTheScreen();
  expect(screen.getByText('They need one to set their password')).toBeOnTheScreen();
});

test('an account number in use is reported in the form', async () => {
  const { student, openScreen } = createFixture();
  await openScreen('admin-user-form');
  await fillField('Full name', 'Omar Khan');
  await fillField('Student or staff ID', student.accountNo);
  await pressControl('Save');

  expect(await screen.findByText('Someone else already has this ID.')).toBeOnTheScreen();
});

test('a blank phone field keeps the stored number', async () => {
  const { student, openStudentForm } = createFixture();
  await openStudentForm();
  await fillField('Full name', 'Lin Yu');
  await pressControl('Save');

  await screen.findByText('Saved');
  expect(student).toMatchObject({ name: 'Lin Yu', phoneMasked: '138 **** 0142' });
});

test('the phone number can be removed', async () => {
  const { student, openStudentForm } = createFixture();
  await openStudentForm();
  await pressControl('Remove phone number', 'checkbox');
  await pressControl('Save');

  await screen.findByText('Saved');
  expect(student.phoneMasked).toBeNull();
});

test('a new role does not keep the previous classes', async () => {
  const { student, openStudentForm } = createFixture();
  await openStudentForm();
  await pressControl('Teacher', 'radio');
  await pressControl('Save');

  await screen.findByText('Saved');
  expect(student).toMatchObject({ role: 'teacher', classNames: [] });
});

test('leaving a changed form asks first', async () => {
  await createFixture().openStudentForm();
  await pressControl('Teacher', 'radio');
  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a disabled account offers to be enabled', async () => {
  await createFixture().openStudent();
  await pressControl('Disable account');
  await screen.findByText('Disable Lin Yue?');
  await pressControl('Disable account');

  expect(await screen.findByRole('button', { name: 'Enable account' })).toBeOnTheScreen();
});

test('the last administrator cannot be disabled', async () => {
  const { admin, openScreen } = createFixture();
  await openScreen(`admin-user-detail?userId=${admin.id}`);

  expect(await screen.findByRole('button', { name: 'Disable account' })).toBeDisabled();
});

test('a locked account can be unlocked', async () => {
  const { student, openStudent } = createFixture({
    status: 'locked',
    lockedUntil: '2027-03-01T01:15:00.000Z',
  });
  await openStudent();
  await pressControl(/Locked until 09:15/);
  await screen.findByText('Unlock Lin Yue?');
  await pressControl('Unlock account');

  await waitFor(() => expect(student.status).toBe('active'));
});

test('a waived no-show leaves the list', async () => {
  const { server, openStudent } = createFixture();
  server.countedNoShows.push({ bookingId: 'booking', roomName: 'P1', startsAt: '2027-02-26T10:00:00.000Z' });
  await openStudent();
  await pressControl('Waive');
  await pressControl('Waive no-show');

  expect(await screen.findByText('None in the last 30 days')).toBeOnTheScreen();
});

test('the code that answers a password request stays visible after the request closes', async () => {
  const { server, student, openScreen } = createFixture();
  server.requestPasswordReset(student);
  await openScreen('password-resets');
  await pressControl(/Lin Yue/);
  await pressControl('Issue code');

  await screen.findByText('No requests', { includeHiddenElements: true });
  expect(screen.getByText(FAKE_ACTIVATION_CODE)).toBeOnTheScreen();
});

test('a password request can be dismissed', async () => {
  const { server, student, openScreen } = createFixture();
  server.requestPasswordReset(student);
  await openScreen('password-resets');
  await pressControl(/Lin Yue/);
  await pressControl('Dismiss request');

  expect(await screen.findByText('No requests')).toBeOnTheScreen();
});
