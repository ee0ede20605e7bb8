import { randomUUID } from 'node:crypto';
import { Refusal } from './core';

const SYMPTOMS = ['cough', 'soreThroat', 'headache', 'runnyNose', 'fatigue', 'nausea', 'shortnessOfBreath'];
const STATUS_ORDER = ['flagged', 'pending', 'well'];
const CLASS_SUMMARY = { id: 'class-10a', name: 'Class 10A' };

/** Every student and teacher is in one class. */
export function registerHealthRoutes(server) {
  /** `{ userId, position, checkIn }` for each user and date. */
  server.healthRecords = [];
  const getToday = () => new Date(server.now.getTime() + 8 * 3_600_000).toISOString().slice(0, 10);
  const findRecord = (user, date) =>
    server.healthRecords.find(record => record.userId === user.id && record.checkIn.date === date);
  const listUsers = role => server.users.filter(user => user.role === role);

  function getClassHealth(date) {
    const students = listUsers('student').map(user => {
      const checkIn = findRecord(user, date)?.checkIn ?? null;
      const submittedStatus = checkIn?.flagged ? 'flagged' : 'well';
      return {
        id: user.id,
        name: user.name,
        accountNo: user.accountNo,
        checkIn,
        status: checkIn ? submittedStatus : 'pending',
      };
    });
    students.sort((a, b) => STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status));
    const counts = { total: students.length, well: 0, flagged: 0, onLeave: 0, pending: 0 };
    students.forEach(({ status }) => (counts[status] += 1));
    return { ...CLASS_SUMMARY, date, counts, students, remindedAt: null, canRemind: date === getToday() };
  }

  server.submitHealthCheckIn = (user, { tempC, symptoms = [], position = null }) => {
    if (tempC < 35 || tempC > 42) throw new Refusal(422, 'VALIDATION_FAILED');
    const previous = findRecord(user, getToday());
    const hasFever = tempC >= 37.3;
    const time = server.now.toISOString();
    const checkIn = {
      id: randomUUID(),
      date: getToday(),
      tempC,
      symptoms,
      hasFever,
      flagged: hasFever || symptoms.length > 0,
      hasLocation: position !== null,
      submittedAt: time,
      updatedAt: time,
    };
    server.healthRecords = [
      { userId: user.id, position, checkIn },
      ...server.healthRecords.filter(record => record !== previous),
    ];
    for (const teacher of listUsers('teacher')) {
      server.publishChange(teacher.id, 'health');
      if (checkIn.flagged && !previous?.checkIn.flagged) {
        const params = { alertKind: hasFever ? 'fever' : 'symptoms' };
        server.notifyUser(teacher.id, { kind: 'alertOpened', category: 'safety', urgent: true, params });
      }
    }
    return checkIn;
  };

  server.homeSections.push((user, home) => {
    home.healthCheckIn = findRecord(user, getToday())?.checkIn ?? null;
  });
  server.route('POST', '/health', ({ user, body }) => server.submitHealthCheckIn(user, body));
  server.route('GET', '/health', ({ user }) => ({
    items: server.healthRecords.filter(record => record.userId === user.id).map(record => record.checkIn),
    nextCursor: null,
  }));
  server.route('GET', '/health/today', ({ user }) => ({
    date: getToday(),
    checkIn: findRecord(user, getToday())?.checkIn ?? null,
    editableUntil: new Date(`${getToday()}T23:59+08:00`).toISOString(),
    flagRecipients: 'classTeachers',
    symptoms: SYMPTOMS,
    minTempC: 35,
    maxTempC: 42,
    feverTempC: 37.3,
  }));
  server.route('GET', '/health/classes', ({ query: { date } }) => {
    const { counts } = getClassHealth(date);
    return { date, counts, classes: [{ ...CLASS_SUMMARY, counts }] };
  });
  server.route('GET', '/health/classes/:id', ({ query }) => getClassHealth(query.date));
  server.route('POST', '/health/classes/:id/remind', () => ({
    recipientCount: getClassHealth(getToday()).counts.pending,
  }));
  server.route('GET', '/health/export', () => 'spreadsheet');
}
