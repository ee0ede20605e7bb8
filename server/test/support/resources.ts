import { generateKeyPairSync, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { TEST_PASSWORD } from './factories.ts';
import { createTestSchool } from './test-school.ts';
import { uploadFile } from './uploads.ts';

export const ROSTER_CSV = Buffer.from(
  'Account number,Name,Role,Classes,Grade\n900001,Ana Silva,student,Class 9Z,9',
);
export const LEAVE = { type: 'leave', startsAt: '2027-03-05T09:00:00Z', endsAt: '2027-03-06T09:00:00Z' };
export const SLOTS = { date: '2027-03-02', startSlot: 4, endSlot: 6 };

const { publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const PUBLIC_KEY = publicKey.export({ type: 'spki', format: 'der' }).toString('base64');
const PHOTO = await sharp({ create: { width: 4, height: 4, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();

async function getBody(request) {
  const { status, body } = await request;
  if (status >= 400) throw new Error(`Creating a resource failed: ${JSON.stringify(body)}`);
  return body;
}

/** Each builder returns the value of the placeholder `$name`. */
function defineBuilders(school, { student, teacher, admin, terminal }, getValue) {
  const createId = async (user, path, body) =>
    (await getBody(user.post(path, { idempotencyKey: randomUUID(), ...body }))).id;
  const getId = async row => (await row).id;
  const createApprovedLeave = async period => {
    const id = await createId(student, '/oa/requests', { ...LEAVE, ...period, reason: 'Family' });
    await getBody(teacher.post('/approvals/decision', { kind: 'oa', id, decision: 'approved' }));
    return id;
  };

  return {
    key: () => randomUUID(),
    password: () => TEST_PASSWORD,
    publicKey: () => PUBLIC_KEY,
    schoolCode: () => school.code,
    accountNo: () => student.accountNo,
    refreshToken: () => student.refreshToken,
    room: () => getId(school.createRoom()),
    zone: () => getId(school.createZone()),
    emptyClass: () => getId(school.createClass()),
    emptyDorm: () => school.createDorm(),
    emptyBuilding: async () => (await getValue('emptyDorm')).building.id,
    emptyDormRoom: async () => (await getValue('emptyDorm')).room.id,
    session: async () => (await getBody(student.get('/me/sessions'))).items[0].id,
    activationCode: async () =>
      (await getBody(admin.post(`/admin/users/${student.id}/activation-code`))).code,
    pairingCode: async () =>
      (await getBody(admin.post(`/terminals/${terminal.id}/pairing-code`))).qrPayload.split(/[/:=]/).at(-1),
    booking: async () => createId(student, '/bookings', { ...SLOTS, roomId: await getValue('room') }),
    lesson: async () =>
      createId(teacher, '/lessons', {
        ...SLOTS,
        roomId: await getValue('room'),
        title: 'Lesson',
        skippedDates: [],
      }),
    async noShow() {
      await school.createTerminal({ roomId: await getValue('room') });
      const bookingId = await getValue('booking');
      school.setTime('2027-03-02T10:00+08:00');
      await school.runJobs();
      return bookingId;
    },
    closure: () =>
      createId(admin, '/admin/closures', { name: 'Holiday', startDate: '2027-04-01', endDate: '2027-04-02' }),
    cardNo: () =>
      getBody(admin.put(`/cards/${student.id}/number`, { cardNo: 'CARD0001' })).then(() => 'CARD0001'),
    topUp: () => createId(admin, `/cards/${student.id}/top-ups`, { amountCents: 10_000 }),
    payCode: () => createId(student, '/card/pay-codes'),
    async spend() {
      await getValue('topUp');
      const body = { idempotencyKey: 'K1', amountCents: 500, cardNo: await getValue('cardNo') };
      return (await getBody(terminal.post(`/terminals/${terminal.id}/spend`, body))).transactionId;
    },
    file: async () => (await getBody(uploadFile(teacher))).id,
    async notice() {
      const audience = { type: 'class', classIds: [await getValue('class')] };
      return createId(teacher, '/notices', {
        audience,
        title: 'Exams',
        body: 'Attached.',
        fileIds: [await getValue('file')],
      });
    },
    message: () => createId(teacher, '/messages', { recipientId: student.id, text: 'Hello' }),
    async notification() {
      await getValue('notice');
      return (await getBody(student.get('/notifications'))).items[0].id;
    },
    photo: async () => (await getBody(uploadFile(student, 'photo.jpg', PHOTO))).id,
    request: async () =>
      createId(student, '/oa/requests', { ...LEAVE, reason: 'Family', photoFileId: await getValue('photo') }),
    futureLeave: () => createApprovedLeave({}),
    currentLeave: () => createApprovedLeave({ startsAt: '2027-03-01T09:00:00Z' }),
    helpRequest: () => createId(student, '/help-requests', { position: { latitude: 31, longitude: 121 } }),
    rollCall: () => createId(admin, '/roll-calls', { kind: 'drill' }),
    rosterImport: async () => (await getBody(admin.post('/roster-imports?name=roster.csv', ROSTER_CSV))).id,
  };
}

/**
 * A school with one caller of each kind. `resolveRequest` replaces each `$name` in a request with the id of a
 * resource, which it creates on first use. `createdValues` holds what it has substituted.
 */
export async function createResourceSchool(options = {}) {
  const school = await createTestSchool({ time: '2027-03-01T21:00+08:00', ...options });
  const callers = { terminal: await school.createTerminal({ type: 'posMachine', merchantName: 'Canteen' }) };
  callers.reader = await school.createTerminal({ type: 'reader' });
  for (const role of ['student', 'teacher', 'dormManager', 'admin'])
    callers[role] = await school.createUser(role);
  const schoolClass = await school.createClass([callers.student, callers.teacher]);
  const dorm = await school.createDorm({
    residents: [callers.student],
    managers: [callers.dormManager],
    checkInStartDate: '2027-03-01',
  });

  const createdValues = new Map([
    ...Object.entries(callers).map(([name, caller]) => [name, caller.id]),
    ['class', schoolClass.id],
    ['building', dorm.building.id],
    ['dormRoom', dorm.room.id],
  ]);
  const builders = defineBuilders(school, callers, getValue);

  async function getValue(name) {
    if (!createdValues.has(name) || name === 'key') createdValues.set(name, await builders[name]());
    return createdValues.get(name);
  }

  async function resolveText(text) {
    let resolvedText = text;
    for (const [placeholder, name] of text.matchAll(/\$(\w+)/g))
      resolvedText = resolvedText.replace(placeholder, await getValue(name));
    return resolvedText;
  }

  async function resolveRequest({ path, body }) {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    return {
      path: await resolveText(path),
      body: isJson ? JSON.parse(await resolveText(JSON.stringify(body))) : body,
    };
  }

  return { school, callers: { ...callers, public: school.anonymous }, createdValues, resolveRequest };
}
