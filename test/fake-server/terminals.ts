import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/types/api';
import { Refusal } from './core';

const CODE = '9f2c41d07be3a518';
const ZONE = { id: randomUUID(), name: 'Music Building 2F' };

export function registerTerminalsRoutes(server) {
  const terminals = [];
  const options: Schema<'TerminalOptions'> = { zones: [ZONE], rooms: [], dormBuildings: [] };
  const findLocation = (locations, id) => locations.find(location => location.id === id) ?? null;
  const toCredentials = ({ view, key }): Schema<'TerminalCredentials'> => ({ terminalId: view.id, key });

  server.terminalOptions = options;

  /** `view` is what an administrator sees, `display` what the terminal shows, `scanResult` what a student gets. */
  server.createTerminal = ({ view = {}, display = {}, scanResult = {} } = {}) => {
    const number = terminals.length + 1;
    const defaultView: Schema<'TerminalDetail'> = {
      id: randomUUID(),
      name: 'P1 door',
      type: 'doorLock',
      deviceKind: 'hardware',
      status: 'online',
      lastSeenAt: server.now.toISOString(),
      zone: ZONE,
      room: null,
      dormBuilding: null,
      merchantName: null,
      canPair: true,
      pairedAt: null,
      outages: [],
    };
    const defaultDisplay: Schema<'TerminalDisplay'> = {
      school: server.school,
      purpose: 'room',
      title: 'P1',
      roomKind: 'piano',
      roomStatus: { roomName: 'P1', state: 'available', until: null },
      lastCheckInAt: null,
    };
    const defaultScanResult: Schema<'ScanResult'> = {
      kind: 'room',
      bookingId: randomUUID(),
      roomName: 'P1',
      roomKind: 'piano',
      endsAt: '2027-03-01T11:00:00.000Z',
      isDoorUnlocked: true,
    };
    const heartbeat: Schema<'Heartbeat'> = {
      code: CODE,
      qrPayload: `campanile:check-in:${number}:${CODE}`,
      serviceData: `01${number.toString(16).padStart(8, '0')}${CODE}`,
      refreshInMs: 15_000,
      intervalMs: 15_000,
    };
    terminals.push({
      number,
      heartbeat,
      key: randomUUID(),
      pairingCode: randomUUID(),
      view: { ...defaultView, ...view },
      display: { ...defaultDisplay, ...display },
      scanResult: { ...defaultScanResult, ...scanResult },
    });
    return terminals.at(-1);
  };

  function getTerminal(idOrNumber) {
    const terminal = terminals.find(({ view, number }) => [view.id, String(number)].includes(idOrNumber));
    if (!terminal) throw new Refusal(404, 'NOT_FOUND');
    return terminal;
  }

  function toViewFields({ name, type, zoneId, roomId, dormBuildingId, merchantName = null }) {
    return {
      name,
      type,
      merchantName,
      zone: findLocation(options.zones, zoneId),
      room: findLocation(options.rooms, roomId),
      dormBuilding: findLocation(options.dormBuildings, dormBuildingId),
    };
  }

  function routeTerminal(method, action, getResponse) {
    const handleRequest = ({ params, token }) => {
      const terminal = getTerminal(params.id);
      if (token !== terminal.key) throw new Refusal(401, 'UNAUTHENTICATED');
      return getResponse(terminal);
    };
    server.route(method, `/terminals/:id/${action}`, handleRequest, { isPublic: true });
  }

  function pairTerminal({ body }) {
    const terminal = terminals.find(({ pairingCode }) => pairingCode === body.pairingCode);
    if (!terminal) throw new Refusal(409, 'PAIRING_CODE_INVALID');
    return toCredentials(terminal);
  }

  routeTerminal('POST', 'heartbeat', terminal => terminal.heartbeat);
  routeTerminal('GET', 'display', terminal => terminal.display);
  server.route('POST', '/terminals/pair', pairTerminal, { isPublic: true });
  server.route('POST', '/terminals/:id/scan', ({ params }) => getTerminal(params.id).scanResult);

  server.route('GET', '/terminals', () => {
    const items = terminals.map(terminal => terminal.view);
    const onlineCount = items.filter(item => item.status === 'online').length;
    return { items, nextCursor: null, activeCount: items.length, onlineCount };
  });
  server.route('GET', '/terminals/:id', ({ params }) => getTerminal(params.id).view);
  server.route('GET', '/terminals/options', () => options);
  server.route('POST', '/terminals', ({ body }) =>
    toCredentials(server.createTerminal({ view: toViewFields(body) })),
  );
  server.route('PUT', '/terminals/:id', ({ params, body }) =>
    Object.assign(getTerminal(params.id).view, toViewFields(body)),
  );
  server.route('POST', '/terminals/:id/rotate-key', ({ params }) =>
    toCredentials(Object.assign(getTerminal(params.id), { key: randomUUID() })),
  );
  server.route('POST', '/terminals/:id/retire', ({ params }) =>
    Object.assign(getTerminal(params.id).view, { status: 'retired' }),
  );
  server.route('POST', '/terminals/:id/pairing-code', ({ params }) => ({
    qrPayload: `campanile:pair:${getTerminal(params.id).pairingCode}`,
    expiresInMs: 600_000,
  }));
}
