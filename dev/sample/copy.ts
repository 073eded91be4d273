import { pipeline } from 'node:stream/promises';
import type { Database } from '@ferngate/backend/db/client';
import type { Ring } from '@ferngate/domain/schemas/geometry';
import { from as copyFrom } from 'pg-copy-streams';

// Little-endian EWKB: a polygon with SRID 4326 and one ring.
const POLYGON_HEADER_HEX = '0103000020E610000001000000';

/** PostGIS parses this several times faster than GeoJSON or WKT. */
export function toPolygonHex(ring: Ring): string {
  const buffer = Buffer.allocUnsafe(4 + 16 * ring.length);
  let offset = buffer.writeUInt32LE(ring.length);
  for (const [lon, lat] of ring) {
    offset = buffer.writeDoubleLE(lon, offset);
    offset = buffer.writeDoubleLE(lat, offset);
  }
  return POLYGON_HEADER_HEX + buffer.toString('hex');
}

/** Escapes nothing: generated values hold no tab, line break or backslash. */
export function formatCopyRow(values: (string | number)[]): string {
  return `${values.join('\t')}\n`;
}

/** Streams rows in COPY's text format into `target`, a table name followed by its column list. */
export async function copyRows(db: Database, target: string, rows: string[]): Promise<void> {
  const client = await db.$client.connect();
  try {
    // Skips the foreign key triggers, so that a table can load at the same time as its parent.
    await client.query(
      'begin; set local session_replication_role = replica; set local synchronous_commit = off'
    );
    await pipeline([rows.join('')], client.query(copyFrom(`copy ${target} from stdin`)));
    await client.query('commit');
    client.release();
  } catch (error) {
    client.release(true);
    throw error;
  }
}
