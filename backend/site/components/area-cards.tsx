import { formatAccess, formatCount, formatRating, formatSize } from '@ferngate/domain/format';
import { AREA_TYPE_LABELS, ENTRANCE_KIND_LABELS } from '@ferngate/domain/labels';
import { buildSketchPath } from '@ferngate/domain/projection';
import type { AreaCard, AreaSummary } from '@ferngate/domain/schemas/area';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon } from './icon';

const SKETCH_SIZE = 72;

export function RatingLine({
  area,
  sizeM2,
}: {
  area: AreaCard | AreaSummary;
  sizeM2?: number;
}): JSX.Element {
  return (
    <p class="muted rating">
      <span class="type-name">{AREA_TYPE_LABELS[area.type].text}</span>
      {sizeM2 === undefined ? ' · ' : ` · ${formatSize(sizeM2)} · `}
      {area.ratingCount === 0 ? (
        'Not rated'
      ) : (
        <>
          <Icon name="star" label="Stars:" /> <strong>{formatRating(area.ratingAvg)}</strong>
          {` (${formatCount(area.ratingCount, 'rating')})`}
        </>
      )}
    </p>
  );
}

function AccessLine({ area }: { area: AreaCard }): JSX.Element {
  return (
    <p class="muted row">
      <span>{formatAccess(area)}</span>
      {area.entranceKinds.map((kind) => (
        <Icon name={ENTRANCE_KIND_LABELS[kind].icon} label={ENTRANCE_KIND_LABELS[kind].text} />
      ))}
    </p>
  );
}

export function AreaCards({ areas }: { areas: (AreaCard | AreaSummary)[] }): JSX.Element {
  return (
    <ul class="cards plain">
      {areas.map((area) => (
        <li class={`card area-card type-${area.type}`}>
          <svg class="sketch" width={SKETCH_SIZE} height={SKETCH_SIZE} aria-hidden="true">
            <path class="outline" d={buildSketchPath(area.sketch, SKETCH_SIZE)} />
          </svg>
          <div>
            <a href={`/area/${area.id}`}>{area.name}</a>
            <RatingLine area={area} />
            {'distanceM' in area && <AccessLine area={area} />}
          </div>
        </li>
      ))}
    </ul>
  );
}
