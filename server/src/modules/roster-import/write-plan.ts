import { randomUUID } from 'node:crypto';
import type { SchoolContext } from '../../context.ts';
import { channels, publishChange } from '../../realtime/events.ts';
import { assignCardNumbers } from '../card/card-numbers.ts';
import { replaceMembershipsInBulk, upsertClassesInBulk } from '../classes/bulk-write.ts';
import { assignBedsInBulk } from '../dorm/bulk-assignment.ts';
import { releaseDormRolesOfUser } from '../dorm/release-user.ts';
import { publishApproverChange } from '../users/events.ts';
import { upsertUsersInBulk } from '../users/bulk-write.ts';
import { iterateBatches } from './batches.ts';
import { getBedKey } from './cross-row-checks.ts';
import type { ImportPlan } from './plan.ts';
import type { ResolvedRow } from './resolve-row.ts';

/** The share of the progress bar for users. The rest is for beds. */
const USER_PROGRESS_SHARE = 0.8;

type UserChange = Pick<ResolvedRow, 'existing' | 'target'> & { userId: string };

async function writeUsers(context: SchoolContext, changes: UserChange[]): Promise<void> {
  await upsertUsersInBulk(
    context,
    changes.map(({ userId, target: { accountNo, name, role, phone } }) => ({
      id: userId,
      accountNo,
      name,
      role,
      phone,
    })),
  );
  await replaceMembershipsInBulk(
    context,
    changes.map(({ userId, target }) => ({ userId, classNames: target.classNames })),
  );
  await assignCardNumbers(
    context,
    changes.flatMap(({ userId, existing, target: { cardNo } }) =>
      cardNo && !existing?.cardNo ? { userId, cardNo } : [],
    ),
  );
  for (const { userId, existing, target } of changes) {
    if (!existing || existing.role === target.role) continue;
    await releaseDormRolesOfUser(context, userId);
    // A socket joins its role's channel when it connects.
    context.events.disconnect([channels.user(userId)]);
  }
}

/** Call it in a transaction. Returns the ids of the added users. */
export async function writePlan(
  context: SchoolContext,
  plan: ImportPlan,
  reportProgress: (fraction: number) => Promise<void>,
): Promise<string[]> {
  const changes = plan.userChanges.map(({ existing, target }) => ({
    userId: existing?.id ?? randomUUID(),
    existing,
    target,
  }));
  await upsertClassesInBulk(context, plan.classChanges);

  let writtenCount = 0;
  for await (const batch of iterateBatches(changes)) {
    await writeUsers(context, batch);
    writtenCount += batch.length;
    await reportProgress((USER_PROGRESS_SHARE * writtenCount) / changes.length);
  }

  // One call, so that users in different batches can swap beds.
  await assignBedsInBulk(
    context,
    changes.flatMap(({ userId, existing, target }) =>
      target.bed && (!existing || getBedKey(existing) !== getBedKey(target)) ? { userId, ...target.bed } : [],
    ),
  );

  const changedUserIds = changes.filter(change => change.existing).map(change => change.userId);
  publishChange(context, 'account', { userIds: changedUserIds });
  publishApproverChange(context);
  return changes.filter(change => !change.existing).map(change => change.userId);
}
