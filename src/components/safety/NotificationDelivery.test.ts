import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeServer } from '../../../test/fake-server';
import { createSignedInDevice, launchApp } from '../../../test/renderApp';
import { runHeadlessCatchUp } from '../../services/push/delivery';

const NOTICE = { kind: 'noticePublished', category: 'notices' };
const TEST = { kind: 'test', category: 'account' };

/** A teacher's phone that has registered and is not running the app. */
async function createFixture(preferences = {}) {
  const server = createFakeServer();
  const teacher = server.createUser('teacher');
  const device = await createSignedInDevice(server, teacher);
  await device.keyValueStorage.setItem('preferences', JSON.stringify(preferences));
  await runHeadlessCatchUp(device);
  const notify = fields => server.notifyUser(teacher.id, fields);
  const launch = async link => {
    launchApp(device, link);
    await waitFor(() => expect(device.backgroundFetch.task).not.toBeNull());
  };
  const waitForTitles = titles =>
    waitFor(() => expect(device.notifications.displayed.map(({ title }) => title)).toEqual(titles));
  return { server, teacher, device, notify, launch, waitForTitles };
}

test("a notification is displayed on its category's channel", async () => {
  const { device, notify, launch } = await createFixture();
  await launch();
  await notify({
    kind: 'alertOpened',
    category: 'safety',
    params: { context: 'helpRequest', name: 'Lin Yue' },
  });

  await waitFor(() =>
    expect(device.notifications.displayed).toMatchObject([
      { title: 'Lin Yue needs help', channelId: 'safety' },
    ]),
  );
});

test("a notification is in the user's language", async () => {
  const { notify, launch, waitForTitles } = await createFixture({ language: 'zh' });
  await launch();
  await notify(TEST);

  await waitForTitles(['测试提醒']);
});

test('a notification that arrives live and by catch-up is displayed once', async () => {
  const { device, notify, launch } = await createFixture();
  await launch();
  await notify(TEST);
  await Promise.all([device.backgroundFetch.task(), device.backgroundFetch.task()]);

  expect(device.notifications.display).toHaveBeenCalledTimes(1);
});

test('the headless task displays what arrived while the app was closed, and a launch does not repeat it', async () => {
  const { device, notify, launch, waitForTitles } = await createFixture();
  await notify(TEST);
  await runHeadlessCatchUp(device);
  await waitForTitles(['Test notification']);
  await launch();
  await device.backgroundFetch.task();

  expect(device.notifications.display).toHaveBeenCalledTimes(1);
});

test('reading the newest of a long backlog does not bring up older ones', async () => {
  const { server, teacher, device, notify } = await createFixture();
  for (let minute = 10; minute < 35; minute++)
    await notify({ ...TEST, createdAt: `2027-03-01T01:${minute}:00.000Z` });
  await runHeadlessCatchUp(device);
  server.markNotificationRead(server.getInbox(teacher.id).at(-1).id);
  await runHeadlessCatchUp(device);

  expect(device.notifications.display).toHaveBeenCalledTimes(20);
});

test('a notification that the phone failed to display is displayed by the next catch-up', async () => {
  const { device, notify, waitForTitles } = await createFixture();
  device.notifications.display.mockResolvedValueOnce({
    status: 'failed',
    error: new Error('display failed'),
  });
  await notify(TEST);
  await runHeadlessCatchUp(device);
  await runHeadlessCatchUp(device);

  await waitForTitles(['Test notification']);
});

test('resuming the app catches up', async () => {
  const { server, teacher, device, launch, waitForTitles } = await createFixture();
  jest.mocked(AppState.addEventListener).mockClear();
  await launch();
  await device.backgroundFetch.task();
  const payload = { ...TEST, id: 'missed', params: {}, createdAt: server.now.toISOString() };
  server.push.sends.push({ userId: teacher.id, payload });
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));

  await waitForTitles(['Test notification']);
});

test.each([
  ['is not displayed', false, 0],
  ['is displayed when urgent', true, 1],
])('a notification of a muted category %s', async (_name, urgent, expectedCount) => {
  const { device, notify } = await createFixture({ mutedCategories: ['notices'] });
  await notify({ ...NOTICE, urgent });
  await runHeadlessCatchUp(device);

  expect(device.notifications.displayed).toHaveLength(expectedCount);
});

test('a message from the open chat is marked as read instead of displayed', async () => {
  const { server, teacher, device, notify, launch } = await createFixture();
  const student = server.createUser();
  await launch(`chat?userId=${student.id}`);
  await notify({ kind: 'messageReceived', category: 'messages', subjectId: student.id });

  await waitFor(() => expect(server.getInbox(teacher.id)[0].readAt).not.toBeNull());
  expect(device.notifications.displayed).toEqual([]);
});

test('the messages of one sender share one entry in the notification tray', async () => {
  const { device, notify } = await createFixture();
  for (const subjectId of ['sender-1', 'sender-1', 'sender-2'])
    await notify({ kind: 'messageReceived', category: 'messages', subjectId });
  await runHeadlessCatchUp(device);

  expect(device.notifications.displayed).toHaveLength(2);
});

test('the app badge follows the unread count', async () => {
  const { device, notify, launch } = await createFixture();
  await launch();
  await notify(TEST);
  await notify(TEST);

  await waitFor(() => expect(device.notifications.badgeCount).toBe(2));
});

test('a tap that launches the app opens the subject', async () => {
  const { server, device, notify, launch } = await createFixture();
  const alert = server.createAlert({ kind: 'helpRequest', note: 'Behind the gym', source: 'button' });
  await notify({ kind: 'alertOpened', category: 'safety', subjectId: alert.id });
  await runHeadlessCatchUp(device);
  device.notifications.press(device.notifications.displayed[0].data);
  await launch();

  expect(await screen.findByText('“Behind the gym”')).toBeOnTheScreen();
});

test("a tap on a local reminder opens the reminder's link", async () => {
  const { device, launch } = await createFixture();
  await launch();
  device.notifications.press({ link: 'roll-calls' });

  expect(await screen.findByText('No roll calls yet')).toBeOnTheScreen();
});

test('a roll-call prompt received in the background is reported as received', async () => {
  const server = createFakeServer();
  const student = server.createUser();
  const device = await createSignedInDevice(server, student);
  await runHeadlessCatchUp(device);
  const rollCall = server.startRollCall();
  await server.notifyUser(student.id, { kind: 'rollCallPrompt', category: 'safety', subjectId: rollCall.id });
  await runHeadlessCatchUp(device);

  expect(rollCall.entries[0].receivedAt).not.toBeNull();
});

test('notifications are displayed while the app is locked', async () => {
  const { device, notify, launch, waitForTitles } = await createFixture({ isBiometricUnlockEnabled: true });
  device.biometrics.prompt.mockResolvedValue({ status: 'cancelled' });
  await launch();
  await notify(TEST);

  await waitForTitles(['Test notification']);
});
