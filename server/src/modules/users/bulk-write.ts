import { sql } from 'drizzle-orm';
import type { SchoolContext } from '../../context.ts';
import type { User } from './tables.ts';

export type UserProfile = Pick<User, 'id' | 'accountNo' | 'name' | 'role' | 'phone'>;

/** Inserts the users whose `id` is new, and updates the name, role and phone of the others. */
export async function upsertUsersInBulk(context: SchoolContext, profiles: UserProfile[]): Promise<void> {
  await context.db.execute(sql`
    insert into users (id, school_id, account_no, name, role, phone, created_at)
    select id, ${context.school.id}, "accountNo", name, role, phone, ${context.now}
    from jsonb_to_recordset(${JSON.stringify(profiles)}::jsonb)
      as input(id uuid, "accountNo" text, name text, role text, phone text)
    on conflict (id) do update set name = excluded.name, role = excluded.role, phone = excluded.phone`);
}
