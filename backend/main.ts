import { createLogger } from './core/logger';
import { readSettings, SettingsError } from './core/settings';
import { startServer } from './server';

function describeStartError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof SettingsError) return error.message;
  if (error.cause) return describeStartError(error.cause);
  const reason = error instanceof AggregateError ? error.errors.join('; ') : error.message;
  return `Cannot open the database at DATABASE_URL: ${reason}`;
}

try {
  const settings = readSettings(process.env);
  const logger = createLogger();
  const server = await startServer(settings, logger);
  logger.info({ host: settings.HOST, port: server.port }, 'Server listening');

  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  await server.close();
} catch (error) {
  console.error(describeStartError(error));
  process.exit(1);
}
