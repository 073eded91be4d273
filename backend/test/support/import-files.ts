import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const SHARED_DATA_DIRECTORY = fileURLToPath(new URL('../../../../shared/data', import.meta.url));

/** Always true under CI, where a missing GDAL must fail the tests and not skip them. */
export const HAS_GDAL =
  process.env.CI === 'true' || spawnSync('ogr2ogr', ['--version']).status === 0;

/** The real files are other people's, so they are kept beside the repository and not in it. */
export const HAS_SHARED_DATA = existsSync(SHARED_DATA_DIRECTORY);

export function getSharedDataPath(relativePath: string) {
  return join(SHARED_DATA_DIRECTORY, relativePath);
}

/** Names a temporary directory, which `create` makes. The file methods return a path. */
export function defineFileDirectory() {
  const directory = join(tmpdir(), `ferngate-import-${randomUUID()}`);
  return {
    path: directory,
    getPath: (fileName: string) => join(directory, fileName),
    writeFile(fileName: string, content: string | Buffer) {
      writeFileSync(join(directory, fileName), content);
      return join(directory, fileName);
    },
    convertFile(sourcePath: string, fileName: string, ...ogr2ogrArgs: string[]) {
      execFileSync('ogr2ogr', [...ogr2ogrArgs, join(directory, fileName), sourcePath], {
        stdio: 'pipe',
      });
      return join(directory, fileName);
    },
    create: () => mkdirSync(directory),
    remove: () => rmSync(directory, { recursive: true }),
  };
}

export function buildGeoJson(
  features: { geometry: object | null; [property: string]: unknown }[],
  members = {}
) {
  return JSON.stringify({
    type: 'FeatureCollection',
    ...members,
    features: features.map(({ geometry, ...properties }) => ({
      type: 'Feature',
      properties,
      geometry,
    })),
  });
}
