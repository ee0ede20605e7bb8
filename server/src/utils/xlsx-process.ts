import { fork } from 'node:child_process';
import { extname } from 'node:path';
import type { xlsxTasks } from './xlsx.ts';

const TIMEOUT_MS = 60_000;
const MAX_HEAP_MB = 256;

// `.js` in a build; `.ts` in development and tests, where the child needs the loader too.
const extension = extname(import.meta.url);
const childUrl = new URL(`./xlsx-child${extension}`, import.meta.url);
const execArgv = [
  `--max-old-space-size=${MAX_HEAP_MB}`,
  ...(extension === '.ts' ? ['--import', import.meta.resolve('tsx')] : []),
];

type Tasks = typeof xlsxTasks;

/** Reads or writes a workbook without blocking this process's event loop or growing its heap. */
export function runXlsxTaskInChildProcess<Name extends keyof Tasks>(
  taskName: Name,
  input: Parameters<Tasks[Name]>[0],
): Promise<Awaited<ReturnType<Tasks[Name]>>> {
  return new Promise((resolve, reject) => {
    const child = fork(childUrl, {
      execArgv,
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: TIMEOUT_MS,
    });
    child.once(
      'message',
      (reply: { output: Awaited<ReturnType<Tasks[Name]>> } | { errorMessage: string }) => {
        if ('output' in reply) resolve(reply.output);
        else reject(new Error(reply.errorMessage));
        child.disconnect();
      },
    );
    child.on('error', reject);
    child.once('exit', (code, signal) =>
      reject(new Error(`The xlsx ${taskName} process ended with ${signal ?? code}`)),
    );
    child.send({ taskName, input });
  });
}
