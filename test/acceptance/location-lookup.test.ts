import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer } from '../fake-server';
import { fillField, pressControl, renderApp } from '../renderApp';

async function searchAsTeacher(server, search) {
  await renderApp(server, server.createUser('teacher'), 'locate');
  await fillField('Search by name or student ID', search);
}

test("a teacher's search does not find a student of another class", async () => {
  const server = createFakeServer();
  server.createUser('student', { name: 'Omar Khan', classNames: ['Class 11B'] });

  await searchAsTeacher(server, 'Omar');

  expect(await screen.findByText('No student found')).toBeOnTheScreen();
});

test("a teacher sees their own student's last zone, and the lookup is logged", async () => {
  const server = createFakeServer();
  const student = server.createUser('student', { name: 'Chen Wei' });
  server.recordDetection(student, 14);
  await searchAsTeacher(server, 'chen');

  await pressControl(/Chen Wei/);
  fireEvent(await screen.findByLabelText('Why are you looking?'), 'valueChange', 'missingFromClass');
  await pressControl('Show last location');

  expect(await screen.findByText('Library, 2nd floor')).toBeOnTheScreen();
  expect(server.locateLookups).toMatchObject([{ userId: student.id, reason: 'missingFromClass' }]);
});
