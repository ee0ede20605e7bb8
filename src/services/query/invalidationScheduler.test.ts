import { createInvalidationScheduler } from './invalidationScheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createFixture() {
  const invalidateQueries = jest.fn();
  return { invalidateQueries, scheduler: createInvalidationScheduler({ invalidateQueries }) };
}

test('events that arrive together cause one refetch', () => {
  const { invalidateQueries, scheduler } = createFixture();
  scheduler.schedule('notices', 0);
  scheduler.schedule('notifications', 0);
  jest.runAllTimers();
  expect(invalidateQueries).toHaveBeenCalledTimes(1);
});

test('a stream of events causes one refetch a second', async () => {
  const { invalidateQueries, scheduler } = createFixture();
  for (let elapsedMs = 0; elapsedMs < 3000; elapsedMs += 20) {
    scheduler.schedule('health', 0);
    await jest.advanceTimersByTimeAsync(20);
  }
  expect(invalidateQueries).toHaveBeenCalledTimes(3);
});

test('a personal event does not wait for a school-wide one', () => {
  const { invalidateQueries, scheduler } = createFixture();
  scheduler.schedule('notices', 1e9);
  scheduler.schedule('messages', 0);
  jest.advanceTimersByTime(50);
  expect(invalidateQueries).toHaveBeenCalledTimes(1);
});

test('an event during a slow refetch waits for it, and is not lost', async () => {
  const { invalidateQueries, scheduler } = createFixture();
  invalidateQueries.mockImplementation(() => new Promise(resolve => setTimeout(resolve, 5000)));
  scheduler.schedule('rollCalls', 0);
  await jest.advanceTimersByTimeAsync(100);
  scheduler.schedule('rollCalls', 0);

  await jest.advanceTimersByTimeAsync(4000);
  expect(invalidateQueries).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(2000);
  expect(invalidateQueries).toHaveBeenCalledTimes(2);
});
