import { Logger as WorkerLogger, run } from 'graphile-worker';
import { z } from 'zod';
import type { Logger } from './core/logger';
import type { Mailer } from './core/mailer';
import type { Settings } from './core/settings';
import { closeDatabase, connectDatabase } from './db/client';
import { deleteExpiredRows } from './services/expiry';
import { deliverSignInMail, requeueSignInMails, SIGN_IN_MAIL_TASK } from './services/sign-in-mail';

const WORKER_CONCURRENCY = 4;
const CRONTAB = `
*/10 * * * * delete_expired_rows ?max=1
* * * * * requeue_sign_in_mails ?max=1
`;
const mailPayloadSchema = z.object({ requestId: z.string() });

interface WorkerDependencies {
  settings: Settings;
  logger: Logger;
  mailer: Mailer;
}

/** Runs the job queue on a pool of its own, so that a flood of requests cannot delay mail. */
export async function startWorker(
  dependencies: WorkerDependencies
): Promise<{ stop: () => Promise<void> }> {
  const { settings, logger } = dependencies;
  const db = connectDatabase(settings.DATABASE_URL, { max: WORKER_CONCURRENCY });

  /** The queue stores and logs a failed job's message, and Drizzle's can quote an address. */
  async function runRedacted(task: Promise<void>): Promise<void> {
    try {
      await task;
    } catch (error) {
      logger.error({ error }, 'Job failed');
      throw new Error('Job failed: see the server log');
    }
  }

  const runner = await run({
    pgPool: db.$client,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => {
      if (level === 'error') logger.error(message);
    }),
    crontab: CRONTAB,
    taskList: {
      [SIGN_IN_MAIL_TASK]: (payload) =>
        runRedacted(
          deliverSignInMail({ ...dependencies, db }, mailPayloadSchema.parse(payload).requestId)
        ),
      requeue_sign_in_mails: () => runRedacted(requeueSignInMails(db)),
      delete_expired_rows: () => runRedacted(deleteExpiredRows(db)),
    },
  });

  return {
    stop: async () => {
      await runner.stop();
      await closeDatabase(db);
    },
  };
}
