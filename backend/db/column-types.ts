import type { LatLon } from '@ferngate/domain/schemas/common';
import type { Outline } from '@ferngate/domain/schemas/geometry';
import { sql, type SQL } from 'drizzle-orm';
import {
  check,
  customType,
  timestamp,
  type AnyPgColumn,
  type CheckBuilder,
  type PgTimestampBuilderInitial,
} from 'drizzle-orm/pg-core';

/** Selected as hexadecimal EWKB. Write one with `toGeometrySql`. */
export const geometry = customType<{ data: string }>({ dataType: () => 'geometry' });
export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Millisecond precision, so that a value is unchanged by a round trip through `Date`. */
export function createTimestampColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function createLengthCheck(
  name: string,
  column: AnyPgColumn,
  length: { min: number; max: number }
): CheckBuilder {
  return check(
    name,
    sql`char_length(${column}) between ${sql.raw(`${length.min} and ${length.max}`)}`
  );
}

export function toGeometrySql(outline: Outline): SQL {
  return sql`ST_GeomFromGeoJSON(${JSON.stringify(outline)}::text)`;
}

export function toPointSql(point: LatLon): SQL {
  return sql`ST_SetSRID(ST_MakePoint(${point.lon}, ${point.lat}), 4326)`;
}

/** Formats a timestamp as `Date.toISOString` does, for JSON that PostgreSQL builds. */
export function toIsoStringSql(column: AnyPgColumn): SQL<string> {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
