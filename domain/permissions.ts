import { ApiError, createForbiddenError, createUnauthorizedError } from './errors';
import type { User } from './schemas/account';

/** The signed-in member who makes a request. A visitor is `null`. */
export type Actor = Pick<User, 'id' | 'role' | 'suspended'>;

/** A contributor is a member who is not suspended. */
export type AccessLevel = 'member' | 'contributor' | 'moderator';

interface Authored {
  authorId: string | null;
}

export const SUSPENDED_MESSAGE =
  'Your account is suspended. You can still browse and keep favourites';

export function isModerator(actor: Actor | null): boolean {
  return actor?.role === 'moderator' && !actor.suspended;
}

export function assertAccess(actor: Actor | null, level: AccessLevel): asserts actor is Actor {
  if (!actor) throw createUnauthorizedError();
  if (level !== 'member' && actor.suspended) {
    throw new ApiError(403, { code: 'suspended', message: SUSPENDED_MESSAGE });
  }
  if (level === 'moderator' && !isModerator(actor)) {
    throw createForbiddenError('Only moderators can do this');
  }
}

function isActiveAuthor(actor: Actor | null, authorId: string | null): boolean {
  return actor !== null && !actor.suspended && actor.id === authorId;
}

export function canSeeHidden(actor: Actor | null, authorId: string | null): boolean {
  return isModerator(actor) || actor?.id === authorId;
}

export function canEditArea(actor: Actor | null, area: Authored): boolean {
  return isActiveAuthor(actor, area.authorId);
}

export function canEditComment(actor: Actor | null, comment: { userId: string | null }): boolean {
  return isActiveAuthor(actor, comment.userId);
}

export function canEditEntrance(actor: Actor | null, entrance: Authored, area: Authored): boolean {
  return isActiveAuthor(actor, entrance.authorId) || canEditArea(actor, area);
}

export function canDeleteEntrance(
  actor: Actor | null,
  entrance: Authored,
  area: Authored
): boolean {
  return canEditEntrance(actor, entrance, area) || isModerator(actor);
}
