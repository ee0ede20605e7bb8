import { randomUUID } from 'node:crypto';
import type { Schema } from '../../src/types/api';
import { Refusal } from './core';

const BEDS_PER_ROOM = 4;
const NIGHT = {
  date: '2027-03-01',
  opensAt: '2027-03-01T12:00:00.000Z',
  closesAt: '2027-03-01T15:30:00.000Z',
};
const LAST_NIGHT = {
  date: '2027-02-28',
  opensAt: '2027-02-28T12:00:00.000Z',
  closesAt: '2027-02-28T15:30:00.000Z',
};
const MARKING_OPENS_AT = '2027-03-01T09:00:00.000Z';
const NO_CHECK = { at: null, isLate: false, markedBy: null, previousStatus: null, note: null };

function registerManageRoutes(server) {
  const { dorm } = server;
  const findRoom = id => dorm.rooms.find(room => room.id === id);
  const toBuilding = ({ managerIds, ...fields }) => ({
    ...fields,
    managers: server.users.filter(user => managerIds.includes(user.id)),
  });

  server.route('POST', '/dorm/buildings', ({ body }) => {
    dorm.building = { id: randomUUID(), ...toBuilding(body) };
    return { id: dorm.building.id };
  });
  server.route(
    'PUT',
    '/dorm/buildings/:id',
    ({ body }) => void Object.assign(dorm.building, toBuilding(body)),
  );
  server.route('DELETE', '/dorm/buildings/:id', () => {
    if (dorm.rooms.some(room => room.residents.length > 0)) throw new Refusal(409, 'DORM_BUILDING_IN_USE');
    dorm.building = null;
  });
  server.route('GET', '/dorm/buildings/:id/rooms', () => ({ items: dorm.rooms, nextCursor: null }));
  server.route('POST', '/dorm/buildings/:id/rooms', ({ body: { names, bedCount } }) => {
    dorm.rooms.push(...names.map(name => ({ id: randomUUID(), name, bedCount, residents: [] })));
  });
  server.route('PUT', '/dorm/rooms/:id', ({ params, body }) => void Object.assign(findRoom(params.id), body));
  server.route('PUT', '/dorm/rooms/:id/beds/:bed', ({ params, body }) => {
    const student = server.users.find(user => user.id === body.studentId);
    findRoom(params.id).residents.push({ bed: Number(params.bed), student });
  });
  server.route('DELETE', '/dorm/rooms/:id/beds/:bed', ({ params }) => {
    const room = findRoom(params.id);
    room.residents = room.residents.filter(({ bed }) => bed !== Number(params.bed));
  });
}

/** At most one building, and one night: Monday 1 March 2027. */
export function registerDormRoutes(server) {
  const dorm = { building: null, rooms: [], checks: new Map(), isTerminalAvailable: true };
  server.dorm = dorm;
  const hasPassed = instant => server.now >= new Date(instant);
  const findRoomOf = user =>
    dorm.rooms.find(room => room.residents.some(({ student }) => student.id === user.id));

  /** Creates Maple Hall and fills rooms 101, 102 and so on with `students`. */
  server.createDorm = students => {
    dorm.building = { id: randomUUID(), name: 'Maple Hall', checkInStartDate: NIGHT.date, managers: [] };
    dorm.rooms = Array.from({ length: Math.ceil(students.length / BEDS_PER_ROOM) }, (_, index) => ({
      id: randomUUID(),
      name: String(101 + index),
      bedCount: BEDS_PER_ROOM,
      residents: students
        .slice(index * BEDS_PER_ROOM, (index + 1) * BEDS_PER_ROOM)
        .map((student, offset) => ({ bed: offset + 1, student })),
    }));
    return dorm.building;
  };

  function toEntry({ student, bed }): Schema<'DormRosterEntry'> {
    const leave = server
      .listApprovedLeaves()
      .find(
        ({ requester, startsAt, endsAt }) =>
          requester.id === student.id && startsAt <= NIGHT.closesAt && endsAt > NIGHT.closesAt,
      );
    const uncheckedStatus = hasPassed(NIGHT.closesAt) ? 'absent' : 'pending';
    return {
      ...NO_CHECK,
      student,
      bed,
      status: leave ? 'leave' : uncheckedStatus,
      leaveEndsAt: leave?.endsAt ?? null,
      hasPendingLeave: false,
      ...dorm.checks.get(student.id),
    };
  }

  function countTotals(): Schema<'DormTotals'> {
    const totals = { checkedIn: 0, absent: 0, leave: 0, pending: 0, notRequired: 0 };
    dorm.rooms.flatMap(room => room.residents.map(toEntry)).forEach(({ status }) => (totals[status] += 1));
    return totals;
  }

  server.route('GET', '/dorm/residence', ({ user }): Schema<'DormResidence'> => {
    const room = findRoomOf(user);
    if (!room) return { tonight: null, roommates: [], isTerminalAvailable: false };
    const { bed, status, at, leaveEndsAt } = toEntry(
      room.residents.find(({ student }) => student.id === user.id),
    );
    const canCheckIn = status === 'pending' && hasPassed(NIGHT.opensAt);
    return {
      tonight: {
        ...NIGHT,
        buildingName: dorm.building.name,
        roomName: room.name,
        bed,
        status,
        at,
        leaveEndsAt,
        canCheckIn,
      },
      roommates: room.residents
        .filter(resident => resident.bed !== bed)
        .map(resident => ({ ...resident.student, bed: resident.bed })),
      isTerminalAvailable: dorm.isTerminalAvailable,
    };
  });
  server.route('GET', '/dorm/checks', () => ({ items: [], nextCursor: null }));
  server.route('GET', '/dorm/reminders', ({ user }): Schema<'DormReminders'> => {
    const isReminded =
      user.role === 'dormManager' ? dorm.building : findRoomOf(user) && !dorm.checks.has(user.id);
    const remindAt = user.role === 'dormManager' ? NIGHT.closesAt : '2027-03-01T15:00:00.000Z';
    return { items: isReminded ? [{ date: NIGHT.date, closesAt: NIGHT.closesAt, remindAt }] : [] };
  });
  server.listDormBuildings = (): Schema<'DormBuildingList'> => {
    const occupancy = {
      roomCount: dorm.rooms.length,
      bedCount: dorm.rooms.reduce((sum, room) => sum + room.bedCount, 0),
      residentCount: dorm.rooms.flatMap(room => room.residents).length,
    };
    const items = dorm.building
      ? [{ ...dorm.building, ...occupancy, totals: countTotals(), lastNightTotals: null }]
      : [];
    return { ...NIGHT, lastNight: LAST_NIGHT, items, earliestStartDate: NIGHT.date, maxBedsPerRoom: 20 };
  };
  server.route('GET', '/dorm/buildings', server.listDormBuildings);
  server.route(
    'GET',
    '/dorm/roster',
    ({ user, query: { date = NIGHT.date, filter, search = '' } }): Schema<'DormRoster'> => {
      const isMatch = ({ student, status }) =>
        student.name.includes(search) && (filter === 'all' || status === 'pending' || status === 'absent');
      const rooms = dorm.rooms.map(room => ({
        buildingName: dorm.building.name,
        roomName: room.name,
        entries: room.residents.map(toEntry).filter(isMatch),
      }));
      return {
        ...NIGHT,
        items: date === NIGHT.date ? rooms.filter(room => room.entries.length > 0) : [],
        nextCursor: null,
        currentDate: NIGHT.date,
        markingOpensAt: MARKING_OPENS_AT,
        isClosed: hasPassed(NIGHT.closesAt),
        totals: countTotals(),
        canMarkPresent: hasPassed(MARKING_OPENS_AT),
        canMarkAbsent: hasPassed(MARKING_OPENS_AT) && user.role !== 'teacher',
        maxNoteLength: 200,
      };
    },
  );
  server.route('GET', '/dorm/roster/export', () => 'spreadsheet');
  server.route('POST', '/dorm/marks', ({ user, body: { studentIds, status, note } }) => {
    const isLate = status === 'checkedIn' && hasPassed(NIGHT.closesAt);
    studentIds.forEach(id =>
      dorm.checks.set(id, { status, note, isLate, markedBy: user, at: server.now.toISOString() }),
    );
  });
  registerManageRoutes(server);
}
