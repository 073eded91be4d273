import { convert } from 'geo-coordinates-parser';
import { latLonSchema, type LatLon } from './schemas/common';

const DEGREES = String.raw`([+-]?\d{1,3}(?:[.,]\d+)?) ?°?`;
const DECIMAL_PAIR_PATTERN = new RegExp(
  `^[NS]? ?${DEGREES} ?[NS]?(?: ?[,;/] ?| )[EW]? ?${DEGREES} ?[EW]?$`,
  'i'
);

function parseDegrees(text: string, isNegativeHemisphere: boolean): number {
  const degrees = Number(text.replace(',', '.'));
  return isNegativeHemisphere ? -Math.abs(degrees) : degrees;
}

/** `convert` rejects whole degrees such as 0, and reads 47.14 as 47°14′. */
function parseDecimalDegrees(text: string): LatLon | null {
  const [, latText, lonText] = DECIMAL_PAIR_PATTERN.exec(text) ?? [];
  if (!latText || !lonText) return null;
  return {
    lat: parseDegrees(latText, /s/i.test(text)),
    lon: parseDegrees(lonText, /w/i.test(text)),
  };
}

function parseDegreesAndMinutes(text: string): LatLon | null {
  try {
    const { decimalLatitude, decimalLongitude } = convert(text);
    return { lat: decimalLatitude, lon: decimalLongitude };
  } catch {
    return null;
  }
}

/** Parses pasted coordinates, latitude first. Returns null for any other text. */
export function parseCoordinates(text: string): LatLon | null {
  if (!/\d/.test(text)) return null;
  const plainText = text
    .replace(/−/g, '-')
    .replace(/[\s()]+/g, ' ')
    .trim();
  const position = parseDecimalDegrees(plainText) ?? parseDegreesAndMinutes(plainText);
  return latLonSchema.safeParse(position).data ?? null;
}
