import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { getEntranceName } from './labels';
import type { AreaCard } from './schemas/area';

const M2_PER_HECTARE = 10_000;
const M2_PER_KM2 = 1_000_000;
const MINUTE_MS = 60_000;

const integerFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 0 });
const decimalFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 1 });

/** `650 m`, `1.8 km`, `24 km`. */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return `${roundedM} m`;
  const format = distanceM < 20_000 ? decimalFormat : integerFormat;
  return `${format.format(distanceM / 1000)} km`;
}

/** `650 m to North gate`, or the distance alone for an area with no entrance. */
export function formatAccess(card: Pick<AreaCard, 'distanceM' | 'nearestEntrance'>): string {
  const distance = formatDistance(card.distanceM);
  return card.nearestEntrance
    ? `${distance} to ${getEntranceName(card.nearestEntrance)}`
    : distance;
}

/** `850 m²`, `12.4 ha`, `1.4 km²`. The unit is chosen after rounding. */
export function formatSize(sizeM2: number): string {
  if (Math.round(sizeM2) < M2_PER_HECTARE) return `${integerFormat.format(sizeM2)} m²`;
  const hectares = Math.round((sizeM2 / M2_PER_HECTARE) * 10) / 10;
  if (hectares < M2_PER_KM2 / M2_PER_HECTARE) return `${decimalFormat.format(hectares)} ha`;
  return `${decimalFormat.format(sizeM2 / M2_PER_KM2)} km²`;
}

/** Rounds half up to one decimal. `toFixed` alone would show 4.35 as 4.3. */
export function formatRating(ratingAvg: number): string {
  return (Math.round(ratingAvg * 10) / 10).toFixed(1);
}

/** `1 corner`, `1,200 corners`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${integerFormat.format(count)} ${count === 1 ? singular : plural}`;
}

/** `3 days ago`. A timestamp ahead of a slow clock reads `just now`. */
export function formatAge(timestamp: string | number, nowMs = Date.now()): string {
  const timeMs = new Date(timestamp).getTime();
  if (nowMs - timeMs < MINUTE_MS) return 'just now';
  return formatDistanceStrict(timeMs, nowMs, { addSuffix: true, roundingMethod: 'floor' });
}
