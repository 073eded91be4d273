import { extname } from 'node:path';
import { CommandError } from '../command-error';

export interface InputFormat {
  name: 'GeoJSON' | 'zipped Shapefile' | 'GeoPackage' | 'KML' | 'GPX' | 'CSV';
  extensions: string[];
  drivers: string[];
  openOptions: string[];
}

const INPUT_FORMATS: InputFormat[] = [
  {
    name: 'GeoJSON',
    extensions: ['.geojson', '.json'],
    drivers: ['GeoJSON'],
    openOptions: ['DATE_AS_STRING=YES'],
  },
  { name: 'zipped Shapefile', extensions: ['.zip'], drivers: ['ESRI Shapefile'], openOptions: [] },
  { name: 'GeoPackage', extensions: ['.gpkg'], drivers: ['GPKG'], openOptions: [] },
  { name: 'KML', extensions: ['.kml'], drivers: ['LIBKML', 'KML'], openOptions: [] },
  { name: 'GPX', extensions: ['.gpx'], drivers: ['GPX'], openOptions: [] },
  {
    name: 'CSV',
    extensions: ['.csv', '.tsv'],
    drivers: ['CSV'],
    openOptions: ['HEADERS=YES', 'GEOM_POSSIBLE_NAMES=geometry,geom,the_geom'],
  },
];

export function getInputFormat(filePath: string): InputFormat {
  const extension = extname(filePath).toLowerCase();
  const format = INPUT_FORMATS.find(({ extensions }) => extensions.includes(extension));
  if (format) return format;
  const formatList = INPUT_FORMATS.map(
    ({ name, extensions }) => `${name} (${extensions.join(', ')})`
  );
  throw new CommandError(`${filePath} is not in a supported format: ${formatList.join(', ')}.`);
}

export function toOpenOptionArgs(openOptions: string[]): string[] {
  return openOptions.flatMap((option) => ['-oo', option]);
}
