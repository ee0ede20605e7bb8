import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/types/api';
import { Refusal } from './core';

const MONTHS = ['2026-10', '2026-11', '2026-12', '2027-01', '2027-02', '2027-03'];
const sumAmounts = transactions => transactions.reduce((sum, { amountCents }) => sum + amountCents, 0);

export function registerCardRoutes(server) {
  const cards = new Map();
  const findUser = id => server.users.find(user => user.id === id);
  const listMonth = (user, month) =>
    server.getCard(user).transactions.filter(({ at }) => at.startsWith(month));

  server.getCard = user => {
    if (!cards.has(user.id))
      cards.set(user.id, { status: 'active', cardNo: 'C-0142', transactions: [], payCodes: [] });
    return cards.get(user.id);
  };

  server.appendTransaction = (user, fields): Schema<'CardTransaction'> => {
    const { transactions } = server.getCard(user);
    transactions.unshift({
      id: randomUUID(),
      merchant: null,
      note: null,
      at: server.now.toISOString(),
      balanceAfterCents: sumAmounts(transactions) + fields.amountCents,
      correctedCents: 0,
      correctableCents: Math.abs(fields.amountCents),
      ...fields,
    });
    server.publishChange(user.id, 'card');
    return transactions[0];
  };

  server.topUpCard = (user, amountCents) => server.appendTransaction(user, { kind: 'topUp', amountCents });

  server.chargeCard = (user, amountCents, fields = {}) => {
    if (server.getCard(user).status === 'frozen') throw new Refusal(409, 'CARD_FROZEN');
    return server.appendTransaction(user, {
      kind: 'spend',
      amountCents: -amountCents,
      merchant: 'North Canteen',
      ...fields,
    });
  };

  server.chargePayCode = (user, amountCents) => {
    const transaction = server.chargeCard(user, amountCents);
    server.getCard(user).payCodes.forEach(payCode => Object.assign(payCode, { transaction }));
  };

  function buildCard(holder): Schema<'Card'> {
    const { status, cardNo, transactions } = server.getCard(holder);
    const balanceCents = sumAmounts(transactions);
    const getSpendCents = month => -sumAmounts(listMonth(holder, month).filter(({ merchant }) => merchant));
    return {
      holder,
      status,
      balanceCents,
      cardNoSuffix: cardNo.slice(-4),
      isBalanceLow: balanceCents < 2000,
      currentMonth: MONTHS.at(-1),
      monthlySpend: MONTHS.map(month => ({ month, spendCents: getSpendCents(month) })),
      maxAmountCents: 1_000_000,
    };
  }

  function updateCard(user, changes) {
    Object.assign(server.getCard(user), changes);
    return buildCard(user);
  }

  function correctTransaction(id, kind, getAmountCents, note) {
    const findOriginal = user => server.getCard(user).transactions.find(transaction => transaction.id === id);
    const holder = server.users.find(findOriginal);
    const original = findOriginal(holder);
    const amountCents = getAmountCents(original);
    original.correctedCents += Math.abs(amountCents);
    original.correctableCents -= Math.abs(amountCents);
    return server.appendTransaction(holder, {
      kind,
      amountCents,
      note,
      merchant: original.merchant,
      correctableCents: 0,
    });
  }

  const buildPage = (user, { month }) => ({ items: listMonth(user, month), nextCursor: null });
  server.route('GET', '/card', ({ user }) => buildCard(user));
  server.route('GET', '/card/transactions', ({ user, query }) => buildPage(user, query));
  server.route('POST', '/card/freeze', ({ user }) => updateCard(user, { status: 'frozen' }));
  server.route('POST', '/card/unfreeze', ({ user, body }) => {
    server.confirmIdentity(body);
    return updateCard(user, { status: 'active' });
  });

  server.route('POST', '/card/pay-codes', ({ user }): Schema<'PayCode'> => {
    const { status, payCodes } = server.getCard(user);
    if (status === 'frozen') throw new Refusal(409, 'CARD_FROZEN');
    const id = randomUUID();
    const expiresAt = new Date(server.now.getTime() + 60_000).toISOString();
    payCodes.push({ id, code: `campanile:pay:${id}`, lifetimeSeconds: 60, expiresAt });
    return payCodes.at(-1);
  });
  server.route('GET', '/card/pay-codes/:id', ({ user, params }) => {
    const { status, payCodes } = server.getCard(user);
    const { transaction = null } = payCodes.find(({ id }) => id === params.id);
    return { isUsable: status === 'active' && !transaction, transaction };
  });

  server.route('GET', '/cards/:id', ({ params }) => buildCard(findUser(params.id)));
  server.route('GET', '/cards/:id/transactions', ({ params, query }) =>
    buildPage(findUser(params.id), query),
  );
  server.route('POST', '/cards/:id/top-ups', ({ params, body }) =>
    server.topUpCard(findUser(params.id), body.amountCents),
  );
  server.route('PUT', '/cards/:id/number', ({ params, body }) =>
    updateCard(findUser(params.id), { ...body, status: 'active' }),
  );
  server.route('POST', '/card/transactions/:id/refunds', ({ params, body }) =>
    correctTransaction(params.id, 'refund', () => body.amountCents, body.note),
  );
  server.route('POST', '/card/transactions/:id/reversal', ({ params, body }) =>
    correctTransaction(params.id, 'reversal', topUp => -topUp.amountCents, body.note),
  );

  server.homeSections.push((user, home) => {
    const { balanceCents, status } = buildCard(user);
    Object.assign(home.card, { balanceCents, status });
  });
}
