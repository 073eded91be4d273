import type { VisitFact } from '@ferngate/domain/schemas/area';
import type { EntranceKind } from '@ferngate/domain/schemas/entrance';
import { sql } from 'drizzle-orm';
import type { Geometry } from 'geojson';
import type { Transaction } from '../../db/client';
import { cleanText } from '../clean-text';
import { extractPolygons } from '../feature-geometry';
import { recordSkip, type Tally } from '../report';
import { createAreaStager, type AreaStager } from '../staging/area-staging';
import { createBatchInserter } from '../staging/batches';
import type { OsmElement } from './read-extract';
import {
  getAmenityFact,
  getAreaType,
  getEntranceKind,
  isAdministrativeBoundary,
  isClosedToWalkers,
  isEntranceClosed,
  isPlace,
  listAlternateNames,
  listAreaFacts,
  type Tags,
} from './tags';

interface ElementRole {
  role: EntranceKind | 'amenity' | 'place' | 'boundary';
  fact?: VisitFact;
  isClosed?: boolean;
  tags?: Tags;
}

function listRoles({ tags, geometry }: OsmElement): ElementRole[] {
  const roles: ElementRole[] = [];
  const kind = getEntranceKind(tags);
  // Closed paths and gates are kept, because each closes the other where they meet.
  if (kind) roles.push({ role: kind, isClosed: isEntranceClosed(tags, kind) });
  const fact = getAmenityFact(tags);
  if (fact) roles.push({ role: 'amenity', fact });
  if (geometry.type === 'Point' && isPlace(tags)) roles.push({ role: 'place', tags });
  if (geometry.type === 'MultiPolygon' && isAdministrativeBoundary(tags))
    roles.push({ role: 'boundary', tags });
  return roles;
}

async function stageArea(
  stager: AreaStager,
  { id, tags, geometry }: OsmElement,
  tally: Tally
): Promise<void> {
  const type = geometry.type === 'MultiPolygon' && tags.name ? getAreaType(tags) : undefined;
  if (!type) return;
  const name = cleanText(tags.name);
  if (isClosedToWalkers(tags)) return recordSkip(tally, 'closed to the public', name);
  await stager.add({
    sourceId: id,
    name,
    type,
    description: cleanText(tags.description ?? tags['description:en']),
    facts: listAreaFacts(tags),
    alternateNames: listAlternateNames(tags),
    polygons: extractPolygons(geometry),
  });
}

async function addAmenityFacts(tx: Transaction): Promise<void> {
  await tx.execute(sql`
    update staged_areas area set facts = array(
      select unnest(area.facts)
      union
      select fact from osm_elements amenity
      where role = 'amenity' and amenity.geometry && area.geometry
        and ST_Intersects(area.geometry, ST_Centroid(amenity.geometry))
      order by 1)`);
}

/** Stores the areas in `staged_areas`, and the elements around them in `osm_elements`. */
export async function stageExtract(
  tx: Transaction,
  elements: AsyncIterable<OsmElement>,
  areaTally: Tally
): Promise<void> {
  await tx.execute(sql`
    create temporary table osm_elements (
      id text, name text, role text, fact visit_fact, is_closed boolean, tags jsonb, geometry geometry
    ) on commit drop`);
  const areaStager = await createAreaStager(tx, areaTally);
  const inserter = createBatchInserter<
    ElementRole & { id: string; name: string; geometry: Geometry }
  >(
    tx,
    (rowsJson) => sql`
      insert into osm_elements
      select id, name, role, fact, "isClosed", tags,
        case when ST_Dimension(shape) = 2 then ST_MakeValid(shape) else shape end
      from json_to_recordset(${rowsJson}) as (
        id text, name text, role text, fact visit_fact, "isClosed" boolean, tags jsonb, geometry text
      ), ST_GeomFromGeoJSON(geometry) as shape`
  );

  for await (const element of elements) {
    await stageArea(areaStager, element, areaTally);
    const { id, tags, geometry } = element;
    for (const role of listRoles(element))
      await inserter.add({ ...role, id, name: cleanText(tags.name), geometry });
  }
  await inserter.finish();
  await areaStager.finish();
  await tx.execute(sql`
    create index on osm_elements using gist (geometry) where role = 'footpath';
    create index on osm_elements using gist (geometry) where role <> 'footpath';
    analyze osm_elements (role, is_closed)`);
  await addAmenityFacts(tx);
}
