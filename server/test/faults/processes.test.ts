import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { PDF_CONTENT } from '../support/uploads.ts';
import { createFaultDatabase, sendRequest, startServerProcess } from './cluster.ts';
import { assertConsistent, createCampus, startWorkload } from './workload.ts';

test('SIGKILL during bookings and spends loses and repeats nothing', async () => {
  const database = await createFaultDatabase();
  let server = await startServerProcess(database.url);
  const workload = startWorkload(await createCampus(database, server), () => server);

  for (let killCount = 0; killCount < 3; killCount++) {
    await workload.waitForSpends(50);
    server.child.kill('SIGKILL');
    server = await startServerProcess(database.url);
  }
  await workload.completion;

  await assertConsistent(database, workload);
});

test('SIGTERM finishes a request in flight, then exits with 0', async () => {
  const database = await createFaultDatabase();
  const server = await startServerProcess(database.url);
  const { students, terminal } = await createCampus(database, server);
  const lockHolder = await database.pool.connect();
  await lockHolder.query('begin; select from cards for update');
  const body = { idempotencyKey: 'K1', cardNo: students[0].accountNo, amountCents: 100 };
  const spend = sendRequest(server, terminal.key, `/terminals/${terminal.id}/spend`, body);
  const blockedQuery =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await expect.poll(() => database.queryRows(blockedQuery)).not.toEqual([]);

  server.child.kill('SIGTERM');
  await expect.poll(() => sendRequest(server, '', '/livez').catch(() => 'refused')).toBe('refused');
  await lockHolder.query('commit');
  lockHolder.release();

  const acknowledged = { transactionIds: [(await spend).body.transactionId], bookingIds: [] };
  expect(await server.exit).toEqual([0, null]);
  await assertConsistent(database, { acknowledged });
});

test('pg_dump and pg_restore bring back everything, files included', async () => {
  const database = await createFaultDatabase();
  const server = await startServerProcess(database.url);
  const campus = await createCampus(database, server);
  const workload = startWorkload(campus, () => server);
  await workload.completion;
  const { accessToken } = campus.admin;
  const file = await sendRequest(server, accessToken, '/files?name=timetable.pdf', PDF_CONTENT);
  const noticeRequest = {
    idempotencyKey: 'K1',
    audience: { type: 'school' },
    title: 'Exams',
    body: 'Attached.',
    fileIds: [file.body.id],
  };
  const notice = await sendRequest(server, accessToken, '/notices', noticeRequest);

  const restoredDatabase = await createFaultDatabase();
  const dump = execFileSync('pg_dump', ['--format=custom', database.url], { maxBuffer: 2 ** 28 });
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${restoredDatabase.url}`], {
    input: dump,
  });
  const restoredServer = await startServerProcess(restoredDatabase.url);

  const download = await sendRequest(
    restoredServer,
    accessToken,
    `/notices/${notice.body.id}/attachments/${file.body.id}`,
  );
  expect(download.body).toEqual(PDF_CONTENT);
  await assertConsistent(restoredDatabase, workload);
});
