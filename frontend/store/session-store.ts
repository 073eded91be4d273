import type { User } from '@ferngate/domain/schemas/account';
import { create } from 'zustand';

export interface SessionState {
  /** Null for a visitor. */
  user: User | null;
  /** The member whose token the server rejected. Their data stays until someone signs in. */
  expiredUser: User | null;
}

export const VISITOR_STATE: SessionState = { user: null, expiredUser: null };

/** Change it through services/session.ts. */
export const useSessionStore = create<SessionState>(() => VISITOR_STATE);
