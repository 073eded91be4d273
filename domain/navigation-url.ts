import { measureDistanceM } from './geometry';
import { getEntranceName } from './labels';
import type { LatLon } from './schemas/common';
import type { EntranceFields } from './schemas/entrance';

const COORDINATE_DECIMALS = 7;

export const APPROXIMATE_DESTINATION_LABEL = 'Inside the area (approximate)';

export interface Destination extends LatLon {
  label: string;
}

export function toDestination(entrance: EntranceFields): Destination {
  return { lat: entrance.lat, lon: entrance.lon, label: getEntranceName(entrance) };
}

/** Returns a copy of `points`, nearest to `origin` first. With no origin the order is kept. */
export function sortByDistance<Point extends LatLon>(
  points: readonly Point[],
  origin: LatLon | null
): Point[] {
  if (!origin) return [...points];
  return [...points].sort((a, b) => measureDistanceM(origin, a) - measureDistanceM(origin, b));
}

/** `LAT,LON` with a decimal point and no exponent, in every locale. */
export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${lat.toFixed(COORDINATE_DECIMALS)},${lon.toFixed(COORDINATE_DECIMALS)}`;
}

/** `encodeURIComponent` leaves parentheses, which delimit the label in a `geo:` URL. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
}

/**
 * Builds the URL that opens a navigation app at `destination`. `platform` is React Native's
 * `Platform.OS`; any value but `android` and `ios` gets a link that every browser can open.
 */
export function buildNavigationUrl(destination: Destination, platform: string): string {
  const coordinates = formatCoordinates(destination);
  if (platform === 'android') {
    return `geo:${coordinates}?q=${coordinates}(${encodeLabel(destination.label)})`;
  }
  // No label in either link: Apple Maps and Google Maps would search for it by name.
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${coordinates}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${coordinates}`;
}
