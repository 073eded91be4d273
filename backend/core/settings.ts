import { parseIntoClientConfig } from 'pg-connection-string';
import proxyAddress from 'proxy-addr';
import { z } from 'zod';

const DATABASE_SCHEME_PATTERN = /^postgres(ql)?:\/\//;
const DATABASE_URL_MESSAGE =
  'must be a PostgreSQL URL, such as postgres://user:password@host/ferngate';

/** The parser's message is appended, since it also reads the certificate files that a URL names. */
function checkDatabaseUrl(url: string, context: z.RefinementCtx): void {
  try {
    parseIntoClientConfig(url);
  } catch (error) {
    context.addIssue({ code: 'custom', message: `${DATABASE_URL_MESSAGE} (${String(error)})` });
  }
}

const databaseUrlSchema = z
  .string(DATABASE_URL_MESSAGE)
  .regex(DATABASE_SCHEME_PATTERN, { abort: true })
  .superRefine(checkDatabaseUrl);

const listSchema = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()))
  .default([]);

function isAddressRangeList(ranges: string[]): boolean {
  try {
    proxyAddress.compile(ranges);
    return true;
  } catch {
    return false;
  }
}

function isOrigin(text: string): boolean {
  return URL.canParse(text) && new URL(text).origin === text;
}

const adminSettingsSchema = z.object({ DATABASE_URL: databaseUrlSchema });

const settingsSchema = adminSettingsSchema.extend({
  DATABASE_REPLICA_URL: databaseUrlSchema.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z
    .string('must be a sender, such as Ferngate <hello@example.org>')
    .regex(/^[^\r\n]*[^\s@]@[^\s@]+$/),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be the http:// or https:// URL of this server' })
    .transform((url) => url.replace(/\/+$/, '')),
  PORT: z.coerce
    .number('must be a port number from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  APP_URL: z
    .string('must be the URL that opens the app, such as ferngate://')
    .regex(/^[a-z][a-z\d+.-]*:\/\/\S*$/i)
    .transform((url) => (url.endsWith('/') ? url : `${url}/`))
    .default('ferngate://'),
  CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
  TRUSTED_PROXIES: listSchema.refine(
    isAddressRangeList,
    'must be a comma-separated list of IP addresses or CIDR ranges'
  ),
  CORS_ORIGINS: listSchema.refine(
    (origins) => origins.every(isOrigin),
    'must be a comma-separated list of origins, such as https://example.org'
  ),
});

/** `PUBLIC_URL` has no trailing slash. `APP_URL` always has one, so a path can be appended. */
export type Settings = z.infer<typeof settingsSchema>;
type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `${name} is ${name in values ? 'invalid' : 'missing'}: it ${issue.message}`;
  });
  throw new SettingsError(lines.join('\n'));
}

export function readSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(adminSettingsSchema, environment).DATABASE_URL;
}
