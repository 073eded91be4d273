import { limitBodySize } from '@ferngate/backend/api/middleware/request-limits';
import { toApiError } from '@ferngate/backend/core/errors';
import type { Session } from '@ferngate/domain/schemas/account';
import type { Area } from '@ferngate/domain/schemas/area';
import type { Hono } from 'hono';
import { addArea, type NewArea } from './areas';
import { createFakeRouter, parseBody, type FakeContext, type FakeEnv } from './context';
import { createFaultSwitch, faultSchema, type FaultSwitch } from './faults';
import { addMember, resumeSession, startSession, type MemberFields } from './members';
import { accountRoutes } from './routes/account';
import { areaRoutes } from './routes/areas';
import { authRoutes } from './routes/auth';
import { blockRoutes } from './routes/blocks';
import { commentRoutes } from './routes/comments';
import { entranceRoutes } from './routes/entrances';
import { favouriteRoutes } from './routes/favourites';
import { mergeRoutes } from './routes/merge';
import { mergeCandidateRoutes } from './routes/merge-candidates';
import { moderationActionRoutes } from './routes/moderation-actions';
import { moderationListRoutes } from './routes/moderation-lists';
import { ratingRoutes } from './routes/ratings';
import { reportRoutes } from './routes/reports';
import { searchRoutes } from './routes/search';
import { FakeState, type FakeApiOptions } from './state';

const ROUTERS = [
  searchRoutes,
  areaRoutes,
  entranceRoutes,
  authRoutes,
  accountRoutes,
  blockRoutes,
  ratingRoutes,
  commentRoutes,
  favouriteRoutes,
  reportRoutes,
  moderationListRoutes,
  moderationActionRoutes,
  mergeRoutes,
  mergeCandidateRoutes,
];

export interface FakeApi {
  /** Call `app.fetch` in this process, or serve it. */
  app: Hono<FakeEnv>;
  state: FakeState;
  setFault: FaultSwitch['setFault'];
  /** Adds a member and signs them in. */
  addMember: (fields?: MemberFields) => Session;
  addArea: (fields: NewArea) => Area;
}

function sendError(error: Error, c: FakeContext): Response {
  const { status, body, retryAfterSeconds } = toApiError(error);
  if (status === 500) console.error(error);
  if (retryAfterSeconds !== undefined) c.header('Retry-After', String(retryAfterSeconds));
  return c.json(body, status as 400);
}

/** Creates an empty in-memory API that serves every route that the app calls. */
export function createFakeApi(options: FakeApiOptions = {}): FakeApi {
  const state = new FakeState(options);
  const { setFault, injectFault } = createFaultSwitch();
  const app = createFakeRouter();

  // Registered before `injectFault`, so that no fault can block its own switch.
  app.put('/dev/fault', async (c) => {
    setFault(await parseBody(c, faultSchema));
    return c.body(null, 204);
  });
  app.delete('/dev/fault', (c) => {
    setFault(null);
    return c.body(null, 204);
  });

  app.use(injectFault, limitBodySize, (c, next) => {
    c.set('state', state);
    c.set('session', resumeSession(state, c.req.header('Authorization')));
    return next();
  });
  app.get('/health', (c) => c.json({ status: 'ok' }));
  app.get('/about', (c) => c.json({ contactEmail: null }));
  for (const router of ROUTERS) app.route('/', router);

  app.notFound((c) => {
    const message = 'The in-memory API has nothing at this address. The site needs npm run dev';
    return c.json({ code: 'not_found', message }, 404);
  });
  app.onError(sendError);

  return {
    app,
    state,
    setFault,
    addMember: (fields) => startSession(state, addMember(state, fields)),
    addArea: (fields) => addArea(state, fields),
  };
}
