import { sql } from 'drizzle-orm';
import { cards, cardTransactions } from '../../src/modules/card/tables.ts';
import type { User } from '../../src/modules/users/tables.ts';
import { addCalendarDays, getLocalInstant } from '../../src/utils/school-time.ts';
import { getItem, getSeededInteger } from './random.ts';
import type { DemoSchool } from './types.ts';

const DEMO_ACCOUNT_HISTORY_DAYS = 170;
const OTHER_USER_HISTORY_DAYS = 2;
const TOP_UP_CENTS = 20_000;
const TOP_UP_THRESHOLD_CENTS = 12_000;

const DAILY_PURCHASES = [
  { merchant: 'Library Café', minuteOfDay: 450, percentOfDays: 60, prices: [650, 850, 1200] },
  { merchant: 'North Canteen', minuteOfDay: 715, percentOfDays: 90, prices: [1200, 1450, 1600, 1850] },
  { merchant: 'Campus Store', minuteOfDay: 970, percentOfDays: 25, prices: [350, 990, 2400] },
  { merchant: 'North Canteen', minuteOfDay: 1070, percentOfDays: 55, prices: [1100, 1500, 1750] },
];

interface LedgerEntry {
  userId: string;
  kind: 'spend' | 'topUp';
  amountCents: number;
  balanceAfterCents: number;
  merchant?: string;
  terminalId?: string;
  at: Date;
}

function buildLedger(demo: DemoSchool, user: User, dayCount: number): LedgerEntry[] {
  const { now, school } = demo.context;
  const entries: LedgerEntry[] = [];
  let balanceCents = 0;
  const appendEntry = (entry: Omit<LedgerEntry, 'userId' | 'balanceAfterCents'>): void => {
    if (entry.at > now) return;
    balanceCents += entry.amountCents;
    entries.push({ ...entry, userId: user.id, balanceAfterCents: balanceCents });
  };

  for (let dayOffset = -dayCount; dayOffset <= 0; dayOffset += 1) {
    const date = addCalendarDays(demo.today, dayOffset);
    const midnightMs = getLocalInstant(date, 0, school.timezone).getTime();
    const getInstant = (minuteOfDay: number): Date => new Date(midnightMs + minuteOfDay * 60_000);
    if (balanceCents < TOP_UP_THRESHOLD_CENTS) {
      appendEntry({ kind: 'topUp', amountCents: TOP_UP_CENTS, at: getInstant(440) });
    }
    for (const { merchant, minuteOfDay, percentOfDays, prices } of DAILY_PURCHASES) {
      const seed = getSeededInteger(`${user.accountNo} ${date} ${minuteOfDay}`, 1_000_000);
      if (seed % 100 >= percentOfDays) continue;
      appendEntry({
        kind: 'spend',
        amountCents: -getItem(prices, Math.floor(seed / 100)),
        merchant,
        terminalId: demo.terminals.find(terminal => terminal.merchantName === merchant)?.id,
        at: getInstant(minuteOfDay + (seed % 31)),
      });
    }
  }
  return entries;
}

/** A card's number is `C` followed by its holder's account number. */
export async function seedCards(demo: DemoSchool): Promise<void> {
  const { db, school } = demo.context;
  const demoAccountIds = Object.values(demo.accounts).map(user => user.id);
  const ledgers = [...demo.students, ...demo.staff].map(user => {
    const dayCount = demoAccountIds.includes(user.id) ? DEMO_ACCOUNT_HISTORY_DAYS : OTHER_USER_HISTORY_DAYS;
    return { user, entries: buildLedger(demo, user, dayCount) };
  });

  await db.insert(cards).values(
    ledgers.map(({ user, entries }) => ({
      schoolId: school.id,
      userId: user.id,
      cardNo: `C${user.accountNo}`,
      balanceCents: entries.at(-1)?.balanceAfterCents ?? 0,
    })),
  );
  await db.execute(sql`
    insert into ${cardTransactions}
      (school_id, user_id, kind, amount_cents, balance_after_cents, merchant, terminal_id, at)
    select ${school.id}, * from json_to_recordset(${JSON.stringify(ledgers.flatMap(ledger => ledger.entries))})
      as entry("userId" uuid, kind text, "amountCents" integer, "balanceAfterCents" integer, merchant text,
        "terminalId" uuid, at timestamptz)`);
}
