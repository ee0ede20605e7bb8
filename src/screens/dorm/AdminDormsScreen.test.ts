import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

async function openBuilding() {
  const server = createFakeServer();
  server.createUser('student', { name: 'Chen Wei' });
  const building = server.createDorm([server.createUser('student', { name: 'Lin Yue' })]);
  await renderApp(server, server.createUser('admin'), `dorm-building?buildingId=${building.id}`);
  await screen.findByText('Room 101');
  return server;
}

test('adds a building with a manager and night check-in from tonight', async () => {
  const server = createFakeServer();
  server.createUser('dormManager', { name: 'Maria Costa' });
  await renderApp(server, server.createUser('admin'), 'admin-dorms');
  await pressControl('Add building');
  await fillField('Building name', 'Oak Hall');
  await pressControl('Add manager');
  await pressControl(/Maria Costa/);
  fireEvent(screen.getByLabelText('Night check-in'), 'valueChange', true);
  await pressControl('Save');

  await screen.findByText('No rooms yet');
  expect(server.dorm.building).toMatchObject({
    name: 'Oak Hall',
    checkInStartDate: '2027-03-01',
    managers: [{ name: 'Maria Costa' }],
  });
});

test('adds a range of rooms', async () => {
  await openBuilding();
  await pressControl('Add rooms');
  await fillField('First room number', '201');
  await fillField('Number of rooms', '2');
  await pressControl('Add 201 to 202');
  expect(await screen.findByText('Room 202')).toBeOnTheScreen();
});

test('refuses a number of beds outside the limit', async () => {
  await openBuilding();
  await pressControl('Edit');
  await fillField('Beds', '21');
  await pressControl('Save');
  expect(await screen.findByText('Enter a number from 1 to 20.')).toBeOnTheScreen();
});

test('assigns a free bed', async () => {
  await openBuilding();
  await pressControl(/Free bed/);
  await pressControl(/Chen Wei/);
  await pressControl('Assign bed');
  expect(await screen.findByText('Bed 4 · Class 10A')).toBeOnTheScreen();
});

test('vacates a bed after a confirmation', async () => {
  await openBuilding();
  await pressControl(/Lin Yue/);
  await pressControl('Remove from bed');
  await waitFor(() => expect(screen.getAllByText('Free bed')).toHaveLength(4));
});

test('explains why a building with residents is kept', async () => {
  await openBuilding();
  await pressControl(/Maple Hall/);
  await pressControl('Delete building');
  await screen.findByText('Delete this building?');
  await pressControl('Delete building');
  expect(await screen.findByText(/A building with residents/)).toBeOnTheScreen();
});
