import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fake-server';
import { fillField, pressControl, renderApp } from '../renderApp';

test('an edit to 37.8 °C flags the check-in and sends the teacher a push', async () => {
  const server = createFakeServer();
  const [student, teacher] = [server.createUser(), server.createUser('teacher')];
  server.submitHealthCheckIn(student, { tempC: 36.5 });
  await renderApp(server, student, 'health-check-in');
  await screen.findByDisplayValue('36.5');

  await fillField('Temperature', '37.8');
  await pressControl('Update check-in');

  expect(await screen.findByText(/Your class teacher has been told/)).toBeOnTheScreen();
  expect(server.healthRecords).toMatchObject([{ checkIn: { tempC: 37.8, flagged: true } }]);
  expect(server.push.sends).toMatchObject([{ userId: teacher.id, payload: { kind: 'alertOpened' } }]);
});
