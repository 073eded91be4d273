import type { Favourite } from '@ferngate/domain/schemas/favourite';
import type { TestMember } from './test';

/** The member's favourites as the server has them. */
export async function fetchFavourites(member: TestMember): Promise<Favourite[]> {
  return (await member.get('/favourites')).body.items;
}
