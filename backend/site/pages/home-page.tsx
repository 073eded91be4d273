import type { AreaSummary } from '@ferngate/domain/schemas/area';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { AreaCards } from '../components/area-cards';
import { Layout } from '../components/layout';
import { SearchForm } from '../components/search-form';
import { useSettings } from '../render';

export function HomePage({ featuredAreas }: { featuredAreas: AreaSummary[] }): JSX.Element {
  const structuredData = {
    '@type': 'WebSite',
    name: 'Ferngate',
    url: `${useSettings().PUBLIC_URL}/`,
  };
  return (
    <Layout title="Find nature, and the way in" canonicalPath="/" structuredData={structuredData}>
      <div class="stack loose">
        <div class="hero stack">
          <h1>Find nature, and the way in</h1>
          <p class="lead">
            Forests, meadows, lakes and parks, rated by the people who walk them, with their gates,
            car parks and bus stops.
          </p>
        </div>
        <SearchForm fields={{}} />
        {featuredAreas.length > 0 && (
          <section class="stack">
            <h2>Well-rated areas</h2>
            <AreaCards areas={featuredAreas} />
          </section>
        )}
      </div>
    </Layout>
  );
}
