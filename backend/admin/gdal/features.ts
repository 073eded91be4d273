import type { Geometry } from 'geojson';
import { CommandError } from '../command-error';
import { streamGdalOutput, type GdalCommand } from './process';

export interface Feature {
  /** Every value is text, and a null one is absent. */
  properties: Partial<Record<string, string>>;
  /** In WGS 84, with 7 decimals. */
  geometry: Geometry | null;
}

const OUTPUT_ARGS = [
  ['-f', 'GeoJSONSeq'],
  ['-dim', 'XY'],
  ['-nlt', 'CONVERT_TO_LINEAR'],
  ['-fieldTypeToString', 'All'],
  ['/vsistdout/'],
].flat();

interface GeoJsonFeature {
  id?: string | number;
  properties: Record<string, string | null>;
  geometry: Geometry | null;
}

function parseFeature(line: string, featureIdField: string | undefined): Feature {
  const { id, properties, geometry } = JSON.parse(line) as GeoJsonFeature;
  const feature: Feature = { properties: {}, geometry };
  if (featureIdField && id !== undefined) feature.properties[featureIdField] = String(id);
  for (const [field, value] of Object.entries(properties)) {
    if (value !== null)
      feature.properties[field] = typeof value === 'string' ? value : JSON.stringify(value);
  }
  return feature;
}

/** Streams features through ogr2ogr. `args` holds the dataset, its layers and any options. */
export async function* readFeatures(
  command: Omit<GdalCommand, 'program'>,
  featureIdField?: string
): AsyncGenerator<Feature> {
  const lines = streamGdalOutput({
    ...command,
    program: 'ogr2ogr',
    args: [...OUTPUT_ARGS, ...command.args],
    drivers: [...command.drivers, 'GeoJSONSeq'],
  });
  try {
    for await (const line of lines) yield parseFeature(line, featureIdField);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new CommandError(`${command.failureMessage}\nogr2ogr wrote an incomplete feature.`);
  }
}
