import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { launchApp, pressControl, renderApp } from '../../../test/renderApp';

function createFixture(role = 'student') {
  const server = createFakeServer();
  const setHome = update => server.homeSections.push((_, home) => update(home));
  const setBalance = balanceCents => setHome(home => Object.assign(home.card, { balanceCents }));
  setBalance(28650);
  return { server, setHome, setBalance, user: server.createUser(role) };
}

async function renderUntilCached(server, user) {
  const device = await renderApp(server, user);
  await waitFor(() => expect(device.keyValueStorage.items.get('queries')).toContain('28650'));
  return device;
}

test('Home, the Services grid and the badges share one request', async () => {
  const { server, user } = createFixture();
  await renderApp(server, user);
  await screen.findByText('¥286.50');

  await pressControl('Services', 'tab');

  await screen.findByText('Piano Rooms');
  expect(server.requests.filter(request => request === 'GET /home')).toHaveLength(1);
});

test('a cached Home renders before any response', async () => {
  const { server, user } = createFixture();
  const device = await renderUntilCached(server, user);
  screen.unmount();

  launchApp({
    ...device,
    fetch: request => new Promise((_, reject) => request.signal.addEventListener('abort', reject)),
  });

  expect(await screen.findByText('¥286.50')).toBeOnTheScreen();
});

test('reconnecting refreshes the screen', async () => {
  const { server, user, setBalance } = createFixture();
  const device = await renderUntilCached(server, user);
  act(() => device.connectivity.setConnected(false));
  await screen.findByText(/You are offline. Last updated/);
  setBalance(100);

  act(() => device.connectivity.setConnected(true));

  expect(await screen.findByText('¥1.00')).toBeOnTheScreen();
});

test('a socket event refreshes the screen', async () => {
  const { server, user, setBalance } = createFixture();
  await renderUntilCached(server, user);
  setBalance(100);

  server.publishChange(user.id, 'card');

  expect(await screen.findByText('¥1.00')).toBeOnTheScreen();
});

test('the Messages tab counts unread notices and chat messages', async () => {
  const { server, user, setHome } = createFixture();
  setHome(home => Object.assign(home, { unreadNoticeCount: 2, unreadMessageCount: 1 }));
  await renderApp(server, user);

  expect(await screen.findByRole('tab', { name: 'Messages, 3 new' })).toBeOnTheScreen();
});

test("an alert's student is not stored on the phone", async () => {
  const { server, user, setHome } = createFixture('teacher');
  const mostUrgent = {
    id: 'alert',
    details: { kind: 'helpRequest' },
    subjectUser: { name: 'Lin Yue', classNames: [] },
    openedAt: server.now,
  };
  setHome(home => Object.assign(home.staff.alerts, { openCount: 1, mostUrgent }));

  const device = await renderUntilCached(server, user);

  expect(device.keyValueStorage.items.get('queries')).not.toContain('Lin Yue');
});

test('a student has no Approvals tab', async () => {
  const { server, user } = createFixture();
  await renderApp(server, user);
  await screen.findByRole('tab', { name: 'Home' });

  expect(screen.queryByRole('tab', { name: 'Approvals' })).toBeNull();
});

test("a dorm manager's Services grid has no Locate tile", async () => {
  const { server, user } = createFixture('dormManager');
  await renderApp(server, user, 'services');
  await screen.findByText('Night roster');

  expect(screen.queryByText('Locate')).toBeNull();
});

test("a new school's administrator sees the set-up checklist", async () => {
  const { server, user } = createFixture('admin');
  await renderApp(server, user);

  expect(await screen.findByText('Import your roster')).toBeOnTheScreen();
});
