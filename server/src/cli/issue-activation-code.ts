import { z } from 'zod';
import { issueActivationCode } from '../modules/admin/user-access.ts';
import { findActiveAccount } from '../modules/auth/queries.ts';
import { schoolCodeSchema } from '../modules/schools/schemas.ts';
import { accountNoSchema } from '../modules/users/schemas.ts';
import { formatActivationCode } from './activation-output.ts';
import { runCommand } from './command.ts';

await runCommand({
  usage: 'npm run issue-activation-code --prefix server -- --school HILLSIDE --account A1',
  optionsSchema: z.object({ school: schoolCodeSchema, account: accountNoSchema }),
  async execute(context, { school: schoolCode, account: accountNo }) {
    const match = await findActiveAccount(context, { schoolCode, accountNo });
    if (!match) throw new Error(`No active user has account number ${accountNo} in school ${schoolCode}`);
    const issuedCode = await issueActivationCode({ ...context, school: match.school }, match.user.id);
    return formatActivationCode({ schoolCode, accountNo }, issuedCode);
  },
});
