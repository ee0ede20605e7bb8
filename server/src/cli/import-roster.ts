import { open, readFile, rm } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { SchoolContext } from '../context.ts';
import { requireRow } from '../http/errors.ts';
import { idSchema, languageSchema, type Language } from '../http/schemas.ts';
import { issueImportActivationCodes } from '../modules/roster-import/activation-codes.ts';
import { applyImport } from '../modules/roster-import/apply.ts';
import { previewImport } from '../modules/roster-import/preview.ts';
import { listEntries } from '../modules/roster-import/queries.ts';
import { encodingSchema, type Encoding } from '../modules/roster-import/schemas.ts';
import { schoolCodeSchema } from '../modules/schools/schemas.ts';
import { schools } from '../modules/schools/tables.ts';
import { runCommand } from './command.ts';
import { formatRowError, formatSummary } from './roster-output.ts';

const USAGE = `
  npm run import-roster --prefix server -- --school HILLSIDE --file roster.xlsx [--encoding gb18030]
  npm run import-roster --prefix server -- --school HILLSIDE --apply PREVIEW_ID [--codes codes.xlsx] [--language zh]`;

/** npm runs a script in server/, and sets INIT_CWD to the directory in which the command was typed. */
function resolvePath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

async function previewFile(context: SchoolContext, path: string, encoding: Encoding): Promise<string> {
  const { id, summary, canApply } = await previewImport(
    context,
    { name: basename(path), encoding },
    await readFile(path),
  );
  if (summary.errors > 0) {
    const { items } = await listEntries(context, id, 'errors', { limit: summary.errors });
    throw new Error([formatSummary(summary), '', ...items.map(formatRowError)].join('\n'));
  }
  const nextStep = `To apply: npm run import-roster --prefix server -- --school ${context.school.code} --apply ${id}`;
  return `${formatSummary(summary)}\n\n${canApply ? nextStep : 'The school already matches this file.'}`;
}

/** Creates the file first: an existing or unwritable path then fails before any earlier code is voided. */
async function writeCodes(
  context: SchoolContext,
  importId: string,
  path: string,
  language: Language,
): Promise<void> {
  const file = await open(path, 'wx', 0o600);
  try {
    await file.writeFile((await issueImportActivationCodes(context, importId, language)).content);
  } catch (error) {
    await rm(path);
    throw error;
  } finally {
    await file.close();
  }
}

async function applyPreview(
  context: SchoolContext,
  importId: string,
  codesPath: string,
  language: Language,
): Promise<string> {
  const { status, summary } = await applyImport(context, importId);
  if (status !== 'applied') throw new Error(`Another process is applying import ${importId}`);
  const report = `Applied: ${summary.added} added, ${summary.changed} changed.`;
  if (summary.added === 0) return report;
  console.log(report);
  await writeCodes(context, importId, codesPath, language);
  return `Activation codes: ${codesPath}`;
}

await runCommand({
  usage: USAGE,
  optionsSchema: z.object({
    school: schoolCodeSchema,
    file: z.string().optional(),
    encoding: encodingSchema.default('utf-8'),
    apply: idSchema.optional(),
    codes: z.string().default('activation-codes.xlsx'),
    language: languageSchema.default('en'),
  }),
  async execute(baseContext, { school: schoolCode, file, encoding, apply, codes, language }) {
    const schoolRows = await baseContext.db.select().from(schools).where(eq(schools.code, schoolCode));
    const context = { ...baseContext, school: requireRow(schoolRows, `School ${schoolCode}`) };
    if (file && !apply) return previewFile(context, resolvePath(file), encoding);
    if (apply && !file) return applyPreview(context, apply, resolvePath(codes), language);
    throw new Error(`Pass either --file or --apply.\n\nUsage: ${USAGE}`);
  },
});
