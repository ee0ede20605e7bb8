import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fake-server';
import { renderApp } from '../renderApp';

test('after 23:30, a resident with approved leave is on leave and not absent', async () => {
  const server = createFakeServer();
  const student = server.createUser('student', { name: 'Lin Yue' });
  server.createDorm([student, server.createUser('student', { name: 'Chen Wei' })]);
  server.createOaRequest(student, { status: 'approved' });
  server.setTime('2027-03-01T23:31+08:00');

  await renderApp(server, server.createUser('dormManager'), 'dorm-roster');

  expect(await screen.findByRole('button', { name: /Lin Yue/ })).toHaveTextContent(/On leave/);
  expect(screen.getByRole('button', { name: /Chen Wei/ })).toHaveTextContent(/Absent/);
});
