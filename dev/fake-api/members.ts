import { randomUUID } from 'node:crypto';
import { generateToken } from '@ferngate/backend/core/secrets';
import { createUnauthorizedError } from '@ferngate/domain/errors';
import { SESSION_IDLE_DAYS } from '@ferngate/domain/limits';
import type { BlockedMember, Session, User } from '@ferngate/domain/schemas/account';
import { filterValues, type FakeState, type Member, type StoredSession } from './state';

const SESSION_IDLE_MINUTES = SESSION_IDLE_DAYS * 24 * 60;

export type MemberFields = Partial<
  Pick<Member, 'id' | 'email' | 'displayName' | 'role' | 'password'>
>;

export function addMember(state: FakeState, fields: MemberFields = {}): Member {
  const id = fields.id ?? randomUUID();
  const member: Member = {
    id,
    email: `${id}@example.org`,
    displayName: `Member ${state.members.size + 1}`,
    role: 'member',
    password: null,
    suspended: false,
    createdAt: state.getTimestamp(),
    ratings: new Map(),
    favourites: new Map(),
    blockedUserIds: new Set(),
    ...fields,
  };
  state.members.set(id, member);
  return member;
}

export function findMemberByEmail(state: FakeState, email: string): Member | undefined {
  return filterValues(state.members, (member) => member.email === email)[0];
}

export function toUser({
  id,
  email,
  displayName,
  role,
  suspended,
  password,
  createdAt,
}: Member): User {
  return {
    id,
    email,
    displayName,
    role,
    suspended,
    deleted: false,
    hasPassword: password !== null,
    createdAt,
  };
}

export function startSession(
  state: FakeState,
  member: Member,
  { createdByLink = false } = {}
): Session {
  const token = generateToken();
  const now = state.getNow();
  state.sessions.set(token, { token, member, createdByLink, createdAt: now, lastUsedAt: now });
  return { token, user: toUser(member) };
}

/** Returns null for a visitor, and throws 401 for a dead token. */
export function resumeSession(
  state: FakeState,
  authorization: string | undefined
): StoredSession | null {
  if (authorization === undefined) return null;
  const session = state.sessions.get(authorization.replace(/^Bearer +/i, ''));
  if (!session || state.measureAgeMinutes(session.lastUsedAt) >= SESSION_IDLE_MINUTES) {
    throw createUnauthorizedError('You have been signed out. Sign in again');
  }
  session.lastUsedAt = state.getNow();
  return session;
}

export function listBlockedMembers(state: FakeState, member: Member): BlockedMember[] {
  return [...member.blockedUserIds]
    .reverse()
    .flatMap((userId) => state.members.get(userId) ?? [])
    .map(({ id, displayName }) => ({ userId: id, displayName }));
}
