import { escapeUTF8 } from 'entities/escape';
import { listParts, toLatLon } from './geometry';
import { getEntranceName } from './labels';
import type { Area } from './schemas/area';
import type { LatLon } from './schemas/common';
import type { EntranceFields } from './schemas/entrance';

export type GpxArea = Pick<
  Area,
  'name' | 'type' | 'description' | 'credit' | 'geometry' | 'interiorPoint'
> & {
  entrances: EntranceFields[];
};

export const GPX_HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Ferngate" xmlns="http://www.topografix.com/GPX/1/1">
`;
export const GPX_FOOTER = '</gpx>\n';

const COORDINATE_DECIMALS = 7;
const MAX_FILE_STEM_LENGTH = 60;
// XML 1.0 has no escape for a character outside these ranges.
const NON_XML_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Builds an element for each key of `textsByTag`, in order, and omits those with no text. */
function buildTextElements(textsByTag: Record<string, string | null | undefined>): string {
  return Object.entries(textsByTag)
    .map(([tag, text]) => {
      const xmlText = text?.replace(NON_XML_CHARACTER_PATTERN, '');
      return xmlText ? `<${tag}>${escapeUTF8(xmlText)}</${tag}>` : '';
    })
    .join('');
}

/** GPX coordinates are `xsd:decimal`, which has no exponent notation. */
function buildPointAttributes({ lat, lon }: LatLon): string {
  return `lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${lon.toFixed(COORDINATE_DECIMALS)}"`;
}

/** Builds a waypoint for each entrance, or one approximate waypoint for an area with none. */
export function buildGpxWaypoints(
  area: Omit<GpxArea, 'geometry' | 'type' | 'description'>
): string {
  const entrancePoints = area.entrances.map((entrance) => ({
    ...entrance,
    label: getEntranceName(entrance),
  }));
  const approximatePoint = {
    ...area.interiorPoint,
    label: 'approximate position',
    kind: undefined,
  };
  const waypoints = (entrancePoints.length > 0 ? entrancePoints : [approximatePoint]).map(
    (point) => {
      const details = buildTextElements({
        name: `${area.name} – ${point.label}`,
        src: area.credit,
        type: point.kind,
      });
      return `<wpt ${buildPointAttributes(point)}>${details}</wpt>`;
    }
  );
  return `${waypoints.join('')}\n`;
}

/** Builds one track, with a segment for each ring of the outline. */
export function buildGpxTrack(area: Omit<GpxArea, 'entrances' | 'interiorPoint'>): string {
  const details = buildTextElements({
    name: area.name,
    desc: area.description,
    src: area.credit,
    type: area.type,
  });
  const segments = listParts(area.geometry)
    .flat()
    .map((ring) => ring.map((position) => `<trkpt ${buildPointAttributes(toLatLon(position))}/>`))
    .map((points) => `<trkseg>${points.join('')}</trkseg>`);
  return `<trk>${details}${segments.join('')}</trk>\n`;
}

/** The GPX schema requires every waypoint to precede the first track. */
export function buildGpx(areas: GpxArea[]): string {
  return [
    GPX_HEADER,
    ...areas.map(buildGpxWaypoints),
    ...areas.map(buildGpxTrack),
    GPX_FOOTER,
  ].join('');
}

export function buildGpxFileName(name: string): string {
  const stem = (name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Ferngate']).join('-');
  return `${Array.from(stem).slice(0, MAX_FILE_STEM_LENGTH).join('')}.gpx`;
}
