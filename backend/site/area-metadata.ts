import { formatCount, formatRating, formatSize } from '@ferngate/domain/format';
import { AREA_TYPE_LABELS, VISIT_FACT_LABELS } from '@ferngate/domain/labels';
import type { Area } from '@ferngate/domain/schemas/area';

const MAX_SUMMARY_LENGTH = 200;

/** Builds the text of a search result or a link preview. */
export function buildAreaSummary(area: Area): string {
  const sentences = [
    `${AREA_TYPE_LABELS[area.type].text}, ${formatSize(area.sizeM2)}.`,
    area.ratingCount > 0 && `Rated ${formatRating(area.ratingAvg)} out of 5.`,
    area.entrances.length > 0 && `${formatCount(area.entrances.length, 'way')} in.`,
    area.description.replace(/\s+/g, ' '),
  ];
  const summary = sentences.filter(Boolean).join(' ');
  const codePoints = Array.from(summary);
  return codePoints.length <= MAX_SUMMARY_LENGTH
    ? summary
    : `${codePoints.slice(0, MAX_SUMMARY_LENGTH - 1).join('')}…`;
}

export function buildAreaStructuredData(area: Area, url: string): object {
  return {
    '@type': area.type === 'park' ? 'Park' : 'TouristAttraction',
    url,
    name: area.name,
    alternateName: area.alternateNames,
    description: area.description || undefined,
    geo: {
      '@type': 'GeoCoordinates',
      latitude: area.interiorPoint.lat,
      longitude: area.interiorPoint.lon,
    },
    // A missing fact means unknown, so an area is never declared free.
    isAccessibleForFree: area.facts.includes('fee') ? false : undefined,
    amenityFeature: area.facts
      .filter((fact) => fact !== 'fee')
      .map((fact) => ({
        '@type': 'LocationFeatureSpecification',
        name: VISIT_FACT_LABELS[fact].text,
        value: true,
      })),
    aggregateRating:
      area.ratingCount === 0
        ? undefined
        : {
            '@type': 'AggregateRating',
            ratingValue: Number(formatRating(area.ratingAvg)),
            ratingCount: area.ratingCount,
          },
  };
}
