import { expect, test } from 'vitest';
import { createFaultDatabase, sendRequest, startDatabaseProxy, startServerProcess } from './cluster.ts';
import { assertConsistent, connectPhone, createCampus, startWorkload } from './workload.ts';

test('cut database connections give 503, then requests, live updates and jobs recover', async () => {
  const database = await createFaultDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const [server, socketServer] = await Promise.all([
    startServerProcess(proxy.url),
    startServerProcess(proxy.url),
  ]);
  const campus = await createCampus(database, server);
  const [student] = campus.students;
  const topics = await connectPhone(socketServer, student);
  const workload = startWorkload(campus, () => server);

  for (let cutCount = 0; cutCount < 3; cutCount++) {
    await workload.waitForSpends(50);
    proxy.cutConnections();
    expect((await sendRequest(server, '', '/readyz')).status).toBe(503);
    expect((await sendRequest(server, '', '/livez')).status).toBe(204);
    await expect.poll(() => workload.statuses.delete(503)).toBe(true);
    proxy.restoreConnections();
  }
  await workload.completion;
  expect(workload.statuses).not.toContain(500);

  topics.length = 0;
  let topUpCount = 0;
  const receivesCardEvent = async () => {
    const body = { idempotencyKey: `K${topUpCount++}`, amountCents: 1 };
    await sendRequest(server, campus.admin.accessToken, `/cards/${student.id}/top-ups`, body);
    return topics.includes('card');
  };
  await expect.poll(receivesCardEvent).toBe(true);

  await database.queryRows("update idempotency_keys set created_at = '2020-01-01'");
  await expect.poll(() => database.queryRows('select from idempotency_keys limit 1')).toEqual([]);
  await assertConsistent(database, workload);
});
