import { AREA_SIZE_M2, TEXT_LIMITS } from '@ferngate/domain/limits';
import type { AreaDetails } from '@ferngate/domain/schemas/area';
import { countCodePoints } from '@ferngate/domain/schemas/common';
import type { Ring } from '@ferngate/domain/schemas/geometry';
import { buildSearchColumns } from '@ferngate/domain/text';
import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { truncateText } from '../clean-text';
import { isPositionInRange, OUT_OF_RANGE_REASON } from '../feature-geometry';
import { recordSkip, type Tally } from '../report';
import { createBatchInserter } from './batches';
import { skipRowsByReason } from './sql-helpers';

export const NO_NAME_REASON = 'no name';

interface ImportedArea extends AreaDetails {
  sourceId: string | null;
  alternateNames: string[];
  polygons: Ring[][];
}

export interface AreaStager {
  add: (area: ImportedArea) => Promise<void>;
  /** Returns how many areas had a name and an outline, including those of the wrong size. */
  finish: () => Promise<number>;
}

function findSkipReason({ name, polygons }: ImportedArea): string | null {
  if (polygons.length === 0) return 'no polygon geometry';
  if (!polygons.flat().every((ring) => ring.every(isPositionInRange))) return OUT_OF_RANGE_REASON;
  if (!name) return NO_NAME_REASON;
  const minLength = TEXT_LIMITS.areaName.min;
  return countCodePoints(name) < minLength ? `name shorter than ${minLength} characters` : null;
}

function toStagedRow({ polygons, ...area }: ImportedArea): object {
  const name = truncateText(area.name, TEXT_LIMITS.areaName.max);
  const text = {
    name,
    // A truncated name stays searchable in full.
    alternateNames: [...new Set([area.name, ...area.alternateNames])].filter(
      (other) => other !== name
    ),
    description: truncateText(area.description, TEXT_LIMITS.areaDescription.max),
  };
  return {
    ...area,
    ...text,
    ...buildSearchColumns(text),
    outline: { type: 'MultiPolygon', coordinates: polygons },
  };
}

/** Repairs part by part, because ST_MakeValid on the whole turns an overlap of parts into a hole. */
function buildInsert(rowsJson: string): SQL {
  return sql`
    insert into staged_areas
      (source_id, name, type, description, facts, alternate_names, search_name, search_text, geometry)
    select "sourceId", name, type, description, facts, "alternateNames", "searchName", "searchText",
      ST_ForcePolygonCCW(ST_CollectionHomogenize(case when ST_IsValid(geometry) then geometry else (
        select ST_Union(ST_CollectionExtract(ST_MakeValid(geom), 3)) from ST_Dump(geometry)
      ) end))
    from json_to_recordset(${rowsJson}) as (
      "sourceId" text, name text, type area_type, description text, facts visit_fact[],
      "alternateNames" text[], "searchName" text, "searchText" text, outline text
    ), ST_GeomFromGeoJSON(outline) as geometry`;
}

/**
 * Clears an id that several names share, such as the 0 that ArcGIS gives every feature. Then joins
 * the features that still share an id, as the parts of one area.
 */
async function resolveRepeatedIds(tx: Transaction): Promise<void> {
  await tx.execute(sql`
    update staged_areas set source_id = null where source_id in (
      select source_id from staged_areas group by source_id having min(name) <> max(name))`);
  await tx.execute(sql`
    with repeated as (
      select source_id, min(position) as first_position from staged_areas
      group by source_id having count(*) > 1
    ), later_parts as (
      delete from staged_areas staged using repeated
      where staged.source_id = repeated.source_id and position > first_position
      returning first_position, geometry
    )
    update staged_areas set geometry = ST_ForcePolygonCCW(ST_Union(geometry, later_geometry))
    from (select first_position, ST_Union(geometry) as later_geometry from later_parts group by 1) parts
    where position = first_position`);
}

async function skipUnusableOutlines(tx: Transaction, tally: Tally): Promise<void> {
  const sizeM2 = sql`ST_Area(geometry::geography, false)`;
  const conditionsByReason = {
    'crosses the 180th meridian': sql`ST_XMax(geometry) - ST_XMin(geometry) >= 180`,
    [`too large (over ${AREA_SIZE_M2.max / 1e6} km²)`]: sql`${sizeM2} > ${AREA_SIZE_M2.max}`,
    [`too small (under ${AREA_SIZE_M2.min} m²)`]: sql`${sizeM2} < ${AREA_SIZE_M2.min}`,
    'repeated in the file': sql`position in (
      select unnest((array_agg(position order by position))[2:]) from staged_areas
      group by search_name, md5(ST_AsBinary(geometry)) having count(*) > 1)`,
  };
  await skipRowsByReason(
    tx,
    tally,
    { table: sql`staged_areas`, name: sql`name` },
    conditionsByReason
  );
}

/** Creates the table `staged_areas`, which after `finish` holds only areas that can be stored. */
export async function createAreaStager(tx: Transaction, tally: Tally): Promise<AreaStager> {
  await tx.execute(sql`
    create temporary table staged_areas (
      position serial primary key, area_id uuid, source_id text, name text, type area_type,
      description text, facts visit_fact[], alternate_names text[], search_name text,
      search_text text, geometry geometry
    ) on commit drop`);
  const inserter = createBatchInserter<object>(tx, buildInsert);
  let stagedCount = 0;

  return {
    async add(area) {
      const skipReason = findSkipReason(area);
      if (skipReason) return recordSkip(tally, skipReason, area.name || (area.sourceId ?? ''));
      stagedCount += 1;
      await inserter.add(toStagedRow(area));
    },
    async finish() {
      await inserter.finish();
      await tx.execute(sql`analyze staged_areas (position, area_id, source_id, name)`);
      await resolveRepeatedIds(tx);
      await skipUnusableOutlines(tx, tally);
      return stagedCount;
    },
  };
}
