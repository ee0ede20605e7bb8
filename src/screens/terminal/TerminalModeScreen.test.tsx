import { screen, waitFor } from '@testing-library/react-native';
import { mockBackButton } from '../../../test/backButton';
import { createFakeServer } from '../../../test/fake-server';
import { Refusal } from '../../../test/fake-server/core';
import { createFakeDevice } from '../../../test/fakes/device';
import { launchApp, pressControl } from '../../../test/renderApp';
import { scanPayload } from '../../../test/scanPayload';
import { storeCredentials } from '../../services/terminalMode';

async function launchTerminal(display = {}) {
  const server = createFakeServer();
  const terminal = server.createTerminal({ display });
  const device = createFakeDevice(server);
  await storeCredentials(device, { terminalId: terminal.view.id, key: terminal.key });
  launchApp(device);
  return { server, terminal, device };
}

describe('pairing', () => {
  test("stores the terminal's key in the keystore and shows its code", async () => {
    const server = createFakeServer();
    const terminal = server.createTerminal();
    const device = launchApp(createFakeDevice(server));
    await pressControl('Use as a terminal');
    await pressControl('Scan pairing code');
    await scanPayload(`campanile:pair:${terminal.pairingCode}`);
    expect(await screen.findByLabelText('Check-in code')).toBeOnTheScreen();
    expect([...device.secureStorage.items]).toEqual([['terminal', terminal.key]]);
  });

  test('explains a used pairing code', async () => {
    launchApp(createFakeDevice(createFakeServer()));
    await pressControl('Use as a terminal');
    await pressControl('Scan pairing code');
    await scanPayload('campanile:pair:used');
    expect(await screen.findByText(/has expired or was already used/)).toBeOnTheScreen();
  });

  test('ignores a key that the keychain kept from an earlier installation', async () => {
    const device = createFakeDevice(createFakeServer());
    await device.secureStorage.setItem('terminal', 'old-key');
    launchApp(device);
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('at a room', () => {
  test("shows the room's status in the school's timezone", async () => {
    await launchTerminal({
      roomStatus: { roomName: 'P1', state: 'reserved', until: '2027-03-01T11:00:00Z' },
    });
    expect(await screen.findByText('Booked until 19:00')).toBeOnTheScreen();
  });

  test('keeps the screen awake', async () => {
    const { device } = await launchTerminal();
    await screen.findByLabelText('Check-in code');
    expect(device.keepAwake.isActive).toBe(true);
  });

  test('confirms a new check-in, and not an earlier one', async () => {
    const { server, terminal } = await launchTerminal({ lastCheckInAt: '2027-03-01T00:00:00Z' });
    await screen.findByText('Scan to check in');
    terminal.display.lastCheckInAt = '2027-03-01T01:00:00Z';
    server.publishChange(terminal.key, 'terminals');
    expect(await screen.findByText('Checked in')).toBeOnTheScreen();
  });

  test('hides the code while offline', async () => {
    const { device } = await launchTerminal();
    await screen.findByLabelText('Check-in code');
    device.connectivity.setConnected(false);
    await screen.findByText('Terminal unavailable, ask staff');
    expect(screen.queryByLabelText('Check-in code')).toBeNull();
  });

  test('forgets a revoked key and returns to sign-in', async () => {
    const { server, terminal, device } = await launchTerminal();
    await screen.findByLabelText('Check-in code');
    const revokedKey = terminal.key;
    terminal.key = 'new-key';
    server.emitTo(revokedKey, 'disconnect', 'io server disconnect');
    await screen.findByRole('button', { name: 'Sign in' });
    expect(device.secureStorage.items.size).toBe(0);
  });
});

describe('at a counter', () => {
  const COUNTER = { purpose: 'payment', title: 'North Canteen', roomKind: null, roomStatus: null };

  async function pressKeys(...labels) {
    for (const label of labels) await pressControl(label);
  }

  /** `outcomes` has one entry per request: a `Refusal`, or null for a payment. */
  async function chargePayCode(outcomes) {
    const { server } = await launchTerminal(COUNTER);
    const requestBodies = [];
    const recordSpend = ({ body }) => {
      const refusal = outcomes[requestBodies.push(body) - 1];
      if (refusal) throw refusal;
      return {
        transactionId: 'id',
        amountCents: body.amountCents,
        balanceCents: 0,
        at: server.now.toISOString(),
      };
    };
    server.route('POST', '/terminals/:id/spend', recordSpend, { isPublic: true });
    await pressKeys('1', '4', 'Decimal point', '5', 'Charge ¥14.50');
    await scanPayload('campanile:pay:code');
    return requestBodies;
  }

  test('charges the amount to the scanned pay code', async () => {
    const requestBodies = await chargePayCode([null]);
    await screen.findByText('Paid ¥14.50');
    expect(requestBodies).toMatchObject([{ payCode: 'campanile:pay:code', amountCents: 1450 }]);
  });

  test('shows the reason for a refusal', async () => {
    await chargePayCode([new Refusal(409, 'INSUFFICIENT_BALANCE')]);
    expect(await screen.findByText('There is not enough money on this card.')).toBeOnTheScreen();
  });

  test('repeats an unconfirmed payment with the same idempotency key', async () => {
    const requestBodies = await chargePayCode([new Refusal(503, 'SERVICE_UNAVAILABLE'), null]);
    await pressControl('Send again');
    await waitFor(() => expect(requestBodies).toHaveLength(2));
    expect(requestBodies[1]).toEqual(requestBodies[0]);
  });

  test("returns from the scanner to the amount with Android's back button", async () => {
    const pressBack = mockBackButton();
    await launchTerminal(COUNTER);
    await pressKeys('7', 'Charge ¥7.00');
    await pressBack();
    expect(await screen.findByRole('button', { name: 'Charge ¥7.00' })).toBeEnabled();
  });

  test('starts a new sale from zero', async () => {
    await chargePayCode([null]);
    await pressControl('New sale');
    expect(await screen.findByRole('button', { name: 'Charge ¥0.00' })).toBeDisabled();
  });

  test('ignores a third decimal and a second decimal point', async () => {
    await launchTerminal(COUNTER);
    await pressKeys('Decimal point', '2', 'Decimal point', '9', '9');
    expect(screen.getByRole('button', { name: 'Charge ¥0.29' })).toBeEnabled();
  });
});
