import { Logger as WorkerLogger, run, type Runner } from 'graphile-worker';
import type pg from 'pg';
import type { AppDependencies } from '../http/app.ts';
import { modules } from '../modules/index.ts';
import { schools } from '../modules/schools/tables.ts';

/** Runs every job for every school. A failed job is logged and does not stop the others. */
export async function runDueJobs({ db, clock, events, logger }: AppDependencies): Promise<void> {
  const jobs = modules.flatMap(module => module.jobs);
  for (const school of await db.select().from(schools)) {
    for (const job of jobs) {
      try {
        await job({ db, events, school, now: clock.now() });
      } catch (error) {
        logger.error({ error, job: job.name, schoolId: school.id }, 'Job failed');
      }
    }
  }
}

/** Schedules `runDueJobs` each minute. Of several server processes, one takes each run. */
export function startJobWorker(pgPool: pg.Pool, dependencies: AppDependencies): Promise<Runner> {
  return run({
    pgPool,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => {
      if (level === 'error') dependencies.logger.error(message);
    }),
    crontab: '* * * * * run_due_jobs ?max=1',
    taskList: { run_due_jobs: () => runDueJobs(dependencies) },
  });
}
