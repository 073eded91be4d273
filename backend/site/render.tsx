import { createContext, useContext } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { AppContext } from '../api/context';
import { sendText } from '../api/send';
import type { Settings } from '../core/settings';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const SettingsContext = createContext<Settings | null>(null);

export function useSettings(): Settings {
  const settings = useContext(SettingsContext);
  if (!settings) throw new Error('useSettings was called outside sendPage and sendPrivatePage');
  return settings;
}

function renderDocument(c: AppContext, page: JSX.Element): string {
  c.header('Content-Security-Policy', CONTENT_SECURITY_POLICY);
  // A page's URL can hold a sign-in token or a position.
  c.header('Referrer-Policy', 'no-referrer');
  const document = (
    <SettingsContext.Provider value={c.var.settings}>{page}</SettingsContext.Provider>
  );
  return `<!doctype html>${document.toString()}`;
}

/** Sends a page that is the same for everyone, compressed and with an ETag. */
export function sendPage(c: AppContext, page: JSX.Element): Promise<Response> {
  return sendText(c, renderDocument(c, page), 'text/html; charset=utf-8');
}

/** Sends an error, or a page that holds a token or an e-mail address. No cache may store it. */
export function sendPrivatePage(c: AppContext, page: JSX.Element, status = 200): Response {
  c.header('Cache-Control', 'private, no-store');
  return c.html(renderDocument(c, page), status as ContentfulStatusCode);
}
