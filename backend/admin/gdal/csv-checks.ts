import { createReadStream } from 'node:fs';
import { CommandError } from '../command-error';
import { checkInputFile, readBytes } from '../input-file';
import { chooseField } from './choices';
import type { Feature } from './features';
import type { Layer } from './layers';

/** GDAL's CSV driver silently drops the rest of a row after a NUL. */
export async function assertNoNulBytes(filePath: string): Promise<void> {
  if (await createReadStream(filePath).some((chunk: Buffer) => chunk.includes(0))) {
    throw new CommandError(`${filePath} contains NUL bytes. Save it as UTF-8 text without them.`);
  }
}

/** Drops empty rows, and throws on the damage that GDAL's CSV driver accepts. */
export async function* checkCsvRows(
  rows: AsyncIterable<Feature>,
  layer: Layer,
  filePath: string
): AsyncGenerator<Feature> {
  const wktField = chooseField(layer, undefined, /^(wkt|geometry|geom|the_geom)$/i);
  let lastRow: Feature | undefined;
  let rowNumber = 1;
  for await (const row of rows) {
    rowNumber += 1;
    const wkt = wktField && row.properties[wktField]?.trim();
    if (wkt && !row.geometry) {
      throw new CommandError(
        `Row ${rowNumber} of ${filePath} has truncated or invalid WKT: ${wkt.slice(0, 40)}`
      );
    }
    lastRow = Object.values(row.properties).some((value) => value?.trim()) ? row : undefined;
    if (lastRow) yield lastRow;
  }

  const lastByte = await readBytes(filePath, (await checkInputFile(filePath)) - 1, 1);
  const lastField = layer.fields.at(-1) ?? '';
  if (lastRow && !(lastField in lastRow.properties) && !/[\r\n]/.test(lastByte.toString())) {
    throw new CommandError(
      `${filePath} is truncated: row ${rowNumber} ends before the column "${lastField}".`
    );
  }
}
