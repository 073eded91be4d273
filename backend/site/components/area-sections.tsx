import { formatRating } from '@ferngate/domain/format';
import { ENTRANCE_KIND_LABELS } from '@ferngate/domain/labels';
import {
  APPROXIMATE_DESTINATION_LABEL,
  buildNavigationUrl,
  toDestination,
  type Destination,
} from '@ferngate/domain/navigation-url';
import type { Area } from '@ferngate/domain/schemas/area';
import type { Comment } from '@ferngate/domain/schemas/comment';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon } from './icon';

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

interface DestinationRowProps {
  destination: Destination;
  platform: string;
  number?: number;
  kindName?: string;
}

function DestinationRow({
  destination,
  platform,
  number,
  kindName,
}: DestinationRowProps): JSX.Element {
  const { label, lat, lon } = destination;
  return (
    <li class="entrance">
      {number && <span class="number">{number}</span>}
      <div>
        <strong>{label}</strong>
        <p class="muted">
          {kindName && `${kindName} · `}
          <span class="coordinates">{`${lat.toFixed(5)}, ${lon.toFixed(5)}`}</span>
        </p>
      </div>
      <a
        class="link"
        href={buildNavigationUrl(destination, platform)}
        aria-label={`Navigate to ${label}`}>
        <Icon name="navigation-variant-outline" />
        Navigate
      </a>
    </li>
  );
}

export function EntranceList({ area, platform }: { area: Area; platform: string }): JSX.Element {
  if (area.entrances.length === 0) {
    return (
      <>
        <p class="muted">No entrance is known yet. If you know one, add it in the app.</p>
        <ul class="card divided">
          <DestinationRow
            destination={{ ...area.interiorPoint, label: APPROXIMATE_DESTINATION_LABEL }}
            platform={platform}
          />
        </ul>
      </>
    );
  }
  return (
    <ol class="card divided entrances">
      {area.entrances.map((entrance, index) => (
        <DestinationRow
          destination={toDestination(entrance)}
          platform={platform}
          number={index + 1}
          kindName={ENTRANCE_KIND_LABELS[entrance.kind].text}
        />
      ))}
    </ol>
  );
}

export function RatingHistogram({ area }: { area: Area }): JSX.Element {
  if (area.ratingCount === 0) return <p class="muted">No ratings yet. Be the first, in the app.</p>;

  const rows = area.ratingHistogram.map((count, index) => ({ stars: index + 1, count })).reverse();
  return (
    <div class="card ratings">
      <p class="score">
        {formatRating(area.ratingAvg)}
        <span class="visually-hidden"> out of 5</span>
      </p>
      <ul class="histogram plain muted">
        {rows.map(({ stars, count }) => (
          <li>
            <span>
              {stars}
              <span class="visually-hidden">-star ratings: </span>
            </span>
            <svg aria-hidden="true">
              <rect width={`${((100 * count) / area.ratingCount).toFixed(1)}%`} height="6" rx="3" />
            </svg>
            <span>{count}</span>
          </li>
        ))}
      </ul>
    </div>
  );
}

export function CommentList({ comments }: { comments: Comment[] }): JSX.Element {
  if (comments.length === 0) return <p class="muted">No comments yet. Add yours in the app.</p>;
  return (
    <ul class="card divided">
      {comments.map(({ authorName, createdAt, editedAt, text }) => (
        <li>
          <p class="row">
            <strong>{authorName}</strong>
            <time class="muted" datetime={createdAt}>
              {dateFormat.format(new Date(createdAt))}
              {editedAt && ' · edited'}
            </time>
          </p>
          <p class="user-text" dir="auto">
            {text}
          </p>
        </li>
      ))}
    </ul>
  );
}
