import { createUnauthorizedError } from '@ferngate/domain/errors';
import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import type { Logger } from '../core/logger';
import type { Settings } from '../core/settings';
import type { Database } from '../db/client';
import type { SessionActor } from '../services/sessions';

export interface AppDependencies {
  db: Database;
  /** The primary itself when no replica is configured. */
  replicaDb: Database;
  settings: Settings;
  logger: Logger;
}

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: Omit<AppDependencies, 'replicaDb'> & {
    /** The replica for a visitor, and the primary for a member, who must see their own writes. */
    readDb: Database;
    actor: SessionActor | null;
  };
}

export type AppContext = Context<AppEnv>;

/** For a route behind `requireAccess`. */
export function getActor(c: AppContext): SessionActor {
  if (!c.var.actor) throw createUnauthorizedError();
  return c.var.actor;
}
