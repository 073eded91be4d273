import type { LatLon } from './schemas/common';

const COMPASS_POINTS = [
  'North',
  'North-east',
  'East',
  'South-east',
  'South',
  'South-west',
  'West',
  'North-west',
];

/** Names the direction from `centre` to a nearby `point`. */
export function getCompassPoint(centre: LatLon, point: LatLon): string {
  const eastOffset = (point.lon - centre.lon) * Math.cos((centre.lat * Math.PI) / 180);
  const turns = Math.atan2(eastOffset, point.lat - centre.lat) / (2 * Math.PI);
  return COMPASS_POINTS.at(Math.round(turns * COMPASS_POINTS.length)) ?? '';
}
