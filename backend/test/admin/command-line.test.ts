import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { searchQuerySchema } from '@ferngate/domain/schemas/search';
import { eq, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { setUserRole } from '../../admin/roles';
import { ADVISORY_LOCKS } from '../../db/advisory-locks';
import { runTransaction } from '../../db/client';
import { users } from '../../db/schema/users';
import { searchAreas } from '../../services/area-search';
import { createSquare, insertArea, insertMember } from '../support/fixtures';
import { buildGeoJson, HAS_GDAL } from '../support/import-files';
import { createImportHarness } from '../support/import-harness';

const { db, databaseUrl, files, listAreas } = createImportHarness();

const MAIN_PATH = fileURLToPath(new URL('../../admin/main.ts', import.meta.url));
const IMPORT_ARGS = ['import-areas', 'my parks.geojson', '--source', 'agency', '--type', 'park'];
beforeAll(() => {
  files.writeFile(
    'my parks.geojson',
    buildGeoJson([{ name: 'Town Park', geometry: createSquare() }])
  );
});

function runAdmin(args: string[], environment: NodeJS.ProcessEnv = {}) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', MAIN_PATH, ...args], {
    env: { ...process.env, DATABASE_URL: databaseUrl, INIT_CWD: files.path, ...environment },
  });
}

async function getRole(userId: string) {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  return user?.role;
}

/** Blocks an import at its last write, runs `action`, and then kills the import. */
async function runDuringKilledImport(action?: () => Promise<void>) {
  await runTransaction(db, async (tx) => {
    await tx.execute(sql`lock table area_cards in share mode`);
    const command = runAdmin(IMPORT_ARGS);
    try {
      const blockedQuery = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'relation'`;
      await vi.waitUntil(async () => (await db.execute(blockedQuery)).rowCount, {
        timeout: 60_000,
        interval: 100,
      });
      await action?.();
    } finally {
      command.child.kill('SIGKILL');
      await expect(command).rejects.toMatchObject({ signal: 'SIGKILL' });
    }
  });
  // The import's lock is free once its transaction has ended.
  await db.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.import})`);
}

describe('roles', () => {
  test('promote makes a moderator, whatever the case of the address', async () => {
    const member = await insertMember(db);
    await runAdmin(['promote', member.email.toUpperCase()]);
    expect(await getRole(member.id)).toBe('moderator');
  });

  test('demote makes a member', async () => {
    const moderator = await insertMember(db, { role: 'moderator' });
    await runAdmin(['demote', moderator.email]);
    expect(await getRole(moderator.id)).toBe('member');
  });

  test('an unknown address is an error', async () => {
    await expect(setUserRole(db, 'nobody@example.org', 'moderator')).rejects.toThrow(
      'No account has'
    );
  });
});

test('an import without GDAL exits with 1 and says what to install', async () => {
  await expect(runAdmin(IMPORT_ARGS, { PATH: files.path })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Install GDAL'),
  });
});

describe.skipIf(!HAS_GDAL)('an import', () => {
  test('takes a path relative to the shell, shows progress and prints a summary', async () => {
    expect(await runAdmin(IMPORT_ARGS)).toEqual({
      stderr: expect.stringContaining('100%'),
      stdout: expect.stringContaining('Areas: 1 added, 0 updated, 0 unchanged, 0 skipped'),
    });
  });

  test('leaves the database as it was when it is killed', async () => {
    const area = await insertArea(db);
    await runDuringKilledImport();
    expect(await listAreas()).toEqual([area]);
  });

  test('does not block a search', async () => {
    const { id } = await insertArea(db);
    await runDuringKilledImport(async () => {
      const { items } = await searchAreas(db, searchQuerySchema.parse({ centre: '47.14,9.52' }));
      expect(items).toMatchObject([{ id }]);
    });
  });
});
