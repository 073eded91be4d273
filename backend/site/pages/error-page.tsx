import type { ApiError } from '@ferngate/domain/errors';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { NoticeLayout } from '../components/layout';

export function ErrorPage({ error }: { error: ApiError }): JSX.Element {
  const isNotFound = error.status === 404;
  return (
    <NoticeLayout title={isNotFound ? 'Page not found' : 'That didn’t work'}>
      <p>{error.message}.</p>
      {error.status >= 500 ? (
        <a class="button" href="">
          Try again
        </a>
      ) : (
        <a class="button" href="/explore">
          Find an area
        </a>
      )}
    </NoticeLayout>
  );
}
