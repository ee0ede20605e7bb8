import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

async function openSchool(server = createFakeServer()) {
  await renderApp(server, server.createUser('admin'), 'admin-school');
}

async function reviewClosure() {
  await pressControl('Add closure');
  await fillField('Name', 'Sports day');
  fireEvent(screen.getByLabelText('First day'), 'change', new Date('2027-03-05T00:30+08:00'));
  await pressControl('Review affected bookings');
}

async function submitEmergencyPhone(phone) {
  await pressControl(/^Emergency phone/);
  await fillField('Emergency phone', phone);
  await pressControl('Save');
}

test('a saved emergency phone number is shown', async () => {
  await openSchool();
  await submitEmergencyPhone('021 5550 0999');

  expect(await screen.findByText('021 5550 0999')).toBeOnTheScreen();
});

test('an emergency phone number without digits is refused', async () => {
  await openSchool();
  await submitEmergencyPhone('office');

  expect(await screen.findByText(/^Enter a phone number/)).toBeOnTheScreen();
});

test('the affected bookings are shown before anything is closed', async () => {
  const server = createFakeServer();
  const booking = {
    id: 'booking',
    room: { name: 'P1' },
    holder: server.createUser('student', { name: 'Lin Yue' }),
    startsAt: '2027-03-05T10:00:00.000Z',
    endsAt: '2027-03-05T11:00:00.000Z',
  };
  server.route('GET', '/admin/closures/affected-bookings', () => ({ totalCount: 1, items: [booking] }));
  await openSchool(server);
  await reviewClosure();

  expect(await screen.findByText('Lin Yue')).toBeOnTheScreen();
  expect(server.closures).toEqual([]);
});

test("a closure has the picked date in the school's timezone", async () => {
  await openSchool();
  await reviewClosure();
  await pressControl('Close these dates');

  await screen.findByText('Sports day');
  expect(screen.getByText('Fri 5 Mar')).toBeOnTheScreen();
});

test('a removed closure leaves the list', async () => {
  const server = createFakeServer();
  server.closures.push({ id: 'closure', name: 'Sports day', startDate: '2027-03-05', endDate: '2027-03-05' });
  await openSchool(server);
  await pressControl('Remove Sports day');
  await pressControl('Reopen dates');

  expect(await screen.findByText('No closures planned')).toBeOnTheScreen();
});
