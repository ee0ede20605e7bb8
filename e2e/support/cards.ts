import { randomUUID } from 'node:crypto';
import { createApiClient } from './fixtures';

/** Gives `holder` the card `cardNo` with a balance of ¥100.00. */
export async function issueCard(adminApi, holder, cardNo) {
  await adminApi.put(`/cards/${holder.id}/number`, { cardNo });
  await adminApi.post(`/cards/${holder.id}/top-ups`, { idempotencyKey: randomUUID(), amountCents: 10_000 });
}

/** Posts `body` to one of the terminal's own routes, such as `spend`. */
export function postAsTerminal(server, terminal, action, body) {
  return createApiClient(server.apiUrl, terminal.key).post(`/terminals/${terminal.id}/${action}`, body);
}

/** Opens the pay code from One-card and returns the content of its QR code. */
export async function openPayCode(page) {
  const response = page.waitForResponse(
    candidate => candidate.url().endsWith('/card/pay-codes') && candidate.request().method() === 'POST',
  );
  await page.getByRole('button', { name: 'Pay code' }).click();
  await page.getByRole('img', { name: 'Your pay code' }).waitFor();
  return (await (await response).json()).code;
}
