import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServer } from '../../../test/fake-server';
import { Refusal } from '../../../test/fake-server/core';
import { createSignedInDevice, launchApp, pressControl } from '../../../test/renderApp';
import { scanPayload } from '../../../test/scanPayload';

async function createFixture(scanResult = {}) {
  const server = createFakeServer();
  const terminal = server.createTerminal({ scanResult });
  const device = await createSignedInDevice(server, server.createUser());
  return {
    server,
    terminal,
    device,
    openCheckIn: method => launchApp(device, `check-in?method=${method}`),
    listScanRequests: () => server.requests.filter(request => request.endsWith('/scan')),
    refuseScan: (id, status, code) =>
      server.route('POST', `/terminals/${id}/scan`, () => {
        throw new Refusal(status, code);
      }),
  };
}

function toBeacon({ heartbeat }) {
  return { serviceData: Buffer.from(heartbeat.serviceData, 'hex'), rssi: -50 };
}

describe('scanning', () => {
  test.each([
    ['Door unlocked', {}],
    ['Checked in', { isDoorUnlocked: false }],
    [
      'Checked in for tonight',
      { kind: 'dorm', buildingName: 'Maple Hall', checkedInAt: '2027-03-01T13:00:00Z' },
    ],
  ])('shows the result "%s"', async (title, scanResult) => {
    const { terminal, openCheckIn } = await createFixture(scanResult);
    openCheckIn('scan');
    await scanPayload(terminal.heartbeat.qrPayload);
    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test.each([
    ['Terminal unavailable, ask staff', 503, 'TERMINAL_UNAVAILABLE'],
    ['That code has expired', 409, 'CHECK_IN_CODE_EXPIRED'],
    ['Wrong room', 409, 'BOOKING_WRONG_ROOM'],
  ])('shows the refusal "%s"', async (title, status, code) => {
    const { terminal, openCheckIn, refuseScan } = await createFixture();
    refuseScan(terminal.number, status, code);
    openCheckIn('scan');
    await scanPayload(terminal.heartbeat.qrPayload);
    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('returns to the scanner after a refusal', async () => {
    const { terminal, openCheckIn, refuseScan } = await createFixture();
    refuseScan(terminal.number, 409, 'CHECK_IN_CODE_EXPIRED');
    openCheckIn('scan');
    await scanPayload(terminal.heartbeat.qrPayload);
    await pressControl('Try again');
    expect(await screen.findByTestId('code-scanner')).toHaveProp('isActive', true);
  });

  test('sends nothing for a foreign QR code', async () => {
    const { openCheckIn, listScanRequests } = await createFixture();
    openCheckIn('scan');
    await scanPayload('https://example.com');
    expect(await screen.findByText(/not a check-in code/)).toBeOnTheScreen();
    expect(listScanRequests()).toEqual([]);
  });

  test('sends one request for a code that stays in view', async () => {
    const { terminal, openCheckIn, listScanRequests } = await createFixture();
    openCheckIn('scan');
    const scanner = await screen.findByTestId('code-scanner');
    fireEvent(scanner, 'scan', terminal.heartbeat.qrPayload);
    fireEvent(scanner, 'scan', terminal.heartbeat.qrPayload);
    await screen.findByText('Door unlocked');
    expect(listScanRequests()).toHaveLength(1);
  });

  test('blocks a check-in while offline', async () => {
    const { terminal, device, openCheckIn } = await createFixture();
    device.connectivity.setConnected(false);
    openCheckIn('scan');
    await scanPayload(terminal.heartbeat.qrPayload);
    expect(await screen.findByText('You need a connection to check in.')).toBeOnTheScreen();
  });

  test('offers Settings when the camera is denied', async () => {
    const { device, openCheckIn } = await createFixture();
    device.cameraPermission.status = 'denied';
    openCheckIn('scan');
    await pressControl('Open Settings');
    expect(device.links.openSettings).toHaveBeenCalled();
  });

  test('reports a camera that fails to start', async () => {
    const { openCheckIn } = await createFixture();
    openCheckIn('scan');
    fireEvent(await screen.findByTestId('code-scanner'), 'unavailable');
    expect(await screen.findByText('The camera did not start')).toBeOnTheScreen();
  });

  test('turns the torch on', async () => {
    const { openCheckIn } = await createFixture();
    openCheckIn('scan');
    await pressControl('Turn torch on');
    expect(await screen.findByTestId('code-scanner')).toHaveProp('isTorchOn', true);
  });
});

describe('tapping near the beacon', () => {
  test("tries the next beacon when the strongest is another room's", async () => {
    const { server, terminal, device, openCheckIn, refuseScan } = await createFixture();
    const otherTerminal = server.createTerminal();
    refuseScan(otherTerminal.number, 409, 'BOOKING_WRONG_ROOM');
    device.beaconScanner.scan.mockResolvedValue({
      status: 'found',
      beacons: [otherTerminal, terminal].map(toBeacon),
    });
    openCheckIn('beacon');
    expect(await screen.findByText('Door unlocked')).toBeOnTheScreen();
  });

  test.each([
    ['No terminal found', { status: 'noneFound' }],
    ['No terminal found', { status: 'found', beacons: [{ serviceData: Uint8Array.of(7), rssi: -50 }] }],
    ['Bluetooth is off', { status: 'bluetoothOff' }],
    ['Bluetooth access is off', { status: 'denied' }],
    ['Bluetooth did not work', { status: 'failed', error: new Error('Scan failed') }],
  ])('shows "%s" for %j', async (title, result) => {
    const { device, openCheckIn } = await createFixture();
    device.beaconScanner.scan.mockResolvedValue(result);
    openCheckIn('beacon');
    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('searches again on request', async () => {
    const { terminal, device, openCheckIn } = await createFixture();
    openCheckIn('beacon');
    await screen.findByText('No terminal found');
    device.beaconScanner.scan.mockResolvedValue({ status: 'found', beacons: [toBeacon(terminal)] });
    await pressControl('Try again');
    expect(await screen.findByText('Door unlocked')).toBeOnTheScreen();
  });

  test('stops the search when the student switches to the scanner', async () => {
    const { device, openCheckIn } = await createFixture();
    device.beaconScanner.scan.mockReturnValue(new Promise(() => {}));
    openCheckIn('beacon');
    await pressControl('Scan the code instead');
    await waitFor(() => expect(device.beaconScanner.scan.mock.calls[0][0].aborted).toBe(true));
  });
});
