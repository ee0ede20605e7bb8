import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

async function openZones(zoneNames = []) {
  const server = createFakeServer();
  zoneNames.forEach(name => server.createZone({ name }));
  await renderApp(server, server.createUser('admin'), 'admin-zones');
}

async function fillNewZone(name) {
  await pressControl('Add zone');
  await fillField('Name', name);
  await fillField('Building', 'Sports Centre');
}

async function setEndTime(time) {
  await pressControl('Set hours', 'tab');
  fireEvent(await screen.findByLabelText('Until'), 'change', new Date(`2024-01-15T${time}Z`));
}

test('adds a zone that is restricted overnight', async () => {
  await openZones();
  await fillNewZone('Swimming pool');
  await setEndTime('06:30');

  await pressControl('Save');

  expect(await screen.findByText('22:00 – 06:30 · No terminals')).toBeOnTheScreen();
});

test('refuses a restriction that ends when it starts', async () => {
  await openZones();
  await fillNewZone('Swimming pool');
  await setEndTime('22:00');

  await pressControl('Save');

  expect(await screen.findByText('Choose two different times.')).toBeOnTheScreen();
});

test('keeps the input when the name is in use', async () => {
  await openZones(['Library']);
  await fillNewZone('Library');

  await pressControl('Save');

  expect(await screen.findByText('That name is already in use.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Building')).toHaveDisplayValue('Sports Centre');
});

test('deletes a zone after a confirmation', async () => {
  await openZones(['Library']);
  await pressControl(/Library/);
  await pressControl('Delete zone');

  await pressControl('Delete');

  expect(await screen.findByText('No zones yet')).toBeOnTheScreen();
});
