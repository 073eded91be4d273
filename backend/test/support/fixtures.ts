import { randomUUID } from 'node:crypto';
import { createPolygon, movePoint, toPosition } from '@ferngate/domain/geometry';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { Outline } from '@ferngate/domain/schemas/geometry';
import { buildSearchColumns } from '@ferngate/domain/text';
import { getFirstRow, runTransaction, type Database } from '../../db/client';
import { toGeometrySql } from '../../db/column-types';
import { areas } from '../../db/schema/areas';
import { comments } from '../../db/schema/comments';
import { entrances } from '../../db/schema/entrances';
import { users } from '../../db/schema/users';
import { toUser } from '../../services/account';
import { selectAreasById } from '../../services/area-detail';
import { refreshAreaIndex } from '../../services/area-index';
import { setRating } from '../../services/ratings';
import { createSession } from '../../services/sessions';

export const DEFAULT_CENTRE = { lat: 47.14, lon: 9.52 };

export function createSquare(centre: LatLon = DEFAULT_CENTRE, sideM = 200) {
  return createPolygon(
    [315, 225, 135, 45].map((bearing) => toPosition(movePoint(centre, sideM / Math.SQRT2, bearing)))
  );
}

/** Inserts a member with a session, as if they had just signed in by link. */
export async function insertMember(
  db: Database,
  overrides: Partial<typeof users.$inferInsert> = {}
) {
  const suffix = randomUUID().slice(0, 8);
  const rows = await db
    .insert(users)
    .values({
      email: `member-${suffix}@example.org`,
      displayName: `Member ${suffix}`,
      ...overrides,
    })
    .returning();
  const user = toUser(getFirstRow(rows));
  return { ...user, token: await createSession(db, { userId: user.id, createdByLink: true }) };
}

export interface AreaFixture extends Partial<Omit<typeof areas.$inferInsert, 'geometry'>> {
  /** The centre of a 200 m square, and the default position of each entrance. */
  centre?: LatLon;
  geometry?: Outline;
  entrances?: Partial<typeof entrances.$inferInsert>[];
  /** One rating each, by new members. */
  stars?: number[];
}

export async function insertArea(db: Database, fixture: AreaFixture = {}) {
  const {
    centre = DEFAULT_CENTRE,
    geometry = createSquare(centre),
    entrances: entranceFixtures = [{}],
    stars = [],
    ...overrides
  } = fixture;
  const row = {
    id: randomUUID(),
    name: 'Test Wood',
    type: 'forest' as const,
    description: '',
    alternateNames: [],
    ...overrides,
  };

  await runTransaction(db, async (tx) => {
    await tx
      .insert(areas)
      .values({ ...row, ...buildSearchColumns(row), geometry: toGeometrySql(geometry) });
    for (const entrance of entranceFixtures) {
      await tx.insert(entrances).values({
        ...centre,
        label: 'Main gate',
        kind: 'gate',
        authorId: row.authorId,
        source: row.source,
        ...entrance,
        areaId: row.id,
      });
    }
    await refreshAreaIndex(tx, [row.id]);
  });
  for (const value of stars) await setRating(db, await insertMember(db), row.id, { stars: value });
  return getFirstRow(await selectAreasById(db, null, [row.id]));
}

export async function insertComment(
  db: Database,
  fixture: Partial<typeof comments.$inferInsert> & { areaId: string }
) {
  return getFirstRow(
    await db
      .insert(comments)
      .values({ text: 'A quiet walk.', ...fixture })
      .returning()
  );
}
