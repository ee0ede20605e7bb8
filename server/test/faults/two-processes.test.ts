import { expect, test } from 'vitest';
import { bookings } from '../../src/modules/bookings/tables.ts';
import { createFaultDatabase, startServerProcess } from './cluster.ts';
import { assertConsistent, connectPhone, createCampus, startWorkload } from './workload.ts';

async function startTwoProcesses() {
  const database = await createFaultDatabase();
  const servers = await Promise.all([startServerProcess(database.url), startServerProcess(database.url)]);
  return { database, servers, campus: await createCampus(database, servers[0]) };
}

test('two processes that start together on an empty database share the writes', async () => {
  const { database, servers, campus } = await startTwoProcesses();
  let requestCount = 0;

  const workload = startWorkload(campus, () => servers[requestCount++ % 2]);
  await workload.completion;

  await assertConsistent(database, workload);
});

test("a write on one process reaches the other's socket", async () => {
  const { database, servers, campus } = await startTwoProcesses();
  const topics = await connectPhone(servers[1], campus.students[0]);

  const workload = startWorkload(campus, () => servers[0]);
  await workload.completion;

  await expect.poll(() => topics).toContain('card');
  await assertConsistent(database, workload);
});

test('a job that both processes run takes effect once', async () => {
  const { database, campus } = await startTwoProcesses();
  const startsAt = new Date(Date.now() - 3_600_000);
  const schedule = {
    date: startsAt.toISOString().slice(0, 10),
    startSlot: 0,
    endSlot: 1,
    startsAt,
    endsAt: new Date(),
  };
  const holder = { userId: campus.students[0].id, roomId: campus.room.id };
  const booking = await campus.factories.insert(bookings, {
    ...schedule,
    ...holder,
    status: 'confirmed',
    createdAt: startsAt,
  });

  await database.queryRows("select graphile_worker.add_job('run_due_jobs') from generate_series(1, 4)");
  await expect.poll(() => database.queryRows('select from graphile_worker.jobs')).toEqual([]);

  expect(
    await database.queryRows(`select from notifications where subject_id = '${booking.id}'`),
  ).toHaveLength(1);
  await assertConsistent(database, { acknowledged: { transactionIds: [], bookingIds: [booking.id] } });
});
