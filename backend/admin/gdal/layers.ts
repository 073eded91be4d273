import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { CommandError } from '../command-error';
import { readZipEntries } from '../input-file';
import { assertGeoJsonCrsIsCode, assertSelfContainedCrs } from './crs-guard';
import { toOpenOptionArgs, type InputFormat } from './formats';
import { runGdal } from './process';

export interface Layer {
  /** The name under which GDAL opens the file, or a Shapefile within it. */
  dataset: string;
  name: string;
  geometryType: string;
  featureCount: number;
  hasCrs: boolean;
  fields: string[];
  /** The one of `fields` that GDAL treats as the feature id, and not as an attribute. */
  featureIdField?: string;
}

const FIELD_PATTERN = /^(.+): \w+(?:\(\w+\))? \(\d+\.\d+\)/gm;

async function listZippedShapefiles(filePath: string): Promise<string[]> {
  const datasets: string[] = [];
  for await (const entry of readZipEntries(filePath)) {
    if (/\.shp$/i.test(entry.name)) datasets.push(`/vsizip/${resolve(filePath)}/${entry.name}`);
    if (/\.prj$/i.test(entry.name))
      assertSelfContainedCrs(await text(await entry.open()), filePath);
  }
  if (datasets.length === 0) throw new CommandError(`${filePath} contains no Shapefile (.shp).`);
  return datasets;
}

/** Checks the declared coordinate systems too, because GDAL resolves them as it opens a dataset. */
async function listDatasets(filePath: string, format: InputFormat): Promise<string[]> {
  if (format.name === 'zipped Shapefile') return listZippedShapefiles(filePath);
  if (format.name === 'GeoJSON') await assertGeoJsonCrsIsCode(filePath);

  const projectionPath = filePath.replace(/\.\w+$/, '.prj');
  if (format.name === 'CSV' && existsSync(projectionPath)) {
    assertSelfContainedCrs(await readFile(projectionPath, 'utf8'), filePath);
  }
  return [resolve(filePath)];
}

/** Parses one layer of the `ogrinfo` summary, which has no JSON form before GDAL 3.7. */
function parseLayer(dataset: string, summary: string, format: InputFormat): Layer {
  const attributes = Array.from(summary.matchAll(FIELD_PATTERN)).flatMap(
    ([, field]) => field ?? []
  );
  const mayHaveNumericIds =
    format.name === 'GeoJSON' && !attributes.some((field) => /^id$/i.test(field));
  const featureIdField = mayHaveNumericIds ? 'id' : /^FID Column = (.+)$/m.exec(summary)?.[1];
  return {
    dataset,
    name: summary.slice(0, summary.indexOf('\n')),
    geometryType: /^Geometry(?: \(.*\))?: (.+)$/m.exec(summary)?.[1] ?? 'None',
    featureCount: Number(/^Feature Count: (\d+)$/m.exec(summary)?.[1] ?? 0),
    hasCrs: /^Data axis to CRS axis mapping/m.test(summary) && !/CRS\["Undefined /.test(summary),
    fields: featureIdField ? [...new Set([...attributes, featureIdField])] : attributes,
    featureIdField,
  };
}

export async function listLayers(filePath: string, format: InputFormat): Promise<Layer[]> {
  const layers: Layer[] = [];
  for (const dataset of await listDatasets(filePath, format)) {
    const output = await runGdal({
      program: 'ogrinfo',
      args: [
        '-ro',
        '-so',
        '-al',
        '-nomd',
        '-noextent',
        ...toOpenOptionArgs(format.openOptions),
        dataset,
      ],
      drivers: format.drivers,
      filePath,
      failureMessage: `Cannot read ${filePath} as ${format.name}: it is truncated, damaged or in another format.`,
    });
    assertSelfContainedCrs(output.replaceAll(dataset, ''), filePath);
    const summaries = output.split(/^Layer name: /m).slice(1);
    layers.push(...summaries.map((summary) => parseLayer(dataset, summary, format)));
  }
  return layers;
}
