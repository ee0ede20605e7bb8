import notifee, { EventType } from '@notifee/react-native';
import { resetNativeMocksBeforeEach, simulateAndroid } from '../../../test/nativeModules';
import { createNotificationPresses } from './notificationPresses';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
resetNativeMocksBeforeEach();

const notification = { id: 'n1', data: { bookingId: 'b1' } };
const flushPromises = () => new Promise(resolve => setImmediate(resolve));

function emitEvent(register, type = EventType.PRESS) {
  register.mock.calls[0][0]({ type, detail: { notification } });
}

test('a press delivers the data', () => {
  const listener = jest.fn();
  createNotificationPresses().subscribe(listener);
  emitEvent(notifee.onForegroundEvent);
  expect(listener).toHaveBeenCalledWith({ bookingId: 'b1' });
});

test('a dismissal delivers nothing', () => {
  const listener = jest.fn();
  createNotificationPresses().subscribe(listener);
  emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);
  expect(listener).not.toHaveBeenCalled();
});

test('a press before any listener reaches only the first one', () => {
  const presses = createNotificationPresses();
  const [first, second] = [jest.fn(), jest.fn()];
  emitEvent(notifee.onBackgroundEvent);
  presses.subscribe(first);
  presses.subscribe(second);
  expect([first.mock.calls.length, second.mock.calls.length]).toEqual([1, 0]);
});

test('the press that launched the app on Android is delivered', async () => {
  simulateAndroid();
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  const listener = jest.fn();
  createNotificationPresses().subscribe(listener);
  await flushPromises();
  expect(listener).toHaveBeenCalledWith({ bookingId: 'b1' });
});

test('a launch press that Android reports twice is delivered once', async () => {
  simulateAndroid();
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  const presses = createNotificationPresses();
  const listener = jest.fn();
  emitEvent(notifee.onBackgroundEvent);
  presses.subscribe(listener);
  await flushPromises();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a notification posted again under the same id can be pressed again', () => {
  const presses = createNotificationPresses();
  const listener = jest.fn();
  presses.subscribe(listener);
  emitEvent(notifee.onForegroundEvent);
  presses.resetDeduplication('n1');
  emitEvent(notifee.onForegroundEvent);
  expect(listener).toHaveBeenCalledTimes(2);
});
