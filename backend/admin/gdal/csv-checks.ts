import { createReadStream } from 'node:fs';
import { CommandError } from '../command-error';
import { checkInputFile, readBytes, readLines } from '../input-file';
import { chooseField } from './choices';
import type { Feature } from './features';
import type { Layer } from './layers';

const EMPTY_FIRST_ROW_PATTERN = /^\uFEFF?[\r\n]/;
const QUOTED_TEXT_PATTERN = /"[^"]*"/g;
const QUOTE_AT_CELL_START_PATTERN = /(^|[,;\t]) *"/;

/** `unquotedLine` has no quoted text but for an open quote. Empty cells at the end do not count. */
function countCommaSeparatedCells(unquotedLine: string): number {
  const cells = unquotedLine.replace(/".*/s, '').split(',');
  return cells.findLastIndex((cell) => cell.trim()) + 1;
}

/**
 * Throws on the text that GDAL's CSV driver silently misreads. It drops what follows a NUL, joins
 * the rows after a stray quote into one cell, and shifts the cells after an unquoted comma.
 */
export async function assertCsvSyntax(filePath: string): Promise<void> {
  if (EMPTY_FIRST_ROW_PATTERN.test((await readBytes(filePath, 0, 4)).toString()))
    throw new CommandError(`${filePath} starts with an empty row. The header must come first.`);

  let maxCellCount: number | undefined;
  let isQuoteOpen = false;
  for await (const line of readLines(createReadStream(filePath), filePath)) {
    const createError = (fault: string, cure: string): CommandError =>
      new CommandError(`${filePath} has ${fault} in this row:\n  ${line.slice(0, 80)}\n${cure}`);
    const unquotedLine: string = (isQuoteOpen ? `"${line}` : line).replace(QUOTED_TEXT_PATTERN, '');
    isQuoteOpen = unquotedLine.includes('"');
    maxCellCount ??= /[;\t]/.test(unquotedLine) ? Infinity : unquotedLine.split(',').length;

    if (line.includes('\0')) throw createError('NUL bytes', 'Save it as UTF-8 text without them.');
    if (isQuoteOpen && !QUOTE_AT_CELL_START_PATTERN.test(unquotedLine))
      throw createError('a stray quotation mark', 'Double it, and quote the whole cell.');
    if (countCommaSeparatedCells(unquotedLine) > maxCellCount) {
      throw createError(
        'too many cells',
        'Remove any title row above the header, and quote each cell that contains a comma.'
      );
    }
  }
  if (isQuoteOpen) throw new CommandError(`${filePath} is truncated: a quoted cell never ends.`);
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
