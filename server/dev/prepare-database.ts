import { createDevDatabase } from './database.ts';

try {
  await createDevDatabase();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
