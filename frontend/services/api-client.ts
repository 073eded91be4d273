import type { Favourite } from '@ferngate/domain/schemas/favourite';
import type { TripPackQuery, ViewportQuery } from '@ferngate/domain/schemas/search';
import type { AxiosAdapter } from 'axios';
import { hasStatus } from '@/lib/errors';
import { createHttpClient } from '@/services/http-client';
import type { Api } from '@/types/api';

const HEALTH_TIMEOUT_MS = 5000;

/** Lists are comma-separated, and a filter that is not set is left out. */
function buildAreaParams(query: TripPackQuery | ViewportQuery): Record<string, string> {
  const values =
    'centre' in query ? { ...query, centre: [query.centre.lat, query.centre.lon] } : query;
  return Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => (Array.isArray(value) ? value.length > 0 : Boolean(value)))
      .map(([name, value]) => [name, String(value)])
  );
}

async function unwrapItems<Item>(response: Promise<{ items: Item[] }>): Promise<Item[]> {
  return (await response).items;
}

/** `adapter` replaces axios's transport, for a server that runs in the same process. */
export function createApiClient(serverUrl: string, adapter?: AxiosAdapter): Api {
  const baseUrl = serverUrl.replace(/\/+$/, '');
  const { send, sendAnonymous, sendProbe, setToken, setListener } = createHttpClient({
    baseURL: baseUrl,
    adapter,
  });

  /** A visitor may call these routes, so a request with a dead token is repeated without it. */
  async function getPublic<Body>(
    url: string,
    params?: object,
    signal?: AbortSignal
  ): Promise<Body> {
    try {
      return await send<Body>('GET', url, { params, signal });
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      return sendAnonymous('GET', url, { params, signal });
    }
  }

  function getPage<Body>(url: string, page: number): Promise<Body> {
    return send('GET', url, { params: { page } });
  }

  // An area's id can come from a link, so it is escaped.
  const getAreaPath = (areaId: string): string => `/areas/${encodeURIComponent(areaId)}`;

  return {
    baseUrl,
    setToken,
    setListener,

    checkHealth: () =>
      sendProbe<{ status: string }>('GET', '/health', { timeoutMs: HEALTH_TIMEOUT_MS })
        .then((health) => health.status === 'ok')
        .catch(() => false),
    getAbout: () => getPublic('/about'),

    requestSignInLink: (email) => sendAnonymous('POST', '/auth/link', { data: { email } }),
    redeemSignIn: (data) => sendAnonymous('POST', '/auth/redeem', { data }),
    signInWithPassword: (data) => sendAnonymous('POST', '/auth/password', { data }),
    signOut: () => send('POST', '/auth/signout'),

    getAccount: () => send('GET', '/account'),
    updateAccount: (data) => send('PATCH', '/account', { data }),
    deleteAccount: (params) => send('DELETE', '/account', { params }),
    setPassword: (data) => send('PUT', '/account/password', { data }),
    listMyAreas: (page) => getPage('/account/areas', page),
    listMyComments: (page) => getPage('/account/comments', page),
    exportAccount: () => send('GET', '/account/export'),
    listBlocks: (page) => getPage('/blocks', page),
    blockMember: (userId) => send('PUT', `/blocks/${userId}`),
    unblockMember: (userId) => send('DELETE', `/blocks/${userId}`),

    searchAreas: (query, signal) => getPublic('/areas', buildAreaParams(query), signal),
    searchViewport: (query, signal) => getPublic('/areas', buildAreaParams(query), signal),
    searchPlaces: (q, signal) => unwrapItems(getPublic('/places', { q }, signal)),
    getArea: (areaId, signal) => getPublic(getAreaPath(areaId), undefined, signal),
    getTripPack: (query) => unwrapItems(getPublic('/trip-pack', buildAreaParams(query))),

    createArea: (areaId, data) => send('POST', getAreaPath(areaId), { data }),
    updateArea: (areaId, data) => send('PATCH', getAreaPath(areaId), { data }),
    deleteArea: (areaId) => send('DELETE', getAreaPath(areaId)),
    createEntrance: (areaId, data) => send('POST', `${getAreaPath(areaId)}/entrances`, { data }),
    updateEntrance: (entranceId, data) => send('PATCH', `/entrances/${entranceId}`, { data }),
    deleteEntrance: (entranceId) => send('DELETE', `/entrances/${entranceId}`),

    setRating: (areaId, data) => send('PUT', `${getAreaPath(areaId)}/rating`, { data }),
    deleteRating: (areaId, ageMs) =>
      send('DELETE', `${getAreaPath(areaId)}/rating`, { params: { ageMs } }),
    listComments: (areaId, page, signal) =>
      getPublic(`${getAreaPath(areaId)}/comments`, { page }, signal),
    createComment: (areaId, data) => send('POST', `${getAreaPath(areaId)}/comments`, { data }),
    updateComment: (commentId, text) => send('PATCH', `/comments/${commentId}`, { data: { text } }),
    deleteComment: (commentId) => send('DELETE', `/comments/${commentId}`),
    listFavourites: (signal) => unwrapItems(send('GET', '/favourites', { signal })),
    saveFavourite: async (data) =>
      (await send<Favourite | undefined>('PUT', '/favourites', { data })) ?? null,
    deleteFavourite: (areaId, ageMs) =>
      send('DELETE', '/favourites', { params: { areaId, ageMs } }),
    createReport: (data) => send('POST', '/reports', { data }),

    listModerationQueue: (page) => getPage('/moderation/queue', page),
    listHiddenCases: (page) => getPage('/moderation/hidden', page),
    listModerationLog: (page) => getPage('/moderation/log', page),
    listMergeCandidates: (areaId) =>
      unwrapItems(send('GET', '/moderation/merge-candidates', { params: { areaId } })),
    applyCaseAction: (action, data) => send('POST', `/moderation/${action}`, { data }),
    mergeAreas: (data) => send('POST', '/moderation/merge', { data }),
    suspendMember: (userId) => send('PUT', `/moderation/suspensions/${userId}`),
    unsuspendMember: (userId) => send('DELETE', `/moderation/suspensions/${userId}`),
  };
}
