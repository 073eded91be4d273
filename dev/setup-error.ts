import { CommandError } from '@ferngate/backend/admin/command-error';
import { PostgresSetupError } from './postgres';

/** Prints a setup error as its cause and cure, and any other error with its stack. */
export function exitWithError(error: unknown): never {
  const isSetupError = error instanceof PostgresSetupError || error instanceof CommandError;
  console.error(isSetupError ? error.message : error);
  process.exit(1);
}
