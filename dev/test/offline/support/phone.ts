import { randomUUID } from 'node:crypto';
import { createPolygon, movePoint, toPosition } from '@ferngate/domain/geometry';
import type { User } from '@ferngate/domain/schemas/account';
import type { Area } from '@ferngate/domain/schemas/area';
import { searchQuerySchema } from '@ferngate/domain/schemas/search';
import { assert, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createApiClient } from '@/services/api-client';
import { readFavourites } from '@/services/cache/favourites-query';
import { createDataLayer } from '@/services/data-layer';
import { applyFavouriteChanges } from '@/services/outbox/apply-changes';
import { listPendingChanges, type Change } from '@/services/outbox/change';
import { createPhoneStorage } from '@/services/storage/phone-storage';
import { VISITOR_STATE } from '@/store/session-store';
import type { FakeApi } from '../../../fake-api/app';
import type { NewArea } from '../../../fake-api/areas';
import { startSession } from '../../../fake-api/members';
import { createAndroidDriver, type Rows } from './android-storage';
import { advanceUntil } from './clock';
import { createNetwork } from './network';

export const CENTRE = { lat: 47.14, lon: 9.52 };
export const SEARCH = searchQuerySchema
  .omit({ page: true })
  .parse({ centre: `${CENTRE.lat},${CENTRE.lon}` });

/** What outlasts the app's process. */
interface Disk {
  rows: Rows;
  token: string | null;
}

export function addArea(server: FakeApi, name: string, fields: Partial<NewArea> = {}) {
  return server.addArea({
    name,
    type: 'forest',
    geometry: createPolygon(
      [0, 240, 120].map((bearing) => toPosition(movePoint(CENTRE, 200, bearing)))
    ),
    entrances: [{ id: randomUUID(), ...CENTRE, label: 'Main gate', kind: 'gate' }],
    ...fields,
  });
}

/** The fields that every change has. */
export function identifyArea(area: Area) {
  return { areaId: area.id, areaName: area.name };
}

export function getMember(server: FakeApi, user: User) {
  const member = server.state.members.get(user.id);
  assert(member);
  return member;
}

/** Runs the app's real data layer against the in-memory API. It needs the fake clock. */
export async function startPhone(
  server: FakeApi,
  initialDisk: Disk = { rows: new Map(), token: null }
) {
  const network = createNetwork(server);
  const events = {
    onStorageError: vi.fn(),
    onPrivateDataCleared: vi.fn(),
    onSignInRequired: vi.fn(),
    onChangeRefused: vi.fn(),
  };

  /** Each process writes to its own copy of the disk, so a killed one can change nothing. */
  function createProcess({ rows, token }: Disk) {
    const disk = { rows: new Map(rows), token };
    const driver = createAndroidDriver(disk.rows);
    const layer = createDataLayer({
      ...events,
      api: createApiClient('http://localhost', (config) =>
        phone.disk === disk ? network.adapter(config) : Promise.reject(new Error('Process killed'))
      ),
      storage: createPhoneStorage(driver),
      sessionStore: createStore(() => VISITOR_STATE),
      tokenStore: {
        getToken: async () => disk.token,
        setToken: async (nextToken) => void (disk.token = nextToken),
        deleteToken: async () => void (disk.token = null),
      },
    });
    return { disk, driver, layer };
  }

  const phone = {
    ...createProcess(initialDisk),
    network,
    events,
    getUser: () => phone.layer.sessionStore.getState().user,
    getEntries: () => phone.layer.outbox.state.getState().entries,
    isOnline: () => phone.layer.connectivity.state.getState().isOnline,

    signIn: (user: User) =>
      advanceUntil(phone.layer.session.start(startSession(server.state, getMember(server, user)))),
    signOut: () => advanceUntil(phone.layer.session.signOut()),
    revokeToken: () => server.state.sessions.delete(phone.disk.token ?? ''),

    submit(change: Change) {
      const user = phone.getUser();
      assert(user);
      return advanceUntil(phone.layer.outbox.submit(user.id, change));
    },

    /** What the Favourites screen shows. */
    async listFavourites() {
      const stored = await advanceUntil(readFavourites(phone.layer));
      return applyFavouriteChanges(stored, listPendingChanges(phone.getEntries()));
    },

    async setConnected(isConnected: boolean) {
      network.isConnected = isConnected;
      await advanceUntil(phone.layer.connectivity.probe());
    },

    async killAndRelaunch() {
      phone.layer.stop();
      Object.assign(phone, createProcess(phone.disk));
      await advanceUntil(phone.layer.start());
    },
  };
  await advanceUntil(phone.layer.start());
  return phone;
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;
