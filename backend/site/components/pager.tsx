import type { JSX } from 'hono/jsx/jsx-runtime';

interface PagerProps {
  page: number;
  nextPage: number | null;
  buildUrl: (page: number) => string;
}

export function Pager({ page, nextPage, buildUrl }: PagerProps): JSX.Element | null {
  if (page === 1 && nextPage === null) return null;
  return (
    <nav class="pager row" aria-label="Pages">
      {page > 1 && (
        <a class="button secondary" rel="prev" href={buildUrl(page - 1)}>
          Previous
        </a>
      )}
      <span class="muted">Page {page}</span>
      {nextPage && (
        <a class="button secondary" rel="next" href={buildUrl(nextPage)}>
          Next
        </a>
      )}
    </nav>
  );
}
