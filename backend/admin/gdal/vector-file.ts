import { CommandError } from '../command-error';
import { checkInputFile } from '../input-file';
import { READ_PROGRESS, type ImportOptions } from '../run-import';
import { chooseLayer, choosePointColumns } from './choices';
import { assertCsvSyntax, checkCsvRows } from './csv-checks';
import { readFeatures, type Feature } from './features';
import { getInputFormat, toOpenOptionArgs, type InputFormat } from './formats';
import { listLayers, type Layer } from './layers';

const GPX_LAYER_NAMES = { areas: ['tracks', 'routes'], entrances: ['waypoints'] };

export interface VectorFileOptions extends ImportOptions {
  layer?: string;
  where?: string;
  crs?: string;
}

export interface VectorFile {
  format: InputFormat;
  layer: Layer;
  /** Starts ogr2ogr when first iterated. */
  features: AsyncIterable<Feature>;
}

function buildSourceArgs(format: InputFormat, layer: Layer, options: VectorFileOptions): string[] {
  const columns =
    format.name === 'CSV' && layer.geometryType === 'None' ? choosePointColumns(layer) : null;
  const columnOptions = columns
    ? [`X_POSSIBLE_NAMES=${columns.x}`, `Y_POSSIBLE_NAMES=${columns.y}`]
    : [];
  const crs = options.crs ?? (columns?.isWgs84 ? 'EPSG:4326' : undefined);
  if (!crs && !layer.hasCrs) {
    throw new CommandError(
      'The file declares no coordinate system. Name it with --crs: EPSG:4326 for longitude and ' +
        'latitude, or the code of its grid, such as EPSG:27700.'
    );
  }
  return [
    ...toOpenOptionArgs([...format.openOptions, ...columnOptions]),
    ...(crs ? ['-s_srs', crs] : []),
    ...['-t_srs', 'EPSG:4326'],
    ...(format.name === 'GeoPackage' ? ['-preserve_fid'] : []),
    ...(options.where ? ['-where', options.where] : []),
    layer.dataset,
  ];
}

/** Omits the name of a dataset's only layer, which is often its file name and may start with "-". */
function buildLayerArgs(layer: Layer, layers: Layer[]): string[] {
  if (layers.filter(({ dataset }) => dataset === layer.dataset).length === 1) return [];
  if (layer.name.startsWith('-')) {
    throw new CommandError(`Rename the layer "${layer.name}": ogr2ogr would read it as an option.`);
  }
  return [layer.name];
}

function filterGpxLayers(layers: Layer[], names: string[]): Layer[] {
  const usableLayers = layers.filter(
    (layer) => names.includes(layer.name) && layer.featureCount > 0
  );
  if (usableLayers.length > 0) return usableLayers;
  throw new CommandError(
    `The file has no ${names.join(' or ')}. import-areas reads the tracks or routes of a GPX ` +
      'file, and import-entrances reads its waypoints.'
  );
}

async function* trackProgress(
  features: AsyncIterable<Feature>,
  layer: Layer,
  options: VectorFileOptions
): AsyncGenerator<Feature> {
  let featureCount = 0;
  for await (const feature of features) {
    featureCount += 1;
    options.onProgress?.('Reading features', (READ_PROGRESS * featureCount) / layer.featureCount);
    yield feature;
  }
  if (featureCount === 0) {
    throw new CommandError(
      options.where
        ? `No feature matches --where ${options.where}`
        : 'The file has no features to import.'
    );
  }
}

/** Inspects a file, and throws with the choices if its layer or coordinate system is ambiguous. */
export async function openVectorFile(
  options: VectorFileOptions,
  content: 'areas' | 'entrances'
): Promise<VectorFile> {
  const { filePath } = options;
  options.onProgress?.('Inspecting the file', 0);
  await checkInputFile(filePath);
  const format = getInputFormat(filePath);
  if (format.name === 'CSV') await assertCsvSyntax(filePath);
  const layers = await listLayers(filePath, format);
  const layer = chooseLayer(
    format.name === 'GPX' ? filterGpxLayers(layers, GPX_LAYER_NAMES[content]) : layers,
    options.layer
  );

  const features = readFeatures(
    {
      args: [...buildSourceArgs(format, layer, options), ...buildLayerArgs(layer, layers)],
      drivers: format.drivers,
      filePath,
      failureMessage: `Cannot read the features of ${filePath}.`,
    },
    layer.featureIdField
  );
  const checkedFeatures =
    format.name === 'CSV' ? checkCsvRows(features, layer, filePath) : features;
  return { format, layer, features: trackProgress(checkedFeatures, layer, options) };
}
