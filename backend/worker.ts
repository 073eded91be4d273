import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from './core/logger';
import { createMailer } from './core/mailer';
import type { Settings } from './core/settings';
import { closeDatabase, connectDatabase } from './db/client';
import { createTimeoutConfig } from './db/connection-config';
import { deleteExpiredRows } from './services/expiry';
import { deliverDueMails } from './services/sign-in-mail';

const POOL_CONFIG = { max: 2, connectionTimeoutMillis: 10_000, ...createTimeoutConfig(30_000) };
const MAIL_POLL_INTERVAL_MS = 250;
const SWEEP_INTERVAL_MS = 5 * 60 * 1000;

/** Runs the background jobs on a pool of their own, so that a flood of requests cannot delay mail. */
export function startWorker(settings: Settings, logger: Logger): { stop: () => Promise<void> } {
  const db = connectDatabase(settings.DATABASE_URL, POOL_CONFIG);
  const mailer = createMailer(settings);
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatJob(runJob: () => Promise<void>, intervalMs: number): Promise<void> {
    let hasFailed = false;
    while (!signal.aborted) {
      try {
        await runJob();
        hasFailed = false;
      } catch (error) {
        // One line for an outage, and not one for each poll.
        if (!hasFailed) logger.error({ error }, 'Background job failed');
        hasFailed = true;
      }
      await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const jobs = [
    repeatJob(() => deliverDueMails({ db, mailer, settings, logger }), MAIL_POLL_INTERVAL_MS),
    repeatJob(() => deleteExpiredRows(db), SWEEP_INTERVAL_MS),
  ];
  return {
    stop: async () => {
      controller.abort();
      await Promise.all(jobs);
      await closeDatabase(db);
    },
  };
}
