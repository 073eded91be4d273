import { TRIP_PACK_SIZE } from '@ferngate/domain/limits';
import type { Actor } from '@ferngate/domain/permissions';
import type { TripPack, TripPackQuery } from '@ferngate/domain/schemas/search';
import type { Executor } from '../db/client';
import { selectAreasById } from './area-detail';
import { searchRadius } from './search/radius-search';

export async function getTripPack(
  db: Executor,
  actor: Actor | null,
  query: TripPackQuery
): Promise<TripPack> {
  const { items } = await searchRadius(db, query, {
    sort: 'distance',
    offset: 0,
    size: TRIP_PACK_SIZE,
    format: 'id',
  });
  const areas = await selectAreasById(db, actor, items === '' ? [] : items.split(','));
  // An area can be hidden or merged between the two statements.
  return { items: areas.filter((area) => area.status === 'active') };
}
