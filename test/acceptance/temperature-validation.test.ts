import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../fake-server';
import { fillField, pressControl, renderApp } from '../renderApp';

test('43.0 °C shows a validation error, stays as typed and is not sent', async () => {
  const server = createFakeServer();
  await renderApp(server, server.createUser(), 'health-check-in');

  await fillField('Temperature', '43.0');
  await pressControl('Submit check-in');

  expect(await screen.findByText('Enter a temperature from 35.0 to 42.0 °C.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('43.0');
  expect(server.requests).not.toContain('POST /health');
});
