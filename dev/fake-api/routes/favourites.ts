import { getActionTime, isLatestAction } from '@ferngate/domain/action-time';
import { createNotFoundError, createRuleError } from '@ferngate/domain/errors';
import { moveFavourite } from '@ferngate/domain/favourite-order';
import { applyFavouriteRemoval, applyFavouriteUpdate } from '@ferngate/domain/favourite-state';
import { MAX_FAVOURITES } from '@ferngate/domain/limits';
import {
  favouriteDeleteQuerySchema,
  favouriteUpdateSchema,
  type Favourite,
  type FavouriteUpdate,
} from '@ferngate/domain/schemas/favourite';
import { findArea, getArea, toAreaResponse } from '../areas';
import { createFakeRouter, parseBody, parseQuery, requireMember } from '../context';
import { listFavourites } from '../favourites';
import type { FakeState, Member } from '../state';

function listFavouritesWithAreas(state: FakeState, member: Member): Favourite[] {
  return listFavourites(member).map((favourite) => {
    const area = getArea(state, favourite.areaId);
    return { ...favourite, area: area.status === 'active' ? toAreaResponse(member, area) : null };
  });
}

function reorderFavourites(member: Member, areaId: string, after: string | null): void {
  const orderedIds = moveFavourite(listFavourites(member), areaId, after).map(
    (favourite) => favourite.areaId
  );
  for (const [id, favourite] of member.favourites) {
    if (!favourite.removed) favourite.position = orderedIds.indexOf(id);
  }
}

/** Returns null if the member has removed the favourite since they made this change. */
function saveFavourite(
  state: FakeState,
  member: Member,
  request: FavouriteUpdate
): Favourite | null {
  const area = getArea(state, request.areaId);
  const stored = member.favourites.get(area.id);
  const list = listFavourites(member);
  const update = { ...request, survivorId: area.id };
  const actedAt = getActionTime(state.getNow(), update.ageMs);
  const favourite = applyFavouriteUpdate(
    stored,
    update,
    actedAt,
    (list.at(-1)?.position ?? -1) + 1
  );
  if (favourite.removed) return null;

  const isAddition = !stored || stored.removed;
  if (isAddition && area.status !== 'active') throw createNotFoundError('area');
  if (isAddition && list.length >= MAX_FAVOURITES) {
    throw createRuleError('areaId', 'You can keep 1,000 favourites. Remove one to add another');
  }

  member.favourites.set(area.id, favourite);
  const { after } = update;
  if (after !== undefined && isLatestAction(actedAt, stored?.movedAt)) {
    reorderFavourites(member, area.id, after && (findArea(state, after)?.id ?? after));
  }
  return listFavouritesWithAreas(state, member).find(({ areaId }) => areaId === area.id) ?? null;
}

export const favouriteRoutes = createFakeRouter();

favouriteRoutes.get('/favourites', (c) =>
  c.json({
    items: listFavouritesWithAreas(c.var.state, requireMember(c, 'member')),
    nextPage: null,
  })
);

favouriteRoutes.put('/favourites', async (c) => {
  const member = requireMember(c, 'member');
  const favourite = saveFavourite(c.var.state, member, await parseBody(c, favouriteUpdateSchema));
  return favourite ? c.json(favourite) : c.body(null, 204);
});

favouriteRoutes.delete('/favourites', (c) => {
  const { state } = c.var;
  const { favourites } = requireMember(c, 'member');
  const { areaId, ageMs } = parseQuery(c, favouriteDeleteQuerySchema);
  const area = findArea(state, areaId);
  const actedAt = getActionTime(state.getNow(), ageMs);
  if (area) favourites.set(area.id, applyFavouriteRemoval(favourites.get(area.id), actedAt));
  return c.body(null, 204);
});
