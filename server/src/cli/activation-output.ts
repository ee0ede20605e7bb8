import type { IssuedActivationCode } from '../modules/auth/activation-codes.ts';
import type { AccountKey } from '../modules/auth/schemas.ts';

export function formatActivationCode(account: AccountKey, issuedCode: IssuedActivationCode): string {
  return [
    `School code:      ${account.schoolCode}`,
    `Account number:   ${account.accountNo}`,
    `Activation code:  ${issuedCode.code}`,
    `Expires:          ${issuedCode.expiresAt.toISOString()}`,
    '',
    'In the app, choose "I have an activation code". The code works once and is not shown again.',
  ].join('\n');
}
