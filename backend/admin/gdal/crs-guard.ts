import { createReadStream } from 'node:fs';
import { Tokenizer, TokenType } from '@streamparser/json';
import { CommandError, getErrorMessage } from '../command-error';

const CRS_KEY_PATTERN = /^crs(\0|$)/i;
const CRS_KEYWORD_PATTERN = /^(type|name|properties|code|urn|epsg|ogc|\d+)$/i;
const CRS_NAME_PATTERN =
  /^((urn:ogc:def:crs:)?(EPSG|ESRI|OGC|CRS):[\w.:]+|https?:\/\/www\.opengis\.net\/def\/crs\/\w+\/[\d.]+\/\w+)$/i;
// PROJ opens the files that these name: an init file, or a grid that is given by its path.
const FILE_REFERENCE_PATTERN =
  /\b(init|file|model)\s*=|DICT:|(grids\s*=|PROJ4_GRIDS"|PARAMETERFILE)[^\]]*[/\\]/i;

/** Throws if a WKT or PROJ definition names a file. */
export function assertSelfContainedCrs(definition: string, filePath: string): void {
  if (FILE_REFERENCE_PATTERN.test(definition)) {
    throw new CommandError(
      `The coordinate system of ${filePath} refers to another file or a URL, which an import does not read.`
    );
  }
}

/**
 * Throws unless every `crs` object names its system by code. GDAL would fetch a link, open a file
 * that a name refers to, and silently read an unknown name as WGS 84.
 */
export async function assertGeoJsonCrsIsCode(filePath: string): Promise<void> {
  const tokenizer = new Tokenizer();
  let followsCrsKey = false;
  let crsDepth = 0;
  tokenizer.onToken = ({ token, value }) => {
    if (token === TokenType.LEFT_BRACE && (followsCrsKey || crsDepth > 0)) crsDepth += 1;
    if (token === TokenType.RIGHT_BRACE && crsDepth > 0) crsDepth -= 1;
    if (token !== TokenType.COLON)
      followsCrsKey = token === TokenType.STRING && CRS_KEY_PATTERN.test(String(value));
    if (token !== TokenType.STRING || crsDepth === 0) return;
    if (!CRS_KEYWORD_PATTERN.test(String(value)) && !CRS_NAME_PATTERN.test(String(value))) {
      throw new CommandError(
        `The "crs" of ${filePath} has ${JSON.stringify(value)}, but must name a code such as EPSG:3006.`
      );
    }
  };

  try {
    for await (const chunk of createReadStream(filePath)) tokenizer.write(chunk);
  } catch (error) {
    if (error instanceof CommandError) throw error;
    throw new CommandError(
      `Cannot read ${filePath} as GeoJSON: it is damaged, not UTF-8 or in another format.\n${getErrorMessage(error)}`
    );
  }
}
