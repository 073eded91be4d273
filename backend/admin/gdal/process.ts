import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { CommandError } from '../command-error';
import { readLines } from '../input-file';

// These keep a file from making GDAL read another file or a URL.
const ISOLATION_SETTINGS = {
  // libcurl rejects the scheme of this proxy before it opens a connection.
  GDAL_HTTP_PROXY: 'disabled://127.0.0.1',
  GDAL_HTTPS_PROXY: 'disabled://127.0.0.1',
  no_proxy: '',
  NO_PROXY: '',
  PROJ_NETWORK: 'OFF',
  LIBKML_EXTERNAL_STYLE: 'NO',
  OGR_SQLITE_STATIC_VIRTUAL_OGR: 'NO',
  SPATIALITE_LOAD: 'NO',
};

// GDAL exits with 0 after some errors, and only warns of a coordinate that is not a number.
const FAILURE_PATTERN =
  /^(?:ERROR \d+: (.+)|Warning \d+: (Invalid value type found in record [^.]+))/;

export interface GdalCommand {
  program: 'ogr2ogr' | 'ogrinfo';
  args: string[];
  /** Every other vector driver is disabled. VRT, for one, opens any file that its content names. */
  drivers: string[];
  environment?: NodeJS.ProcessEnv;
  /** The file that an error names. */
  filePath: string;
  /** Precedes GDAL's own message in an error. */
  failureMessage: string;
}

async function* spawnGdal(command: Omit<GdalCommand, 'drivers'>): AsyncGenerator<string> {
  const child = spawn(command.program, command.args, {
    env: { ...process.env, ...ISOLATION_SETTINGS, ...command.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = new Promise<number | null | Error>((resolve) =>
    child.on('error', resolve).on('close', resolve)
  );
  let firstFailure: string | undefined;
  createInterface(child.stderr).on('line', (line) => {
    const match = FAILURE_PATTERN.exec(line);
    firstFailure ??= match?.[1] ?? match?.[2];
  });

  try {
    yield* readLines(child.stdout, command.filePath);
    const exitStatus = await exit;
    if (exitStatus instanceof Error) {
      throw new CommandError(
        `Cannot run ${command.program}: ${exitStatus.message}. Install GDAL (Debian: sudo apt install gdal-bin).`
      );
    }
    if (exitStatus !== 0 || firstFailure) {
      throw new CommandError(
        command.failureMessage + (firstFailure ? `\nGDAL: ${firstFailure}` : '')
      );
    }
  } finally {
    child.kill();
  }
}

async function listInstalledDrivers({ filePath }: GdalCommand): Promise<string[]> {
  const failureMessage = 'Cannot list the drivers of GDAL.';
  const drivers: string[] = [];
  for await (const line of spawnGdal({
    program: 'ogr2ogr',
    args: ['--formats'],
    filePath,
    failureMessage,
  })) {
    const name = /^ +(.+?) -[a-z, ]+- \(/.exec(line)?.[1];
    if (name) drivers.push(name);
  }
  if (drivers.length === 0) throw new CommandError(failureMessage);
  return drivers;
}

let installedDrivers: string[] | undefined;

/** Yields the lines that a GDAL program prints, and throws `CommandError` at the end if it failed. */
export async function* streamGdalOutput(command: GdalCommand): AsyncGenerator<string> {
  installedDrivers ??= await listInstalledDrivers(command);
  const OGR_SKIP = installedDrivers.filter((name) => !command.drivers.includes(name)).join(',');
  yield* spawnGdal({ ...command, environment: { ...command.environment, OGR_SKIP } });
}

export async function runGdal(command: GdalCommand): Promise<string> {
  const lines: string[] = [];
  for await (const line of streamGdalOutput(command)) lines.push(line);
  return lines.join('\n');
}
