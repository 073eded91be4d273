import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { runTransaction, type Database } from '@ferngate/backend/db/client';
import { users } from '@ferngate/backend/db/schema/users';
import { rebuildAreaIndex } from '@ferngate/backend/services/area-index';
import { upsertPlaces } from '@ferngate/backend/services/place-writes';
import { buildSearchColumns } from '@ferngate/domain/text';
import { sql } from 'drizzle-orm';
import { copyRows, formatCopyRow, toPolygonHex } from './copy';
import {
  generateAreas,
  SAMPLE_CREDIT,
  SAMPLE_MEMBERS,
  SAMPLE_SOURCE,
  type SampleArea,
  type SampleOptions,
} from './generate';
import { TOWNS } from './towns';

const BATCH_SIZE = 500;
const CONCURRENT_COPY_COUNT = 6;
const STAR_VALUES = [1, 2, 3, 4, 5];

interface CopyTable {
  target: string;
  formatRows: (area: SampleArea) => string[];
}

interface CopyBatch {
  target: string;
  rows: string[];
}

const COPY_TABLES: CopyTable[] = [
  {
    target: `areas (id, name, type, description, facts, search_name, search_text, geometry,
      rating_histogram, source, credit, created_at, updated_at)`,
    formatRows: ({ id, name, type, description, facts, ring, reviews, createdAt }) => {
      const { searchName, searchText } = buildSearchColumns({
        name,
        alternateNames: [],
        description,
      });
      const histogram = STAR_VALUES.map(
        (stars) => reviews.filter((review) => review.stars === stars).length
      );
      return [
        formatCopyRow([
          id,
          name,
          type,
          description,
          `{${facts}}`,
          searchName,
          searchText,
          toPolygonHex(ring),
          `{${histogram}}`,
          SAMPLE_SOURCE,
          SAMPLE_CREDIT,
          createdAt,
          createdAt,
        ]),
      ];
    },
  },
  {
    target: 'entrances (id, area_id, lat, lon, label, kind, source, created_at)',
    formatRows: (area) =>
      area.entrances.map(({ id, lat, lon, label, kind }) =>
        formatCopyRow([id, area.id, lat, lon, label, kind, SAMPLE_SOURCE, area.createdAt])
      ),
  },
  {
    target: 'ratings (area_id, user_id, stars, updated_at)',
    formatRows: (area) =>
      area.reviews.map(({ userId, stars, createdAt }) =>
        formatCopyRow([area.id, userId, stars, createdAt])
      ),
  },
  {
    target: 'comments (id, area_id, user_id, text, created_at)',
    formatRows: (area) =>
      area.reviews.flatMap(({ comment, userId, createdAt }) =>
        comment ? formatCopyRow([comment.id, area.id, userId, comment.text, createdAt]) : []
      ),
  },
];

async function* generateBatches(options: SampleOptions): AsyncGenerator<CopyBatch> {
  let areas: SampleArea[] = [];
  let generatedCount = 0;
  for (const area of generateAreas(options)) {
    areas.push(area);
    generatedCount++;
    if (areas.length < BATCH_SIZE && generatedCount < options.areaCount) continue;

    for (const { target, formatRows } of COPY_TABLES) {
      yield { target, rows: areas.flatMap(formatRows) };
      // Lets the sockets drain, so that PostgreSQL works while the next batch is generated.
      await setImmediate();
    }
    areas = [];
  }
}

/**
 * Loads the sample's members and areas into a migrated database, as a superuser. Batches commit one
 * by one on several connections, so discard the database if this does not finish.
 */
export async function copyAreas(db: Database, options: SampleOptions): Promise<void> {
  await db.insert(users).values(SAMPLE_MEMBERS).onConflictDoNothing();
  await Readable.from(generateBatches(options)).forEach(
    ({ target, rows }: CopyBatch) => copyRows(db, target, rows),
    { concurrency: CONCURRENT_COPY_COUNT }
  );
  await db.execute(sql`analyze areas, entrances`);
}

/** Like `copyAreas`, and also builds the search index. */
export async function seedAreas(db: Database, options: SampleOptions): Promise<void> {
  await copyAreas(db, options);
  await runTransaction(db, rebuildAreaIndex);
}

export async function seedTowns(db: Database): Promise<void> {
  await runTransaction(db, (tx) => upsertPlaces(tx, 'geonames', TOWNS));
}

/** Loads the gazetteer's real towns and the made-up areas around them. */
export async function seedSample(db: Database, options: SampleOptions): Promise<void> {
  await Promise.all([seedTowns(db), seedAreas(db, options)]);
  await db.execute(sql`vacuum analyze`);
}
