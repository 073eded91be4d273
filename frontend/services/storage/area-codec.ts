import { listParts } from '@ferngate/domain/geometry';
import { areaSchema, type Area } from '@ferngate/domain/schemas/area';
import type { Outline, Ring } from '@ferngate/domain/schemas/geometry';
import { decode, encode } from '@googlemaps/polyline-codec';
import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

/** Six decimals of a degree are about 11 cm. */
const COORDINATE_DECIMALS = 6;
const MIN_RING_LENGTH = 4;

/** An area whose rings are encoded polylines, at about a quarter of their size in JSON. */
const encodedAreaSchema = areaSchema.extend({
  sketch: z.string(),
  geometry: z.object({
    type: z.enum(['Polygon', 'MultiPolygon']),
    parts: z.array(z.array(z.string())),
  }),
});
type EncodedArea = z.infer<typeof encodedAreaSchema>;

export function countVertices(outline: Outline): number {
  return listParts(outline)
    .flat()
    .reduce((count, ring) => count + ring.length - 1, 0);
}

/** Keeps every nth vertex, and drops the parts and holes that this collapses. */
function downsampleParts(area: Area, maxVertexCount: number): Ring[][] {
  const step = Math.ceil(countVertices(area.geometry) / maxVertexCount);
  if (step <= 1) return listParts(area.geometry);

  const downsampleRing = (ring: Ring): Ring =>
    ring.filter((_, index) => index % step === 0 || index === ring.length - 1);
  const parts = listParts(area.geometry)
    .map((rings) => rings.map(downsampleRing))
    .filter(([exterior = []]) => exterior.length >= MIN_RING_LENGTH)
    .map((rings) => rings.filter((ring) => ring.length >= MIN_RING_LENGTH));
  return parts.length > 0 ? parts : [[area.sketch]];
}

function encodeRing(ring: Ring): string {
  return encode(ring, COORDINATE_DECIMALS);
}

function decodeRing(text: string): Ring {
  return decode(text, COORDINATE_DECIMALS);
}

function encodeArea(area: Area, maxVertexCount: number): EncodedArea {
  const parts = downsampleParts(area, maxVertexCount).map((rings) => rings.map(encodeRing));
  return {
    ...area,
    sketch: encodeRing(area.sketch),
    geometry: { type: area.geometry.type, parts },
  };
}

function decodeArea(area: EncodedArea): Area {
  const parts = area.geometry.parts.map((rings) => rings.map(decodeRing));
  const geometry: Outline =
    area.geometry.type === 'Polygon'
      ? { type: 'Polygon', coordinates: parts.flat() }
      : { type: 'MultiPolygon', coordinates: parts };
  return { ...area, sketch: decodeRing(area.sketch), geometry };
}

/** ASCII lets both directions skip UTF-8 conversion, which a phone may have to run in JavaScript. */
function escapeNonAscii(json: string): string {
  return json.replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
}

/** Returns deflated JSON in base64, since AsyncStorage takes only text. */
export function encodeAreas(areas: Area[], maxVertexCount: number): string {
  const json = JSON.stringify(areas.map((area) => encodeArea(area, maxVertexCount)));
  return fromByteArray(deflateSync(strToU8(escapeNonAscii(json), true), { level: 1 }));
}

/** Returns no areas for damaged text. */
export function decodeAreas(text: string): Area[] {
  try {
    const json = strFromU8(inflateSync(toByteArray(text)), true);
    return z.array(encodedAreaSchema).parse(JSON.parse(json)).map(decodeArea);
  } catch {
    return [];
  }
}
