import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client';

const MAX_BATCH_LENGTH = 256 * 1024;

export interface BatchInserter<Row> {
  add: (row: Row) => Promise<void>;
  /** Inserts the remaining rows, and waits for every insert. */
  finish: () => Promise<void>;
}

/**
 * Passes rows to `buildInsert` as JSON arrays of bounded length. One batch is in flight while the
 * next is collected, so that GDAL and PostgreSQL work at the same time.
 */
export function createBatchInserter<Row>(
  tx: Transaction,
  buildInsert: (rowsJson: string) => SQL
): BatchInserter<Row> {
  let rows: string[] = [];
  let batchLength = 0;
  let pendingInsert: Promise<unknown> = Promise.resolve();

  async function sendBatch(): Promise<void> {
    await pendingInsert;
    pendingInsert = tx.execute(buildInsert(`[${rows.join(',')}]`)).execute();
    // The next await rethrows a failure; until then it must not count as unhandled.
    pendingInsert.catch(() => undefined);
    rows = [];
    batchLength = 0;
  }

  return {
    async add(row) {
      const json = JSON.stringify(row);
      rows.push(json);
      batchLength += json.length;
      if (batchLength >= MAX_BATCH_LENGTH) await sendBatch();
    },
    async finish() {
      await sendBatch();
      await pendingInsert;
    },
  };
}

/** Reads the rows of `query` through a cursor, so that memory does not grow with their count. */
export async function* readBatches<Row>(
  tx: Transaction,
  query: SQL,
  batchSize: number
): AsyncGenerator<Row[]> {
  await tx.execute(sql`declare batch_cursor no scroll cursor for ${query}`);
  for (;;) {
    const { rows } = await tx.execute(sql.raw(`fetch ${batchSize} from batch_cursor`));
    if (rows.length === 0) break;
    yield rows as Row[];
  }
  await tx.execute(sql`close batch_cursor`);
}
