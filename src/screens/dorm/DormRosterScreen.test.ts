import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

function createFixture(time = '22:00') {
  const server = createFakeServer({ time: `2027-03-01T${time}+08:00` });
  const students = ['Lin Yue', 'Chen Wei'].map(name => server.createUser('student', { name }));
  server.createDorm(students);
  const openRoster = (role = 'dormManager') => renderApp(server, server.createUser(role), 'dorm-roster');
  return { server, student: students[0], openRoster };
}

test('mounts only the first rows of 1,000 residents', async () => {
  const { server, openRoster } = createFixture();
  server.createDorm(Array.from({ length: 1000 }, () => server.createUser()));
  await openRoster();
  await screen.findByLabelText('Not yet: 1000');
  expect(screen.getAllByText(/^Bed \d/).length).toBeLessThan(50);
});

test('shows the closing time and occupancy', async () => {
  await createFixture().openRoster();
  expect(await screen.findByText('Closes at 23:30 · 2 of 4 beds in use')).toBeOnTheScreen();
});

test('filters to the residents who need attention', async () => {
  const { server, student, openRoster } = createFixture();
  server.createOaRequest(student, { status: 'approved' });
  await openRoster();
  await pressControl('Needs attention 1', 'tab');
  await waitFor(() => expect(screen.queryByText('Lin Yue')).not.toBeOnTheScreen());
  expect(screen.getByText('Chen Wei')).toBeOnTheScreen();
});

test('searches by name', async () => {
  await createFixture().openRoster();
  await screen.findByText('Lin Yue');
  await pressControl('Search');
  await fillField('Name, ID or room', 'Chen');
  await waitFor(() => expect(screen.queryByText('Lin Yue')).not.toBeOnTheScreen());
  expect(screen.getByText('Chen Wei')).toBeOnTheScreen();
});

test('opens an earlier night', async () => {
  await createFixture().openRoster();
  await screen.findByText('Lin Yue');
  await pressControl('Tonight');
  await pressControl('Last night', 'radio');
  expect(await screen.findByText('Nobody on this roster')).toBeOnTheScreen();
});

test('marks an absence with a note', async () => {
  const { server, student, openRoster } = createFixture();
  await openRoster();
  await pressControl(/Lin Yue/);
  await fillField('Note (optional)', 'Bed empty');
  await pressControl('Mark absent');
  await screen.findByText('Bed 1 · marked by you');
  expect(server.dorm.checks.get(student.id)).toMatchObject({ status: 'absent', note: 'Bed empty' });
});

test('records a late return after closing', async () => {
  await createFixture('23:45').openRoster();
  await pressControl(/Lin Yue/);
  await pressControl('Record late return');
  expect(await screen.findByText('Late return')).toBeOnTheScreen();
});

test('marks a whole room present', async () => {
  await createFixture().openRoster();
  await pressControl('Mark room');
  await pressControl('Mark 2 present');
  expect(await screen.findByLabelText('Checked in: 2')).toBeOnTheScreen();
});

test('says when marking starts', async () => {
  await createFixture('09:00').openRoster();
  await pressControl(/Lin Yue/);
  expect(await screen.findByText('You can mark students from 17:00.')).toBeOnTheScreen();
});

test('offers a teacher no way to mark an absence', async () => {
  await createFixture().openRoster('teacher');
  await pressControl(/Lin Yue/);
  await screen.findByRole('button', { name: 'Mark present' });
  expect(screen.queryByRole('button', { name: 'Mark absent' })).not.toBeOnTheScreen();
});

test('shows a teacher who is on leave today', async () => {
  const { server, student, openRoster } = createFixture();
  server.createOaRequest(student, { status: 'approved' });
  await openRoster('teacher');
  await pressControl('On leave today');
  expect(await screen.findByText('Today 17:00 – Tomorrow 08:00')).toBeOnTheScreen();
});

test('shares the roster as a spreadsheet', async () => {
  const { fileViewer } = await createFixture().openRoster();
  await screen.findByText('Lin Yue');
  await pressControl(/Export/);
  await waitFor(() =>
    expect(fileViewer.share).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Night roster 2027-03-01.xlsx' }),
    ),
  );
});

test('tells a manager without a building whom to ask', async () => {
  const server = createFakeServer();
  await renderApp(server, server.createUser('dormManager'), 'dorm-roster');
  expect(await screen.findByText('Ask an administrator to assign you to a building.')).toBeOnTheScreen();
});
