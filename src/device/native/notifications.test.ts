import notifee, { AlarmType, AndroidImportance, AndroidVisibility } from '@notifee/react-native';
import { resetNativeMocksBeforeEach } from '../../../test/nativeModules';
import { createNotifications } from './notifications';
import { notificationPermission } from './permissions';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('./permissions', () => ({ notificationPermission: { getStatus: jest.fn(async () => 'granted') } }));
resetNativeMocksBeforeEach();

const notification = { id: 'n1', channelId: 'bookings', title: 'Lab approved', data: { bookingId: 'b1' } };

test('a notification is private on the lock screen and opens the app', async () => {
  await createNotifications().display(notification);
  expect(notifee.displayNotification.mock.calls[0][0].android).toMatchObject({
    channelId: 'bookings',
    visibility: AndroidVisibility.PRIVATE,
    pressAction: { id: 'default' },
  });
});

test('nothing is displayed without permission', async () => {
  notificationPermission.getStatus.mockResolvedValueOnce('denied');
  expect(await createNotifications().display(notification)).toEqual({ status: 'denied' });
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('a reminder uses an inexact alarm', async () => {
  await createNotifications().schedule(notification, new Date(4_000_000_000_000));
  expect(notifee.createTriggerNotification.mock.calls[0][1]).toMatchObject({
    timestamp: 4_000_000_000_000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('a reminder that the library refuses fails', async () => {
  notifee.createTriggerNotification.mockRejectedValueOnce(new Error('date must be in the future'));
  expect(await createNotifications().schedule(notification, new Date(0))).toMatchObject({ status: 'failed' });
});

test('an urgent channel has high importance', async () => {
  await createNotifications().setChannels([{ id: 'safety', name: '安全警报', isUrgent: true }]);
  expect(notifee.createChannels).toHaveBeenCalledWith([
    expect.objectContaining({ id: 'safety', name: '安全警报', importance: AndroidImportance.HIGH }),
  ]);
});

test('cancelling by prefix leaves other reminders', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValueOnce(['booking:1', 'health', 'booking:2']);
  await createNotifications().cancelScheduledByPrefix('booking:');
  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith(['booking:1', 'booking:2']);
});

test('cancelling everything clears the badge', async () => {
  await createNotifications().cancelAll();
  expect(notifee.setBadgeCount).toHaveBeenCalledWith(0);
});

test('a failure to set the badge does not reject', async () => {
  notifee.setBadgeCount.mockRejectedValueOnce(new Error('Not authorised'));
  await expect(createNotifications().setBadgeCount(3)).resolves.toBeUndefined();
});
