import type { Point, Projection } from '@ferngate/domain/projection';
import { cityMapping } from 'city-timezones';

const MIN_SPACING = { x: 110, y: 44 };
// A town is named once the scale is below one metre per pixel for this many inhabitants.
const INHABITANTS_PER_METRE = 60;

const TOWNS_BY_POPULATION = [...cityMapping].sort((first, second) => second.pop - first.pop);

export interface TownLabel extends Point {
  name: string;
}

/** Returns the largest towns in view whose names do not crowd each other. */
export function placeTownLabels({ bbox, size, metresPerPixel, project }: Projection): TownLabel[] {
  const labels: TownLabel[] = [];
  for (const { city, lat, lng, pop } of TOWNS_BY_POPULATION) {
    if (pop < metresPerPixel * INHABITANTS_PER_METRE) break;
    if (lat < bbox[1] || lat > bbox[3]) continue;

    const { x, y } = project({ lat, lon: lng });
    if (x < 0 || x > size.width) continue;

    const isCrowded = labels.some(
      (label) => Math.abs(label.x - x) < MIN_SPACING.x && Math.abs(label.y - y) < MIN_SPACING.y
    );
    if (!isCrowded) labels.push({ name: city, x, y });
  }
  return labels;
}
