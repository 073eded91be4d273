import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Geometry } from 'geojson';
import { CommandError } from '../command-error';
import { readFeatures, type Feature } from '../gdal/features';
import { checkInputFile, readBytes } from '../input-file';
import { NAMED_ELEMENT_FILTERS, UNNAMED_ELEMENT_FILTERS, type TagFilter, type Tags } from './tags';

const CONFIG_PATH = fileURLToPath(new URL('./osmconf.ini', import.meta.url));
const HEADER_LENGTH = 64;
const HEADER_PATTERN = /^\0.*OSMHeader|^\s*</s;
const HSTORE_PAIR_PATTERN = /"((?:[^"\\]|\\.)*)"=>"((?:[^"\\]|\\.)*)"/gs;

export interface OsmElement {
  /** Such as `way/123`. */
  id: string;
  tags: Tags;
  geometry: Geometry;
}

function toWhereClause(filters: TagFilter[]): string {
  return filters
    .flatMap((filter) => Object.entries(filter))
    .map(([key, values]) => `"${key}" in ('${values.join("','")}')`)
    .join(' or ');
}

function toElement(properties: Feature['properties'], geometry: Geometry): OsmElement {
  const {
    osm_id: osmId,
    osm_way_id: closedWayId,
    other_tags: otherTags = '',
    ...tags
  } = properties;
  for (const [, key = '', value = ''] of otherTags.matchAll(HSTORE_PAIR_PATTERN)) {
    tags[key] = value.replace(/\\(.)/gs, '$1');
  }
  if (geometry.type === 'Point') return { id: `node/${osmId}`, tags, geometry };
  const isRelation = geometry.type === 'MultiPolygon' && !closedWayId;
  return { id: isRelation ? `relation/${osmId}` : `way/${closedWayId ?? osmId}`, tags, geometry };
}

/** Returns the size in bytes. Throws unless the file starts like a PBF or an XML extract. */
export async function checkExtract(filePath: string): Promise<number> {
  const byteCount = await checkInputFile(filePath);
  if (!HEADER_PATTERN.test((await readBytes(filePath, 0, HEADER_LENGTH)).toString())) {
    throw new CommandError(`${filePath} is not an OpenStreetMap extract (.osm.pbf or .osm).`);
  }
  return byteCount;
}

/** GDAL's fast node index needs ids in ascending order, and fails with this message otherwise. */
export function isUnsortedExtractError(error: unknown): boolean {
  return error instanceof CommandError && error.message.includes('OSM_USE_CUSTOM_INDEXING');
}

/** Streams the elements that an import needs: first the nodes, then the ways and relations. */
export async function* readExtract(
  filePath: string,
  { isSorted }: { isSorted: boolean }
): AsyncGenerator<OsmElement> {
  const where = `${toWhereClause(UNNAMED_ELEMENT_FILTERS)} or (name is not null and (${toWhereClause(NAMED_ELEMENT_FILTERS)}))`;
  const features = readFeatures({
    args: ['-where', where, resolve(filePath), 'points', 'lines', 'multipolygons'],
    drivers: ['OSM'],
    environment: {
      OSM_CONFIG_FILE: CONFIG_PATH,
      OSM_USE_CUSTOM_INDEXING: isSorted ? 'YES' : 'NO',
      CPL_TMPDIR: tmpdir(),
    },
    filePath,
    failureMessage: `Cannot read ${filePath} as an OpenStreetMap extract: it is truncated, damaged or in another format.`,
  });
  for await (const { properties, geometry } of features) {
    if (geometry) yield toElement(properties, geometry);
  }
}
