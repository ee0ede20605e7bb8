import { parseArgs } from 'node:util';
import { z } from 'zod';
import { parseConfig } from '../config.ts';
import type { BaseContext } from '../context.ts';
import { createDatabase } from '../db/client.ts';
import { createPool } from '../db/pool.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { createLogger } from '../logger.ts';
import { disconnectedPublisher } from '../realtime/events.ts';

interface Command<Options> {
  usage: string;
  /** Each key is the name of a `--key value` option. */
  optionsSchema: z.ZodType<Options> & z.ZodObject;
  /** Resolves to the text for standard output. */
  execute(context: BaseContext, options: Options): Promise<string>;
}

function parseOptions<Options>({ usage, optionsSchema }: Command<Options>): Options {
  const optionNames = Object.keys(optionsSchema.shape);
  const { values } = parseArgs({
    options: Object.fromEntries(optionNames.map(name => [name, { type: 'string' }] as const)),
  });
  const result = optionsSchema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map(issue => `--${issue.path.join('.')}: ${issue.message}`);
  throw new Error([...problems, '', `Usage: ${usage}`].join('\n'));
}

/** Drizzle's message contains the bound parameters, and a refused connection can have only a `code`. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error.cause) return describeError(error.cause);
  return 'code' in error && error.code === 'ECONNREFUSED'
    ? 'Cannot connect to PostgreSQL at DATABASE_URL'
    : error.message;
}

/** Validates the options, migrates the database at DATABASE_URL and runs `command`. Exits with 1 on failure. */
export async function runCommand<Options>(command: Command<Options>): Promise<void> {
  try {
    const options = parseOptions(command);
    const { DATABASE_URL } = parseConfig(process.env);
    await migrateDatabase(DATABASE_URL);
    const pool = createPool(DATABASE_URL, 4, createLogger('error'));
    const context = { db: createDatabase(pool), events: disconnectedPublisher, now: new Date() };
    console.log(await command.execute(context, options).finally(() => pool.end()));
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  }
}
