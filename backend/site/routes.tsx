import { ApiError } from '@ferngate/domain/errors';
import { Hono } from 'hono';
import type { AppContext, AppEnv } from '../api/context';
import { toApiError } from '../core/errors';
import { assetRoutes } from './assets';
import { ErrorPage } from './pages/error-page';
import { SignInPage } from './pages/sign-in-page';
import { TermsPage } from './pages/terms-page';
import { sendPage, sendPrivatePage } from './render';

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
siteRoutes.get('/sign-in', (c) => sendPrivatePage(c, <SignInPage token={c.req.query('token')} />));
siteRoutes.get('/terms', (c) => sendPage(c, <TermsPage />));

// Any other client goes on to the API's JSON 404.
siteRoutes.get('*', (c, next) => {
  if (!isPageRequest(c)) return next();
  throw new ApiError(404, { code: 'not_found', message: 'There is nothing at this address' });
});
siteRoutes.onError(sendErrorPage);
