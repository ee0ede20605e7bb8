import { randomUUID } from 'node:crypto';
import { cards } from '../../src/modules/card/tables.ts';
import { createTestSchool } from './test-school.ts';

/** A student whose card `C-1001` holds `balanceCents`, an administrator, and the till of North Canteen. */
export async function createCardFixture({ balanceCents = 10_000, ...schoolOptions } = {}) {
  const school = await createTestSchool(schoolOptions);
  const [student, admin, till] = await Promise.all([
    school.createUser(),
    school.createUser('admin'),
    school.createTerminal({ type: 'posMachine', merchantName: 'North Canteen' }),
  ]);
  await school.insert(cards, { userId: student.id, cardNo: 'C-1001' });

  const postOnce = (client, path, body) => client.post(path, { idempotencyKey: randomUUID(), ...body });
  const chargeAt = (terminal, body) => postOnce(terminal, `/terminals/${terminal.id}/spend`, body);
  const topUp = (amountCents, overrides = {}) =>
    postOnce(admin, `/cards/${student.id}/top-ups`, { amountCents, ...overrides });
  if (balanceCents > 0) await topUp(balanceCents);

  return {
    school,
    student,
    admin,
    till,
    chargeAt,
    topUp,
    chargeCard: (amountCents, overrides = {}) =>
      chargeAt(till, { cardNo: 'C-1001', amountCents, ...overrides }),
    refundSpend: (transactionId, amountCents) =>
      postOnce(admin, `/card/transactions/${transactionId}/refunds`, { amountCents, note: 'Wrong item' }),
    reverseTopUp: transactionId =>
      postOnce(admin, `/card/transactions/${transactionId}/reversal`, { note: 'Wrong person' }),
    getBalance: async () => (await student.get('/card')).body.balanceCents,
    listNotificationsOfKind: async kind =>
      (await school.listNotifications(student)).filter(notification => notification.kind === kind),
  };
}
