import { CommandError, formatChoices } from '../command-error';
import type { Layer } from './layers';

const POINT_COLUMN_PATTERNS = [
  { x: /^(lon|long|lng|longitude)(\b|_)/i, y: /^(lat|latitude)(\b|_)/i, isWgs84: true },
  { x: /^(x|easting|east)(\b|_)/i, y: /^(y|northing|north)(\b|_)/i, isWgs84: false },
];

export interface PointColumns {
  x: string;
  y: string;
  isWgs84: boolean;
}

/** Prefers the exact spelling, and otherwise ignores case and surrounding spaces. */
function filterByName<Item>(items: Item[], getName: (item: Item) => string, name: string): Item[] {
  const exactMatches = items.filter((item) => getName(item) === name);
  if (exactMatches.length > 0) return exactMatches;
  return items.filter((item) => getName(item).trim().toLowerCase() === name.trim().toLowerCase());
}

function formatLayers(layers: Layer[]): string {
  return formatChoices(
    layers.map((layer) => `${layer.name} (${layer.featureCount} features, ${layer.geometryType})`)
  );
}

export function chooseLayer(layers: Layer[], requestedName: string | undefined): Layer {
  const [layer, ...others] =
    requestedName === undefined
      ? layers.filter(({ featureCount }) => featureCount > 0)
      : filterByName(layers, ({ name }) => name, requestedName);
  if (!layer && requestedName === undefined)
    throw new CommandError('The file has no features to import.');
  if (!layer)
    throw new CommandError(
      `The file has no layer "${requestedName}". Its layers:${formatLayers(layers)}`
    );
  if (others.length > 0) {
    throw new CommandError(
      `The file has several layers. Choose one with --layer:${formatLayers([layer, ...others])}`
    );
  }
  return layer;
}

/** Returns the field that the operator named, or else the only one that matches `defaultPattern`. */
export function chooseField(
  layer: Layer,
  requestedName: string | undefined,
  defaultPattern?: RegExp
): string | undefined {
  if (requestedName === undefined) {
    const matches = layer.fields.filter((field) => defaultPattern?.test(field.trim()));
    return matches.length === 1 ? matches[0] : undefined;
  }
  const [field] = filterByName(layer.fields, (name) => name, requestedName);
  if (field) return field;
  throw new CommandError(
    `The layer has no field "${requestedName}". Its fields:${formatChoices(layer.fields)}`
  );
}

export function createNameFieldError(layer: Layer): CommandError {
  return new CommandError(
    layer.fields.length > 0
      ? `Choose the field that holds the names with --name-field:${formatChoices(layer.fields)}`
      : 'The layer has no fields, and so no names. A Shapefile needs its .dbf in the archive.'
  );
}

export function chooseNameField(layer: Layer, requestedName: string | undefined): string {
  const field = chooseField(layer, requestedName, /^name$/i);
  if (!field) throw createNameFieldError(layer);
  return field;
}

/** For a CSV file that has no geometry column. */
export function choosePointColumns(layer: Layer): PointColumns {
  for (const patterns of POINT_COLUMN_PATTERNS) {
    const x = chooseField(layer, undefined, patterns.x);
    const y = chooseField(layer, undefined, patterns.y);
    if (x && y) return { x, y, isWgs84: patterns.isWgs84 };
  }
  throw new CommandError(
    'The first row must be a UTF-8 header with one latitude and one longitude column, x and y, or WKT. ' +
      `Remove any title row above it. The first row has:${formatChoices(layer.fields)}`
  );
}
