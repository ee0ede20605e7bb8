import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/types/api';
import { Refusal } from './core';

function isLocatable(viewer, user) {
  if (user.role !== 'student') return false;
  return viewer.role === 'admin' || user.classNames.some(name => viewer.classNames.includes(name));
}

function registerZoneRoutes(server) {
  server.zones = [];
  server.createZone = (overrides = {}): Schema<'Zone'> => {
    const defaults = {
      name: 'Library',
      building: 'Main',
      restriction: { kind: 'none' },
      terminalCount: 0,
      canDelete: true,
    };
    server.zones.push({ id: randomUUID(), ...defaults, ...overrides });
    return server.zones.at(-1);
  };
  server.route('GET', '/zones', () => ({ items: server.zones }));
  server.route('POST', '/zones', ({ body }) => {
    if (server.zones.some(zone => zone.name === body.name)) throw new Refusal(409, 'NAME_IN_USE');
    return server.createZone(body);
  });
  server.route('PUT', '/zones/:id', ({ params, body }) =>
    Object.assign(
      server.zones.find(zone => zone.id === params.id),
      body,
    ),
  );
  server.route('DELETE', '/zones/:id', ({ params }) => {
    server.zones = server.zones.filter(zone => zone.id !== params.id);
  });
}

export function registerLocateRoutes(server) {
  registerZoneRoutes(server);
  const detections = [];
  const listDetections = user => detections.filter(detection => detection.userId === user.id);
  server.locateLookups = [];
  /** `{ userId, alertLocation }` by alert id. */
  server.alertLocations = new Map();
  /** Fields that replace those of every lookup result. */
  server.lookupOverrides = {};

  server.recordDetection = (user, minutesAgo, zoneName = 'Library, 2nd floor') => {
    const at = new Date(server.now - minutesAgo * 60_000).toISOString();
    detections.unshift({
      userId: user.id,
      zoneName,
      building: 'Main',
      terminalName: 'East entrance reader',
      at,
    });
  };

  server.createLookup = (viewer, request): Schema<'LookupResult'> => {
    const {
      userId,
      reason = 'safetyAlert',
      alertLocation = null,
    } = server.alertLocations.get(request.alertId) ?? request;
    const user = server.users.find(({ id }) => id === userId);
    if (!isLocatable(viewer, user)) throw new Refusal(403, 'FORBIDDEN');
    const at = server.now.toISOString();
    server.locateLookups.unshift({
      id: randomUUID(),
      userId,
      viewerName: viewer.name,
      viewerRole: viewer.role,
      reason,
      at,
    });
    return {
      user,
      reason,
      alertLocation,
      lastDetection: listDetections(user)[0] ?? null,
      isStale: false,
      leaveEndsAt: null,
      retentionDays: 30,
      ...server.lookupOverrides,
    };
  };

  server.route('GET', '/locate/students', ({ user, query }) => ({
    items: server.findUsers(query).filter(student => isLocatable(user, student)),
    nextCursor: null,
  }));
  server.route('POST', '/locate/lookups', ({ user, body }) => server.createLookup(user, body));
  server.route('POST', '/locate/own-lookups', ({ user }) => ({
    detections: listDetections(user),
    retentionDays: 30,
  }));
  server.route('GET', '/me/locate-lookups', ({ user }) => ({
    items: server.locateLookups.filter(lookup => lookup.userId === user.id),
    nextCursor: null,
  }));
}
