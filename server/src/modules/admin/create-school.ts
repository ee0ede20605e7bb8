import { runInTransaction, type BaseContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { recordAudit } from '../audit/service.ts';
import type { IssuedActivationCode } from '../auth/activation-codes.ts';
import { insertSchoolRow } from '../schools/service.ts';
import type { SchoolCreation } from '../schools/schemas.ts';
import { insertUserRow } from '../users/service.ts';
import { issueActivationCode } from './user-access.ts';

/** Creates a school with its first administrator, and returns that administrator's activation code. */
export function createSchool(
  outerContext: BaseContext,
  input: SchoolCreation,
  admin: { accountNo: string; name: string },
): Promise<IssuedActivationCode> {
  return runInTransaction(outerContext, async baseContext => {
    const school = await insertSchoolRow(baseContext, input);
    if (!school) throw new ApiError('NAME_IN_USE', `A school with code ${input.code} already exists`);

    const context = { ...baseContext, school };
    const user = await insertUserRow(context, { ...admin, role: 'admin', phone: null });
    await recordAudit(context, 'schoolCreated', school);
    return issueActivationCode(context, user.id);
  });
}
