import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { constants, gzip, gzipSync } from 'node:zlib';
import type { TypedResponse } from 'hono';
import { accepts } from 'hono/accepts';
import type { JSONParsed } from 'hono/utils/types';
import type { AppContext } from './context';

const MIN_COMPRESSED_LENGTH = 1024;
// Below this length, compressing takes less time than a round trip to the thread pool.
const MAX_SYNCHRONOUS_LENGTH = 64 * 1024;
// On coordinates the default level takes twice as long, to save a few per cent.
const LARGE_TEXT_GZIP_LEVEL = 4;

const gzipAsync = promisify(gzip);

function acceptsGzip(c: AppContext): boolean {
  return (
    accepts(c, { header: 'Accept-Encoding', supports: ['gzip'], default: 'identity' }) === 'gzip'
  );
}

/**
 * Sends the 200 response of a GET, compressed and, for a visitor, with an ETag. Hono's `compress`
 * and `etag` middleware do the same on web streams, at more than the cost of a search.
 */
export async function sendText(
  c: AppContext,
  text: string,
  contentType: string
): Promise<Response> {
  c.header('Vary', 'Accept-Encoding, Authorization', { append: true });
  if (!c.get('actor')) {
    const etag = `W/"${hash('sha1', text, 'base64url')}"`;
    c.header('Cache-Control', 'public, no-cache');
    c.header('ETag', etag);
    if (c.req.header('If-None-Match')?.includes(etag)) return c.body(null, 304);
  }

  c.header('Content-Type', contentType);
  if (text.length < MIN_COMPRESSED_LENGTH || !acceptsGzip(c)) return c.body(text);

  c.header('Content-Encoding', 'gzip');
  return c.body(
    text.length <= MAX_SYNCHRONOUS_LENGTH
      ? gzipSync(text, { level: constants.Z_BEST_SPEED })
      : await gzipAsync(text, { level: LARGE_TEXT_GZIP_LEVEL })
  );
}

type JsonResponse<Value> = Response & TypedResponse<JSONParsed<Value>, 200, 'json'>;

/** Sends JSON that is already serialised. */
export function sendJsonText<Value>(c: AppContext, json: string): Promise<JsonResponse<Value>> {
  return sendText(c, json, 'application/json') as Promise<JsonResponse<Value>>;
}

export function sendJson<Value>(c: AppContext, value: Value): Promise<JsonResponse<Value>> {
  return sendJsonText(c, JSON.stringify(value));
}
