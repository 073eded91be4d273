import type { User } from '@ferngate/domain/schemas/account';
import { create } from 'zustand';

export interface SessionState {
  /** Null for a visitor. */
  user: User | null;
  /** The member whose token the server rejected. Their data stays until someone signs in. */
  expiredUser: User | null;
}

export const VISITOR_STATE: SessionState = { user: null, expiredUser: null };

/** The member whose private data is on the phone. */
export function getOwner({ user, expiredUser }: SessionState): User | null {
  return user ?? expiredUser;
}

/** Change it through services/session.ts. */
export const useSessionStore = create<SessionState>(() => VISITOR_STATE);
