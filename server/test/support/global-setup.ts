import { createTemporaryDatabase } from '../../dev/database.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';

export default async function setUpDatabase(project) {
  const database = await createTemporaryDatabase();
  await migrateDatabase(database.url);
  project.provide('databaseUrl', database.url);
  return database.drop;
}
