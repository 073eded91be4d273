import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { runImport } from '../../admin/run-import';
import { lockAreas } from '../../admin/staging/changed-areas';
import { insertArea } from '../support/fixtures';
import { startTestServer } from '../support/server';

// More than the server's pool holds.
const BLOCKED_WRITE_COUNT = 12;

const server = await startTestServer();
const { db, visitor } = server;
afterAll(() => server.close());

async function waitForBlockedWrite() {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await db.execute(query)).rowCount, { timeout: 60_000 });
}

/** Runs `action` while the writes wait for an import that holds `areaId`, then returns their result. */
async function runDuringImport<Result>(
  areaId: string,
  sendWrites: () => Promise<Result>,
  action: () => Promise<unknown>
) {
  let writes: Promise<Result> | undefined;
  await runImport(db, { filePath: '' }, async (tx) => {
    await lockAreas(tx, sql`${areaId}`);
    writes = sendWrites();
    await waitForBlockedWrite();
    await action();
    return {};
  });
  return writes;
}

describe('while an import holds an area', () => {
  test('ratings of it wait without blocking a search, and are then stored', async () => {
    const { id } = await insertArea(db);
    const members = await Promise.all(
      Array.from({ length: BLOCKED_WRITE_COUNT }, () => server.createMember())
    );
    await runDuringImport(
      id,
      () => Promise.all(members.map((member) => member.put(`/areas/${id}/rating`, { stars: 4 }))),
      async () => expect((await visitor.get('/areas?centre=47.14,9.52')).status).toBe(200)
    );
    expect((await visitor.get(`/areas/${id}`)).body.ratingCount).toBe(BLOCKED_WRITE_COUNT);
  });

  test('an account deletion waits without blocking other members’ writes', async () => {
    const [heldArea, otherArea] = [await insertArea(db), await insertArea(db)];
    const [leavingMember, otherMember] = [await server.createMember(), await server.createMember()];
    await leavingMember.put(`/areas/${heldArea.id}/rating`, { stars: 4 });
    const deletion = await runDuringImport(
      heldArea.id,
      () => leavingMember.delete('/account'),
      () => otherMember.put(`/areas/${otherArea.id}/rating`, { stars: 4 })
    );
    expect(deletion?.status).toBe(204);
    expect((await visitor.get(`/areas/${otherArea.id}`)).body.ratingCount).toBe(1);
  });
});
