export const MAX_LISTED_SKIPS = 100;

export interface SkipGroup {
  count: number;
  /** The first `MAX_LISTED_SKIPS` names. */
  names: string[];
}

export interface Tally {
  added: number;
  updated: number;
  unchanged: number;
  removed: number;
  /** Keyed by reason. */
  skipped: Record<string, SkipGroup>;
}

export interface EntranceCoverage {
  areaCount: number;
  withEntranceCount: number;
}

export interface ImportReport {
  areas?: Tally;
  entrances?: Tally;
  places?: Tally;
  coverage?: EntranceCoverage;
}

export function createTally(): Tally {
  return { added: 0, updated: 0, unchanged: 0, removed: 0, skipped: {} };
}

export function recordSkips(tally: Tally, reason: string, { count, names }: SkipGroup): void {
  if (count === 0) return;
  const group = (tally.skipped[reason] ??= { count: 0, names: [] });
  group.count += count;
  group.names.push(...names.filter(Boolean).slice(0, MAX_LISTED_SKIPS - group.names.length));
}

export function recordSkip(tally: Tally, reason: string, name = ''): void {
  recordSkips(tally, reason, { count: 1, names: [name] });
}

export function formatSkips(tally: Tally): string[] {
  return Object.entries(tally.skipped).flatMap(([reason, { count, names }]) => [
    `  ${count} skipped: ${reason}`,
    ...names.map((name) => `    ${name}`),
    ...(names.length > 0 && count > names.length ? [`    and ${count - names.length} more`] : []),
  ]);
}

function formatTally(title: string, tally: Tally | undefined): string[] {
  if (!tally) return [];
  const skippedCount = Object.values(tally.skipped).reduce((sum, { count }) => sum + count, 0);
  const counts = [
    `${tally.added} added`,
    `${tally.updated} updated`,
    `${tally.unchanged} unchanged`,
    ...(tally.removed > 0 ? [`${tally.removed} removed`] : []),
    `${skippedCount} skipped`,
  ];
  return [`${title}: ${counts.join(', ')}`, ...formatSkips(tally)];
}

function formatCoverage(coverage: EntranceCoverage | undefined): string[] {
  if (!coverage?.areaCount) return [];
  const { areaCount, withEntranceCount } = coverage;
  const percentage = Math.round((100 * withEntranceCount) / areaCount);
  return [
    `With an entrance: ${percentage}% of this source’s areas (${withEntranceCount} of ${areaCount})`,
  ];
}

export function formatReport(report: ImportReport): string {
  return [
    ...formatTally('Areas', report.areas),
    ...formatTally('Entrances', report.entrances),
    ...formatTally('Places', report.places),
    ...formatCoverage(report.coverage),
  ].join('\n');
}
