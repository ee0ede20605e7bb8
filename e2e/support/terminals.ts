import { startControlServer } from '../../dev/simulator/controlServer';
import { createSimulator } from '../../dev/simulator/simulator';
import { expect, test as base } from './fixtures';

export const test = base.extend({
  /** The terminal simulator for this worker's server. It starts with no terminal. */
  simulator: async ({ server }, use) => {
    const simulator = createSimulator(server.apiUrl);
    const controlServer = await startControlServer(simulator, 0);
    await use({
      ...simulator,
      /** Resolves once the terminal shows a code. */
      async startTerminal(terminal) {
        simulator.addTerminal(terminal);
        await expect.poll(() => simulator.getTerminal(terminal.id).heartbeat).not.toBeNull();
      },
      /** Feeds the page's scanner and beacon stand-ins from this simulator. */
      connectPage: page =>
        page.evaluate(
          url => localStorage.setItem('preview.simulatorUrl', url),
          `http://127.0.0.1:${controlServer.address().port}`,
        ),
    });
    simulator.stop();
    controlServer.close();
  },
});

/** Shows a QR code with `payload` to the page's open scanner. */
export async function scanPayload(page, payload) {
  await page.getByTestId('code-scanner').waitFor();
  await page.evaluate(detail => window.dispatchEvent(new CustomEvent('preview-scan', { detail })), payload);
}

/** Makes a page that is on the sign-in screen the terminal with `terminalId`. */
export async function pairPage(page, adminApi, terminalId) {
  const { body } = await adminApi.post(`/terminals/${terminalId}/pairing-code`);
  await page.getByRole('button', { name: 'Use as a terminal' }).click();
  await page.getByRole('button', { name: 'Scan pairing code' }).click();
  await scanPayload(page, body.qrPayload);
}

/** Returns a function that resolves to the check-in code on the page's display. Call it before pairing. */
export function watchCheckInCode(page) {
  let lastHeartbeat;
  page.on('response', response => {
    if (response.url().endsWith('/heartbeat') && response.status() === 200) lastHeartbeat = response;
  });
  return async () => (await lastHeartbeat.json()).qrPayload;
}

export { expect };
