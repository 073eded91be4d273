import { PALETTES } from '@ferngate/domain/palette';
import { raw } from 'hono/html';
import type { PropsWithChildren } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { ICON_URL, STYLESHEET_URL } from '../assets';
import { useSettings } from '../render';
import { Icon } from './icon';

const DEFAULT_DESCRIPTION =
  'Find forests, meadows, lakes and parks near you, see how people rate them, and get directions to a way in.';

interface LayoutProps {
  title: string;
  description?: string;
  /** Without it, search engines are asked not to index the page. */
  canonicalPath?: string;
  /** A schema.org object. */
  structuredData?: object;
}

/** A script element's content is not HTML-escaped, so `<` is escaped in the JSON itself. */
function StructuredData({ value }: { value: object }): JSX.Element {
  const json = JSON.stringify({ '@context': 'https://schema.org', ...value });
  return <script type="application/ld+json">{raw(json.replaceAll('<', '\\u003c'))}</script>;
}

export function Layout({
  title,
  description = DEFAULT_DESCRIPTION,
  canonicalPath,
  structuredData,
  children,
}: PropsWithChildren<LayoutProps>): JSX.Element {
  const { PUBLIC_URL, CONTACT_EMAIL } = useSettings();
  return (
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Ferngate`}</title>
        <meta name="description" content={description} />
        {Object.entries(PALETTES).map(([scheme, palette]) => (
          <meta
            name="theme-color"
            media={`(prefers-color-scheme: ${scheme})`}
            content={palette.background}
          />
        ))}
        <meta property="og:site_name" content="Ferngate" />
        <meta property="og:type" content="website" />
        <meta property="og:title" content={title} />
        <meta property="og:description" content={description} />
        <meta property="og:image" content={PUBLIC_URL + ICON_URL} />
        {canonicalPath ? (
          <>
            <link rel="canonical" href={PUBLIC_URL + canonicalPath} />
            <meta property="og:url" content={PUBLIC_URL + canonicalPath} />
          </>
        ) : (
          <meta name="robots" content="noindex" />
        )}
        <link rel="icon" href={ICON_URL} />
        <link rel="stylesheet" href={STYLESHEET_URL} />
        {structuredData && <StructuredData value={structuredData} />}
      </head>
      <body>
        <header class="site-header frame row">
          <a class="brand" href="/">
            <img src={ICON_URL} alt="" width="32" height="32" />
            Ferngate
          </a>
          <a class="link" href="/explore">
            <Icon name="magnify" />
            Explore
          </a>
        </header>
        <main class="frame">{children}</main>
        <footer class="site-footer">
          <nav class="frame row" aria-label="About Ferngate">
            <a class="link" href="/terms">
              Community rules
            </a>
            <a class="link" href="/privacy">
              Privacy
            </a>
            <a class="link" href="/delete-account">
              Delete your account
            </a>
            {CONTACT_EMAIL && (
              <a class="link" href={`mailto:${CONTACT_EMAIL}`}>
                Contact
              </a>
            )}
          </nav>
          <p class="frame muted">
            Place names: GeoNames (CC BY 4.0) and{' '}
            <a href="https://www.openstreetmap.org/copyright">© OpenStreetMap contributors</a>{' '}
            (ODbL)
          </p>
        </footer>
      </body>
    </html>
  );
}

/** A page that is one short card. */
export function NoticeLayout({ children, ...props }: PropsWithChildren<LayoutProps>): JSX.Element {
  return (
    <Layout {...props}>
      <div class="notice card stack">
        <h1>{props.title}</h1>
        {children}
      </div>
    </Layout>
  );
}
