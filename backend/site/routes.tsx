import { ApiError } from '@ferngate/domain/errors';
import { Hono } from 'hono';
import type { AppContext, AppEnv } from '../api/context';
import { toApiError } from '../core/errors';
import { listFeaturedAreas } from '../services/featured-areas';
import { areaPageRoutes } from './area-routes';
import { assetRoutes } from './assets';
import { deleteAccountRoutes } from './delete-account-routes';
import { exploreAreas, readSearchFields } from './explore';
import { ErrorPage } from './pages/error-page';
import { ExplorePage } from './pages/explore-page';
import { HomePage } from './pages/home-page';
import { PrivacyPage } from './pages/privacy-page';
import { SignInPage } from './pages/sign-in-page';
import { TermsPage } from './pages/terms-page';
import { sendPage, sendPrivatePage } from './render';
import { sitemapRoutes } from './sitemap-routes';

export function isPageRequest(c: AppContext): boolean {
  return c.req.header('Accept')?.includes('text/html') ?? false;
}

export function sendErrorPage(error: Error, c: AppContext): Response {
  const apiError = toApiError(error);
  if (apiError.status === 500) c.var.logger.error({ error }, 'Unhandled error');
  c.header('Retry-After', apiError.retryAfterSeconds?.toString());
  return sendPrivatePage(c, <ErrorPage error={apiError} />, apiError.status);
}

export const siteRoutes = new Hono<AppEnv>();

siteRoutes.route('/', assetRoutes);
siteRoutes.route('/', areaPageRoutes);
siteRoutes.route('/', sitemapRoutes);
siteRoutes.route('/delete-account', deleteAccountRoutes);

siteRoutes.get('/', async (c) =>
  sendPage(c, <HomePage featuredAreas={await listFeaturedAreas(c.var.readDb)} />)
);

siteRoutes.get('/explore', async (c) => {
  const fields = readSearchFields(c.req.queries());
  const outcome = await exploreAreas(c.var.readDb, fields);
  const page = <ExplorePage fields={fields} {...outcome} />;
  return outcome.error?.code === 'invalid' ? sendPrivatePage(c, page, 422) : sendPage(c, page);
});

siteRoutes.get('/sign-in', (c) => sendPrivatePage(c, <SignInPage token={c.req.query('token')} />));
siteRoutes.get('/privacy', (c) => sendPage(c, <PrivacyPage />));
siteRoutes.get('/terms', (c) => sendPage(c, <TermsPage />));

// Any other client goes on to the API's JSON 404.
siteRoutes.get('*', (c, next) => {
  if (!isPageRequest(c)) return next();
  throw new ApiError(404, { code: 'not_found', message: 'There is nothing at this address' });
});
siteRoutes.onError(sendErrorPage);
