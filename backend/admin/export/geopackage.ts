import { sql } from 'drizzle-orm';
import { getFirstRow, type Transaction } from '../../db/client';
import { parseDatabaseUrl } from '../../db/connection-config';
import { runGdal } from '../gdal/process';
import { AREAS_QUERY, ENTRANCES_QUERY } from './queries';

const LAYER_ARGS = [
  ['-nln', 'areas', '-nlt', 'MULTIPOLYGON', '-sql', AREAS_QUERY.trim()],
  ['-update', '-nln', 'entrances', '-nlt', 'POINT', '-sql', ENTRANCES_QUERY.trim()],
];

/** Environment variables keep the password out of the process list. */
export function toLibpqEnvironment(databaseUrl: string): NodeJS.ProcessEnv {
  const { host, port, user, password, database } = parseDatabaseUrl(databaseUrl);
  const parameters = new URLSearchParams(databaseUrl.split('?')[1]);
  const variables = {
    PGHOST: host,
    PGPORT: port,
    PGUSER: user,
    PGPASSWORD: password,
    PGDATABASE: database,
    PGSSLMODE: parameters.get('sslmode'),
    PGSSLROOTCERT: parameters.get('sslrootcert'),
    PGSSLCERT: parameters.get('sslcert'),
    PGSSLKEY: parameters.get('sslkey'),
  };
  return Object.fromEntries(
    Object.entries(variables).flatMap(([name, value]) => (value ? [[name, String(value)]] : []))
  );
}

/** ogr2ogr reads the snapshot of `tx`, so that both layers show the same moment. */
export async function writeGeoPackage(
  tx: Transaction,
  databaseUrl: string,
  filePath: string
): Promise<void> {
  const { rows } = await tx.execute<{ id: string }>(sql`select pg_export_snapshot() as id`);
  const prelude = `BEGIN ISOLATION LEVEL REPEATABLE READ; SET TRANSACTION SNAPSHOT '${getFirstRow(rows).id}'`;
  for (const layerArgs of LAYER_ARGS) {
    await runGdal({
      program: 'ogr2ogr',
      args: [
        '-f',
        'GPKG',
        '-a_srs',
        'EPSG:4326',
        '-oo',
        `PRELUDE_STATEMENTS=${prelude}`,
        ...layerArgs,
        filePath,
        'PG:',
      ],
      drivers: ['GPKG', 'PostgreSQL'],
      environment: toLibpqEnvironment(databaseUrl),
      filePath,
      failureMessage: 'Cannot write the GeoPackage.',
    });
  }
}
