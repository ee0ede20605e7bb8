// The server of one Playwright worker. It has its own database and reports its address over IPC.
import { createDevApp } from '../dev/app.ts';
import { createAdjustableClock } from '../dev/clock.ts';
import { createTemporaryDatabase } from '../dev/database.ts';
import { seedDemoSchool } from '../dev/demo/seed.ts';
import { parseConfig } from '../src/config.ts';
import { startServer } from '../src/server.ts';
import { createFactories, insertSchool, TEST_PASSWORD } from './support/factories.ts';

async function createCampus(db, schoolOverrides) {
  const school = await insertSchool(db, { emergencyPhone: '021 5550 0110', ...schoolOverrides });
  const factories = createFactories(db, school.id);
  const createLogin = async (role, name) => {
    const { id, accountNo } = await factories.createUser(role, { name });
    return { id, name, accountNo, schoolCode: school.code, password: TEST_PASSWORD };
  };
  const student = await createLogin('student', 'Lin Yue');
  const classmate = await createLogin('student', 'Chen Wei');
  const otherStudent = await createLogin('student', 'Omar Khan');
  const teacher = await createLogin('teacher', 'Zhang Hui');
  const dormManager = await createLogin('dormManager', 'Maria Costa');
  const admin = await createLogin('admin', 'Gao Lan');
  const schoolClass = await factories.createClass([student, classmate, teacher], { name: 'Class 10A' });
  await factories.createClass([otherStudent], { name: 'Class 11B', grade: 11 });

  const rooms = {
    P1: await factories.createRoom({ name: 'P1' }),
    P2: await factories.createRoom({ name: 'P2' }),
    lab: await factories.createRoom({
      name: 'Chemistry Lab 2',
      kind: 'lab',
      capacity: 24,
      location: 'Science Building 2F',
    }),
  };
  const dorm = await factories.createDorm({
    name: 'Maple Hall',
    residents: [student, classmate],
    managers: [dormManager],
  });
  const library = await factories.createZone({ name: 'Library, 2nd floor' });
  const terminals = {
    door: await factories.createTerminal({ name: 'P1 door', roomId: rooms.P1.id }),
    dorm: await factories.createTerminal({
      name: 'Maple Hall entrance',
      type: 'reader',
      dormBuildingId: dorm.building.id,
    }),
    reader: await factories.createTerminal({
      name: 'East entrance reader',
      type: 'reader',
      zoneId: library.id,
    }),
    payment: await factories.createTerminal({
      name: 'North Canteen till',
      type: 'posMachine',
      merchantName: 'North Canteen',
    }),
  };
  return {
    school,
    student,
    classmate,
    otherStudent,
    teacher,
    dormManager,
    admin,
    schoolClass,
    rooms,
    dorm,
    terminals,
  };
}

const database = await createTemporaryDatabase();
const clock = createAdjustableClock();
const server = await startServer({
  config: parseConfig({ DATABASE_URL: database.url, PORT: '0', LOG_LEVEL: 'error' }),
  clock,
  // Jobs run only when a test sets the clock.
  startWorker: async () => ({ stop: async () => {} }),
  buildApp: dependencies =>
    createDevApp(dependencies, clock)
      .post('/test/campus', async http =>
        http.json(await createCampus(dependencies.db, await http.req.json())),
      )
      .post('/test/demo', async http => {
        // An earlier test may have changed the demo school, or moved the clock past its bookings.
        await dependencies.db.execute('truncate schools cascade');
        await seedDemoSchool(dependencies);
        return http.body(null, 204);
      }),
});

process.send({ apiUrl: `http://127.0.0.1:${server.port}`, databaseUrl: database.url });
process.once('disconnect', async () => {
  await database.drop();
  process.exit();
});
