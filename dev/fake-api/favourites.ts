import type { Favourite } from '@ferngate/domain/schemas/favourite';
import type { Member } from './state';

export function listFavourites(member: Member): Omit<Favourite, 'area'>[] {
  return [...member.favourites]
    .filter(([, favourite]) => !favourite.removed)
    .map(([areaId, { note, mergedNotes, position, createdAt }]) => ({
      areaId,
      note,
      mergedNotes,
      position,
      createdAt: createdAt.toISOString(),
    }))
    .sort((a, b) => a.position - b.position);
}
