import type { LatLon } from '@ferngate/domain/schemas/common';
import type { Position, Ring } from '@ferngate/domain/schemas/geometry';
import { isOnLand } from './land';
import type { Random } from './random';
import type { Region } from './regions';

const METRES_PER_DEGREE = 111_195;
const FULL_TURN = 2 * Math.PI;
const HARMONICS = [2, 3, 4, 5, 7];
const MAX_POSITION_ATTEMPTS = 20;
// 0.5 would spread the areas evenly over a region; more gathers them towards its centre.
const RADIAL_EXPONENT = 0.6;

/** A flat approximation, which is enough for made-up positions and is fast for a million. */
function offsetPoint(origin: LatLon, eastM: number, northM: number): LatLon {
  const lat = origin.lat + northM / METRES_PER_DEGREE;
  const lon = origin.lon + eastM / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180));
  return { lat: Math.round(lat * 1e6) / 1e6, lon: Math.round(lon * 1e6) / 1e6 };
}

/** Each attempt is nearer the centre, since a small island may be missing from the land data. */
export function generatePosition(random: Random, region: Region): LatLon {
  for (let attempt = 0; ; attempt++) {
    const distanceM = region.radiusM * 0.9 ** attempt * random.nextFloat() ** RADIAL_EXPONENT;
    const angle = random.nextFloat(0, FULL_TURN);
    const position = offsetPoint(
      region.centre,
      distanceM * Math.cos(angle),
      distanceM * Math.sin(angle)
    );
    if (attempt === MAX_POSITION_ATTEMPTS || isOnLand(position)) return position;
  }
}

/**
 * Returns a closed ring whose radius varies with the angle as a sum of waves, then is squashed and
 * rotated. Such a ring is star-shaped about `centre`, so it never crosses itself.
 */
export function generateRing(random: Random, centre: LatLon, radiusM: number): Ring {
  const vertexCount = random.nextBoolean(0.02)
    ? random.nextInteger(40, 120)
    : random.nextInteger(20, 32);
  const waves = HARMONICS.map((frequency) => ({
    frequency,
    amplitude: random.nextFloat(0.1, 0.6) / frequency,
    phase: random.nextFloat(0, FULL_TURN),
  }));
  const aspectRatio = random.nextFloat(0.45, 1);
  const rotation = random.nextFloat(0, FULL_TURN);
  const [cosine, sine] = [Math.cos(rotation), Math.sin(rotation)];

  const vertices: Position[] = [];
  for (let index = 0; index < vertexCount; index++) {
    const angle = (FULL_TURN * (index + random.nextFloat(-0.25, 0.25))) / vertexCount;
    const waveSum = waves.reduce(
      (sum, wave) => sum + wave.amplitude * Math.sin(wave.frequency * angle + wave.phase),
      0
    );
    const distanceM = radiusM * Math.exp(waveSum);
    const x = distanceM * Math.cos(angle);
    const y = distanceM * Math.sin(angle) * aspectRatio;
    const { lat, lon } = offsetPoint(centre, x * cosine - y * sine, x * sine + y * cosine);
    vertices.push([lon, lat]);
  }
  return [...vertices, ...vertices.slice(0, 1)];
}
