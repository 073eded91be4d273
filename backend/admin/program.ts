import { resolve } from 'node:path';
import { AREA_TYPES } from '@ferngate/domain/schemas/area';
import { ENTRANCE_KINDS } from '@ferngate/domain/schemas/entrance';
import { Command, InvalidArgumentError, Option } from 'commander';
import { readDatabaseUrl } from '../core/settings';
import { closeDatabase, connectDatabase, type Database } from '../db/client';
import { migrateDatabase } from '../db/migrate';
import { cleanText } from './clean-text';
import { CommandError, getErrorMessage } from './command-error';
import { exportAreas } from './export-areas';
import { importAreas } from './import-areas';
import { importEntrances } from './import-entrances';
import { importOsm } from './import-osm';
import { importPlaces } from './import-places';
import { runWithProgressBar } from './progress-bar';
import { formatReport, type ImportReport } from './report';
import { setUserRole } from './roles';
import type { ImportOptions } from './run-import';

const CONNECTION_TIMEOUT_MS = 30_000;

/** npm runs a script in the project's root, and passes the shell's directory as INIT_CWD. */
function resolveShellPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

function parseText(value: string): string {
  const text = cleanText(value);
  if (!text) throw new InvalidArgumentError('It must not be empty.');
  return text;
}

/** Migrates the database, runs `work`, and prints the text that it returns. */
async function runCommand(
  work: (db: Database, databaseUrl: string) => Promise<string>
): Promise<void> {
  const databaseUrl = readDatabaseUrl(process.env);
  const db = connectDatabase(databaseUrl, { connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await migrateDatabase(db).catch((error: unknown) => {
      throw new CommandError(
        `Cannot open and migrate the database of DATABASE_URL: ${getErrorMessage(error)}`
      );
    });
    console.log(await work(db, databaseUrl));
  } finally {
    await closeDatabase(db);
  }
}

export const program = new Command('npm run admin --').description(
  'The operator’s commands. They need DATABASE_URL.'
);

function addImportCommand<Options extends ImportOptions>(
  name: string,
  importFile: (db: Database, options: Options) => Promise<ImportReport>
): Command {
  return program
    .command(name)
    .argument('<file>', 'the file to import', resolveShellPath)
    .option('--dry-run', 'print the summary and write nothing')
    .action((filePath: string, options: Options) =>
      runCommand(async (db) => {
        const report = await runWithProgressBar((onProgress) =>
          importFile(db, { ...options, filePath, onProgress })
        );
        if (options.dryRun) console.error('Dry run: nothing was written.');
        return formatReport(report);
      })
    );
}

function addVectorFileOptions(command: Command): Command {
  return command
    .requiredOption(
      '--source <name>',
      'the name under which the areas are imported and updated',
      parseText
    )
    .option('--layer <name>', 'the layer to read, if the file has several')
    .option('--where <sql>', 'read only the features that match this OGR SQL condition')
    .option('--crs <code>', 'the coordinate system, such as EPSG:27700, if the file declares none');
}

addImportCommand('import-osm', importOsm).description(
  'import areas, their entrances and places from an OpenStreetMap extract'
);

addImportCommand('import-places', importPlaces)
  .description('import places from a GeoNames dump')
  .option('--regions <file>', 'admin1CodesASCII.txt, which names the regions', resolveShellPath);

addVectorFileOptions(addImportCommand('import-areas', importAreas))
  .description('import areas from GeoJSON, a zipped Shapefile, GeoPackage, KML, GPX or CSV')
  .addOption(
    new Option('--type <type>', 'the type of every area').choices(AREA_TYPES).makeOptionMandatory()
  )
  .option('--name-field <field>', 'the field that holds the name (default: name)')
  .option('--id-field <field>', 'the field that holds a permanent id')
  .option(
    '--description-field <field>',
    'the field that holds the description (default: description)'
  )
  .option('--credit <text>', 'the credit that the licence requires', parseText);

addVectorFileOptions(addImportCommand('import-entrances', importEntrances))
  .description('import entrances to the areas of a source, from the same formats')
  .addOption(new Option('--kind <kind>', 'the kind of every entrance').choices(ENTRANCE_KINDS))
  .option('--label-field <field>', 'the field that holds the label (default: label or name)')
  .option(
    '--area-id-field <field>',
    'the field that holds the area’s id (default: the nearest area)'
  );

program
  .command('export')
  .description('write the active areas and their entrances')
  .argument('<file>', 'a name that ends in .geojson, .gpkg or .gpx', resolveShellPath)
  .action((filePath: string) =>
    runCommand(async (db, databaseUrl) => {
      const { areaCount, entranceCount } = await exportAreas(db, { filePath, databaseUrl });
      return `Exported ${areaCount} areas and ${entranceCount} entrances to ${filePath}`;
    })
  );

for (const [name, role] of [
  ['promote', 'moderator'],
  ['demote', 'member'],
] as const) {
  program
    .command(name)
    .description(`give an account the ${role} role`)
    .argument('<email>', 'the address of the account')
    .action((email: string) =>
      runCommand(async (db) => {
        await setUserRole(db, email, role);
        return `${email} is now a ${role}.`;
      })
    );
}
