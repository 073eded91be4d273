import { VISIT_FACT_LABELS } from '@ferngate/domain/labels';
import type { Area, AreaCard } from '@ferngate/domain/schemas/area';
import type { Comment } from '@ferngate/domain/schemas/comment';
import type { Page } from '@ferngate/domain/schemas/common';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { buildAreaStructuredData, buildAreaSummary } from '../area-metadata';
import { AreaCards, RatingLine } from '../components/area-cards';
import { AreaFigure } from '../components/area-figure';
import { CommentList, EntranceList, RatingHistogram } from '../components/area-sections';
import { Icon } from '../components/icon';
import { Layout } from '../components/layout';
import { Pager } from '../components/pager';
import { useSettings } from '../render';

interface AreaPageProps {
  area: Area;
  comments: Page<Comment>;
  commentPage: number;
  nearbyAreas: AreaCard[];
  /** Chooses the kind of navigation link. */
  platform: string;
}

export function AreaPage({
  area,
  comments,
  commentPage,
  nearbyAreas,
  platform,
}: AreaPageProps): JSX.Element {
  const { APP_URL, PUBLIC_URL } = useSettings();
  const path = `/area/${area.id}`;

  return (
    <Layout
      title={area.name}
      description={buildAreaSummary(area)}
      canonicalPath={path}
      structuredData={buildAreaStructuredData(area, PUBLIC_URL + path)}>
      <article class={`area type-${area.type}`}>
        <div class="stack overview">
          <AreaFigure area={area} />
          <h1 dir="auto">{area.name}</h1>
          <RatingLine area={area} sizeM2={area.sizeM2} />
          {area.description && (
            <p class="user-text" dir="auto">
              {area.description}
            </p>
          )}
          {area.facts.length > 0 && (
            <ul class="row plain" aria-label="Good to know">
              {area.facts.map((fact) => (
                <li class="chip">
                  <Icon name={VISIT_FACT_LABELS[fact].icon} />
                  {VISIT_FACT_LABELS[fact].text}
                </li>
              ))}
            </ul>
          )}
          <div class="row actions screen-only">
            <a class="button" href={`${APP_URL}area/${area.id}`}>
              <Icon name="cellphone" />
              Open in Ferngate
            </a>
            <a class="button secondary" href={`${path}/gpx`} rel="nofollow">
              <Icon name="download" />
              Download GPX
            </a>
          </div>
          {area.credit && <p class="muted">Source: {area.credit}</p>}
        </div>
        <div class="stack loose">
          <section class="stack">
            <h2>Ways in</h2>
            <EntranceList area={area} platform={platform} />
          </section>
          <section class="stack screen-only">
            <h2>Ratings</h2>
            <RatingHistogram area={area} />
          </section>
          <section id="comments" class="stack screen-only">
            <h2>Comments</h2>
            <CommentList comments={comments.items} />
            <Pager
              page={commentPage}
              nextPage={comments.nextPage}
              buildUrl={(page) => `${path}?page=${page}#comments`}
            />
          </section>
        </div>
        {nearbyAreas.length > 0 && (
          <section class="stack wide screen-only">
            <h2>Nearby</h2>
            <AreaCards areas={nearbyAreas} />
          </section>
        )}
      </article>
    </Layout>
  );
}
