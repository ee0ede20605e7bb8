import NativeBackgroundFetch from 'react-native-background-fetch';
import { resetNativeMocksBeforeEach } from '../../../test/nativeModules';
import { backgroundFetch, registerHeadlessTask } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  status: jest.fn(async () => 2),
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
resetNativeMocksBeforeEach();

const { configure, finish, status } = NativeBackgroundFetch;

test('Background App Refresh turned off is denied', async () => {
  status.mockResolvedValueOnce(NativeBackgroundFetch.STATUS_DENIED);
  expect(await backgroundFetch.start(jest.fn())).toEqual({ status: 'denied' });
});

test('a configuration error fails', async () => {
  configure.mockRejectedValueOnce(new Error('configure'));
  expect(await backgroundFetch.start(jest.fn())).toMatchObject({ status: 'failed' });
});

test('a task that rejects is still reported as finished', async () => {
  await backgroundFetch.start(() => Promise.reject(new Error('Network request failed')));
  const [, onEvent] = configure.mock.calls[0];
  await onEvent('task-1');
  expect(finish).toHaveBeenCalledWith('task-1');
});

test('a task that the system times out is reported as finished', async () => {
  await backgroundFetch.start(jest.fn());
  const [, , onTimeout] = configure.mock.calls[0];
  onTimeout('task-1');
  expect(finish).toHaveBeenCalledWith('task-1');
});

test.each([
  [false, 1],
  [true, 0],
])('a headless event with timeout %p runs the task %i times and finishes', async (timeout, runCount) => {
  const task = jest.fn(async () => {});
  registerHeadlessTask(task);
  await NativeBackgroundFetch.registerHeadlessTask.mock.calls[0][0]({ taskId: 'task-1', timeout });
  expect(task).toHaveBeenCalledTimes(runCount);
  expect(finish).toHaveBeenCalledWith('task-1');
});
