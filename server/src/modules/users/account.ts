import { eq } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import { getOnlyRow } from '../../db/client.ts';
import { toSchoolView } from '../schools/view.ts';
import { userSummaryColumns } from './queries.ts';
import type { Account } from './schemas.ts';
import { users } from './tables.ts';

/** Hides at least 4 digits. The first 3 are shown only for a number with 11 or more. */
export function maskPhone(phone: string | null): string | null {
  if (!phone) return null;
  const digits = phone.replace(/\D/g, '');
  if (digits.length < 8) return '****';
  return digits.length < 11 ? `**** ${digits.slice(-4)}` : `${digits.slice(0, 3)} **** ${digits.slice(-4)}`;
}

export async function getAccount(context: SchoolContext, userId: string): Promise<Account> {
  const { phone, ...user } = getOnlyRow(
    await context.db
      .select({ ...userSummaryColumns, phone: users.phone })
      .from(users)
      .where(eq(users.id, userId)),
  );
  return {
    user: { ...user, phoneMasked: maskPhone(phone) },
    school: toSchoolView(context.school, context.now),
  };
}
