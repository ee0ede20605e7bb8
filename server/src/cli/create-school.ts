import { z } from 'zod';
import { createSchool } from '../modules/admin/create-school.ts';
import { schoolCreationSchema } from '../modules/schools/schemas.ts';
import { accountNoSchema, userNameSchema } from '../modules/users/schemas.ts';
import { formatActivationCode } from './activation-output.ts';
import { runCommand } from './command.ts';

await runCommand({
  usage:
    'npm run create-school --prefix server -- --code HILLSIDE --name "Hillside School" ' +
    '--timezone Asia/Shanghai --currency CNY --admin-account A1 --admin-name "Gao Lan"',
  optionsSchema: z.object({
    ...schoolCreationSchema.shape,
    'admin-account': accountNoSchema,
    'admin-name': userNameSchema,
  }),
  async execute(context, { 'admin-account': accountNo, 'admin-name': name, ...school }) {
    const issuedCode = await createSchool(context, school, { accountNo, name });
    return formatActivationCode({ schoolCode: school.code, accountNo }, issuedCode);
  },
});
