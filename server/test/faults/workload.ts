import { setTimeout as sleep } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { cards } from '../../src/modules/card/tables.ts';
import { addCalendarDays, getLocalDate } from '../../src/utils/school-time.ts';
import { createFactories, insertSchool } from '../support/factories.ts';
import { sendRequest } from './cluster.ts';

const STUDENT_COUNT = 20;
const ROUND_COUNT = 25;
const MAX_ATTEMPTS = 300;
const TOP_UP_CENTS = 100_000;

/** A school with funded cards, one room and one payment terminal. */
export async function createCampus({ db }, server) {
  const school = await insertSchool(db);
  const factories = createFactories(db, school.id);
  const createUser = async role => {
    const user = await factories.createUser(role);
    return { ...user, ...(await createSession({ db, school }, user.id, 'Test phone')) };
  };
  const admin = await createUser('admin');
  const students = [];
  while (students.length < STUDENT_COUNT) {
    const student = await createUser('student');
    await factories.insert(cards, { userId: student.id, cardNo: student.accountNo });
    await sendRequest(server, admin.accessToken, `/cards/${student.id}/top-ups`, {
      idempotencyKey: student.id,
      amountCents: TOP_UP_CENTS,
    });
    students.push(student);
  }
  const terminal = await factories.createTerminal({ type: 'posMachine', merchantName: 'Canteen' });
  return { school, factories, admin, students, terminal, room: await factories.createRoom() };
}

/**
 * Each student spends, books and cancels in rounds, repeating a request until it gets a status below 500.
 * `getServer` is called for every attempt.
 */
export function startWorkload({ school, students, terminal, room }, getServer) {
  const acknowledged = { transactionIds: [], bookingIds: [] };
  const statuses = new Set();
  const date = addCalendarDays(getLocalDate(new Date(), school.timezone), 2);

  async function sendUntilAnswered(token, path, body) {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      const response = await sendRequest(getServer(), token, path, body).catch(() => null);
      if (response) statuses.add(response.status);
      if (response && response.status < 500) return response;
      await sleep(200);
    }
    throw new Error(`No answer to ${path} in ${MAX_ATTEMPTS} attempts`);
  }

  async function runStudent(student, studentIndex) {
    for (let round = 0; round < ROUND_COUNT; round++) {
      const idempotencyKey = `${student.id}-${round}`;
      const spend = await sendUntilAnswered(terminal.key, `/terminals/${terminal.id}/spend`, {
        idempotencyKey,
        cardNo: student.accountNo,
        amountCents: 100,
      });
      acknowledged.transactionIds.push(spend.body.transactionId);

      const startSlot = (studentIndex + round) % 28;
      const booking = await sendUntilAnswered(student.accessToken, '/bookings', {
        idempotencyKey,
        roomId: room.id,
        date,
        startSlot,
        endSlot: startSlot + 2,
      });
      if (booking.status !== 201) continue;
      acknowledged.bookingIds.push(booking.body.id);
      if (round < ROUND_COUNT - 1)
        await sendUntilAnswered(student.accessToken, `/bookings/${booking.body.id}/cancel`, {});
    }
  }

  return {
    acknowledged,
    statuses,
    completion: Promise.all(students.map(runStudent)),
    /** Resolves once `count` more spends are acknowledged. */
    async waitForSpends(count) {
      const expectedCount = acknowledged.transactionIds.length + count;
      await expect
        .poll(() => acknowledged.transactionIds.length, { interval: 5 })
        .toBeGreaterThanOrEqual(expectedCount);
    },
  };
}

/** Every acknowledged write is present once and no other is, balances equal ledgers, and slot rows match bookings. */
export async function assertConsistent({ queryRows }, { acknowledged }) {
  const listIds = async text => (await queryRows(text)).map(row => row.id).sort();
  expect(await listIds("select id from card_transactions where kind = 'spend'")).toEqual(
    acknowledged.transactionIds.toSorted(),
  );
  expect(await listIds('select id from bookings')).toEqual(acknowledged.bookingIds.toSorted());
  expect(
    await queryRows(`select user_id from cards
      where balance_cents <> (select sum(amount_cents) from card_transactions where user_id = cards.user_id)`),
  ).toEqual([]);
  expect(await queryRows('select booking_id as id, slot from booking_slots order by 1, 2')).toEqual(
    await queryRows(`select id, generate_series(start_slot, end_slot - 1) as slot from bookings
      where status = 'confirmed' order by 1, 2`),
  );
}

/** Connects as a phone does, and returns the array into which it receives topics. */
export async function connectPhone(server, user) {
  const socket = io(server.url, {
    transports: ['websocket'],
    forceNew: true,
    auth: { accessToken: user.accessToken },
  });
  onTestFinished(() => void socket.close());
  const topics = [];
  socket.on('changed', ({ topic }) => topics.push(topic));
  socket.on('connect_error', () => socket.active || setTimeout(() => socket.connect(), 500));
  await expect.poll(() => socket.connected).toBe(true);
  return topics;
}
