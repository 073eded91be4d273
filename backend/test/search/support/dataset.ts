import { Random } from '@ferngate/dev/sample/random';
import { movePoint } from '@ferngate/domain/geometry';
import { AREA_TYPES, VISIT_FACTS } from '@ferngate/domain/schemas/area';
import type { LatLon } from '@ferngate/domain/schemas/common';
import { ENTRANCE_KINDS } from '@ferngate/domain/schemas/entrance';
import { buildSearchColumns } from '@ferngate/domain/text';
import { wrapLongitude } from '@ferngate/domain/viewport';
import { sql } from 'drizzle-orm';
import { runTransaction, type Database } from '../../../db/client';
import { toGeometrySql } from '../../../db/column-types';
import { areas } from '../../../db/schema/areas';
import { entrances } from '../../../db/schema/entrances';
import { selectAreasById } from '../../../services/area-detail';
import { refreshAreaIndex } from '../../../services/area-index';
import { createSquare } from '../../support/fixtures';

/** A dense region, then the origin, the 180th meridian and the poles. */
export const REGIONS = [
  { centre: { lat: 47.14, lon: 9.52 }, areaCount: 1100 },
  { centre: { lat: 0, lon: 0 }, areaCount: 60 },
  { centre: { lat: 66, lon: 180 }, areaCount: 400 },
  { centre: { lat: 89.7, lon: 20 }, areaCount: 60 },
  { centre: { lat: -89.7, lon: -170 }, areaCount: 60 },
];

export const NAME_WORDS =
  'Oak Lake Blake Mill Millstone Wood Pinewood St Sankt Saint Stone Heron 12'.split(' ');
export const RARE_WORDS = 'Kingfisher Nightjar Wren Sundew Asphodel'.split(' ');
export const DESCRIPTION_WORDS = 'boardwalk walk quiet woodland lakeside oaks viewpoint'.split(' ');

export function movePointWrapped(origin: LatLon, distanceM: number, bearingDegrees: number) {
  const { lat, lon } = movePoint(origin, distanceM, bearingDegrees);
  return { lat, lon: wrapLongitude(lon) };
}

function generateWords(random: Random, words: string[], count: number) {
  return Array.from({ length: count }, () => random.pickItem(words)).join(' ');
}

function generateArea(random: Random, regionCentre: LatLon) {
  const id = random.nextUuid();
  const centre = movePointWrapped(
    regionCentre,
    random.nextFloat(0, 110_000),
    random.nextFloat(0, 360)
  );
  const sideM = random.nextBoolean(0.03) ? 15_000 : 300;
  const text = {
    name: `${random.pickItem(random.nextBoolean(0.03) ? RARE_WORDS : NAME_WORDS)} ${random.pickItem(NAME_WORDS)}`,
    alternateNames: random.nextBoolean(0.1) ? [generateWords(random, NAME_WORDS, 2)] : [],
    description: generateWords(random, DESCRIPTION_WORDS, random.nextInteger(0, 2)),
  };
  return {
    id,
    ...text,
    ...buildSearchColumns(text),
    type: random.pickItem(AREA_TYPES),
    status: random.nextBoolean(0.05) ? ('hidden' as const) : ('active' as const),
    facts: VISIT_FACTS.filter(() => random.nextBoolean(0.4)),
    ratingHistogram: Array.from({ length: 5 }, () =>
      random.nextBoolean(0.12) ? random.nextInteger(1, 2) : 0
    ),
    geometry: createSquare(centre, sideM),
    entrances: Array.from({ length: random.nextInteger(0, 3) }, () => ({
      id: random.nextUuid(),
      areaId: id,
      label: '',
      kind: random.pickItem(ENTRANCE_KINDS),
      ...movePointWrapped(centre, sideM / 2 + 400, random.nextFloat(0, 360)),
    })),
  };
}

/** Inserts seeded random areas in `REGIONS`, and returns them in full. */
export async function insertDataset(db: Database, seed: number) {
  const random = new Random(seed);
  const rows = REGIONS.flatMap(({ centre, areaCount }) =>
    Array.from({ length: areaCount }, () => generateArea(random, centre))
  ).filter(({ geometry }) =>
    geometry.coordinates.flat().every(([lon, lat]) => Math.abs(lon) < 180 && Math.abs(lat) < 89.8)
  );
  const ids = rows.map(({ id }) => id);

  await runTransaction(db, async (tx) => {
    await tx
      .insert(areas)
      .values(rows.map((row) => ({ ...row, geometry: toGeometrySql(row.geometry) })));
    await tx.insert(entrances).values(rows.flatMap((row) => row.entrances));
    await refreshAreaIndex(tx, ids);
  });
  await db.execute(sql`analyze area_search, area_cards, area_cells`);
  return selectAreasById(db, null, ids);
}
