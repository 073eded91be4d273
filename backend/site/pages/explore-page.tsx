import { formatCoordinates } from '@ferngate/domain/navigation-url';
import type { Place } from '@ferngate/domain/schemas/search';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { AreaCards } from '../components/area-cards';
import { Layout } from '../components/layout';
import { Pager } from '../components/pager';
import { SearchForm } from '../components/search-form';
import type { ExploreOutcome, SearchFields, SearchResults } from '../explore';

function buildExploreUrl(fields: SearchFields): string {
  return `/explore?${new URLSearchParams(fields)}#results`;
}

function formatPlace({ name, region, country }: Place): string {
  return [...new Set([name, region, country])].filter(Boolean).join(', ');
}

function ResultsSection({
  fields,
  results,
}: {
  fields: SearchFields;
  results: SearchResults;
}): JSX.Element {
  const { query, place, otherPlaces, areas } = results;
  return (
    <section id="results" class="stack">
      <div>
        <h2>{`Within ${query.radiusKm} km of ${formatPlace(place)}`}</h2>
        {otherPlaces.length > 0 && (
          <details>
            <summary>Did you mean another place?</summary>
            <ul class="row plain">
              {otherPlaces.map((otherPlace) => (
                <li>
                  <a
                    class="chip"
                    href={buildExploreUrl({
                      ...fields,
                      centre: formatCoordinates(otherPlace),
                      page: '1',
                    })}>
                    {formatPlace(otherPlace)}
                  </a>
                </li>
              ))}
            </ul>
          </details>
        )}
      </div>
      {areas.items.length > 0 ? (
        <AreaCards areas={areas.items} />
      ) : (
        <p class="lead">No areas found. Try a wider radius or fewer filters.</p>
      )}
      <Pager
        page={query.page}
        nextPage={areas.nextPage}
        buildUrl={(page) => buildExploreUrl({ ...fields, page: String(page) })}
      />
    </section>
  );
}

export function ExplorePage({
  fields,
  error,
  results,
}: ExploreOutcome & { fields: SearchFields }): JSX.Element {
  const hasSearch = Object.keys(fields).length > 0;
  return (
    <Layout
      title={results ? `Nature near ${results.place.name}` : 'Explore'}
      canonicalPath={hasSearch ? undefined : '/explore'}>
      <div class="stack loose">
        <div class="stack">
          <h1>Find nature</h1>
          <SearchForm fields={fields} error={error} />
        </div>
        {results && <ResultsSection fields={fields} results={results} />}
        {!results && !error && (
          <p class="lead">Enter a town, or paste coordinates, to see the areas around it.</p>
        )}
      </div>
    </Layout>
  );
}
