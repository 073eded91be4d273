import { sql, TransactionRollbackError } from 'drizzle-orm';
import { ADVISORY_LOCKS } from '../db/advisory-locks';
import { runTransaction, type Database, type Transaction } from '../db/client';
import type { ImportReport } from './report';

/** The share of an import's time that reading its file takes. */
export const READ_PROGRESS = 0.6;

/** `fraction` is the estimated share of the whole import that is done, from 0 to 1. */
export type ProgressListener = (step: string, fraction: number) => void;

export interface ImportOptions {
  filePath: string;
  dryRun?: boolean;
  onProgress?: ProgressListener;
}

/** Runs `work` in one transaction, after any other import has ended. A dry run rolls it back. */
export async function runImport(
  db: Database,
  { dryRun, onProgress }: ImportOptions,
  work: (tx: Transaction) => Promise<ImportReport>
): Promise<ImportReport> {
  let report: ImportReport = {};
  try {
    await runTransaction(db, async (tx) => {
      onProgress?.('Waiting for other imports', 0);
      await tx.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.import})`);
      // PostGIS sends a notice for each invalid outline.
      await tx.execute(sql`set local client_min_messages = warning; set local work_mem = '64MB'`);
      report = await work(tx);
      if (dryRun) tx.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  onProgress?.('Done', 1);
  return report;
}
