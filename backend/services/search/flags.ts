import type { AreaType, VisitFact } from '@ferngate/domain/schemas/area';
import type { AreaFilter } from '@ferngate/domain/schemas/search';
import { sql, type SQL } from 'drizzle-orm';

export type FlagName = AreaType | 'parking' | 'transit' | VisitFact;

/** Bit positions in `area_search.flags`. Changing one needs `rebuildAreaIndex`. */
export const FLAG_BITS: Record<FlagName, number> = {
  forest: 0,
  meadow: 1,
  water: 2,
  rock: 3,
  park: 4,
  reserve: 5,
  other: 6,
  parking: 7,
  transit: 8,
  dogs: 9,
  wheelchair: 10,
  toilets: 11,
  playground: 12,
  picnic: 13,
  swimming: 14,
  fee: 15,
};

export function toFlagMask(names: readonly FlagName[]): number {
  return names.reduce((mask, name) => mask | (1 << FLAG_BITS[name]), 0);
}

/** The mask of the enum value `name`, or 0 if it has no flag. */
export function toFlagMaskSql(name: SQL): SQL<number> {
  const branches = Object.entries(FLAG_BITS).map(
    ([flag, bit]) => `when '${flag}' then ${1 << bit}`
  );
  return sql`case ${name}::text ${sql.raw(branches.join(' '))} else 0 end`;
}

/** The flags that an area must all have to pass `filter`. */
export function listRequiredFlags(filter: AreaFilter): FlagName[] {
  const names: FlagName[] = [...filter.facts];
  if (filter.parkingOnly) names.push('parking');
  if (filter.transitOnly) names.push('transit');
  return names;
}
