import { spawnSync } from 'node:child_process';
import { afterEach, expect, it, vi } from 'vitest';
import { findFreePort } from '../addresses';
import { createExtractDataSource } from '../data-sources';
import { buildDatabaseUrl, checkPostgresSetup } from '../postgres';
import { LOOPBACK_HOST } from '../serve';

afterEach(() => vi.unstubAllEnvs());

function addConnectionParameter(name: string, value: string) {
  const url = buildDatabaseUrl('postgres');
  const separator = url.includes('?') ? '&' : '?';
  vi.stubEnv('DATABASE_URL', `${url}${separator}${name}=${encodeURIComponent(value)}`);
}

it('stops `npm run dev` with the cause and the cure when no server responds', async () => {
  const port = await findFreePort(0, LOOPBACK_HOST);
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    env: { ...process.env, DATABASE_URL: `postgres://${LOOPBACK_HOST}:${port}` },
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([
    `No PostgreSQL server responds at ${LOOPBACK_HOST}, port ${port}.`,
    expect.stringContaining('sudo service postgresql start'),
    expect.stringContaining('npm run dev:fake'),
  ]);
});

it('gives the command that creates a missing role', async () => {
  addConnectionParameter('user', 'ferngate_missing_role');
  await expect(checkPostgresSetup()).rejects.toThrow(
    'createuser --superuser ferngate_missing_role'
  );
});

it('gives the command that makes a role a superuser', async () => {
  addConnectionParameter('options', '-c role=pg_monitor');
  await expect(checkPostgresSetup()).rejects.toThrow(/alter role ".+" superuser/);
});

it('refuses a DATABASE_URL of another kind', async () => {
  vi.stubEnv('DATABASE_URL', 'mysql://localhost/shop');
  await expect(checkPostgresSetup()).rejects.toThrow('DATABASE_URL is not a PostgreSQL URL');
});

it('takes only the server from DATABASE_URL, never its database', () => {
  vi.stubEnv('DATABASE_URL', 'postgres://ann@db.example:5433/production?sslmode=require');
  expect(buildDatabaseUrl('ferngate_dev')).toBe(
    'postgres://ann@db.example:5433/ferngate_dev?sslmode=require'
  );
});

it('names a missing extract by its path from the shell’s directory', async () => {
  vi.stubEnv('INIT_CWD', '/missing');
  await expect(createExtractDataSource('alps.osm.pbf')).rejects.toThrow(
    'Cannot read /missing/alps.osm.pbf (ENOENT)'
  );
});
