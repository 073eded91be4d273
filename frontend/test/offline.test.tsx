import { createNotFoundError } from '@ferngate/domain/errors';
import { tripPackQuerySchema } from '@ferngate/domain/schemas/search';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { NetworkError } from '@/lib/errors';
import type { OutboxEntry } from '@/services/outbox/change';
import { getEntryKey } from '@/services/outbox/entry-store';
import { endSession, startSession } from '@/services/session';
import { appStorage } from '@/services/storage/app-storage';
import { writeTrip } from '@/services/storage/trip-storage';
import { countDrafts, useDraftStore } from '@/store/draft-store';
import { useFilterStore } from '@/store/filter-store';
import storageVersion1 from './fixtures/phone-storage-v1.json';
import { checkConnection } from './support/connection';
import { createArea, createUser, VADUZ } from './support/fixtures';
import { pressButton, renderApp } from './support/render';

const area = createArea();
const user = createUser();

function storeRefusedComment() {
  const entry: OutboxEntry = {
    userId: user.id,
    sequence: 1,
    actedAt: Date.now(),
    refusal: createNotFoundError('area').message,
    change: {
      kind: 'createComment',
      areaId: area.id,
      areaName: area.name,
      commentId: randomUUID(),
      text: 'Muddy after rain',
    },
  };
  return appStorage.write([getEntryKey(entry), entry]);
}

describe('a refused change', () => {
  beforeEach(storeRefusedComment);

  test('shows its text and reason until it is discarded', async () => {
    await renderApp({ user, route: { name: 'UnsentChanges' } });
    await screen.findByText('Muddy after rain');
    expect(screen.getByText('Not sent: This area is no longer available')).toBeOnTheScreen();

    await pressButton(/^Discard: New comment/);
    await pressButton('Discard change');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  });

  test('makes sign-out ask first', async () => {
    const { tokenStore } = await renderApp({ user, tab: 'Profile' });

    await pressButton('Sign out');

    expect(
      await screen.findByText(/You have 1 unsent change, which will be lost/)
    ).toBeOnTheScreen();
    expect(tokenStore.deleteToken).not.toHaveBeenCalled();
    await pressButton('Stay signed in');
  });
});

test('a saved trip shows its size and age until it is removed', async () => {
  const query = tripPackQuerySchema.parse({ centre: '47.14,9.52' });
  await writeTrip(appStorage, { id: 'trip', placeName: 'Vaduz', query }, [area]);
  await renderApp({ route: { name: 'Trips' } });
  await screen.findByText(/^1 area · \d+ kB · Saved just now$/);

  await pressButton('Remove Vaduz');
  await pressButton('Remove trip');

  expect(await screen.findByText('No saved trips')).toBeOnTheScreen();
});

test('NetInfo probes no host of its own', async () => {
  const { api } = await renderApp({ tab: 'Favourites' });

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityUrl).toBe(`${api.baseUrl}/health`);
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

describe('started offline on the storage of format version 1, the app', () => {
  async function renderOffline(options: Parameters<typeof renderApp>[0]) {
    await AsyncStorage.multiSet(Object.entries(storageVersion1));
    await useFilterStore.persist.rehydrate();
    await useDraftStore.persist.rehydrate();
    useFilterStore.setState({ place: VADUZ });
    const rejectRequest = () => Promise.reject(new NetworkError('unreachable'));
    const api = {
      checkHealth: async () => false,
      searchAreas: rejectRequest,
      listComments: rejectRequest,
      listFavourites: rejectRequest,
    };
    await renderApp({
      ...options,
      api,
      user: JSON.parse(storageVersion1['ferngate/member/user']).value,
    });
    await checkConnection();
  }

  test('keeps the favourites, the unsent changes and the draft', async () => {
    await renderOffline({ tab: 'Favourites' });

    expect(await screen.findByText('Go in late October')).toBeOnTheScreen();
    expect(screen.getByText('3 changes will be sent when you are back online')).toBeOnTheScreen();
    expect(countDrafts()).toBe(1);
  });

  test('keeps the filter, and the viewed area with its comments', async () => {
    await renderOffline({ tab: 'Search' });

    await pressButton(/^Heron Ponds/);

    expect(await screen.findByText('Herons at dawn')).toBeOnTheScreen();
    expect(useFilterStore.getState().filter.types).toEqual(['water']);
  });

  test('searches the saved trip', async () => {
    await renderOffline({ route: { name: 'Trips' } });
    await appStorage.removeAll('cache/');

    await pressButton(/^Near /);

    expect(await screen.findByText('High Pasture')).toBeOnTheScreen();
  });
});

describe('after another member signs in, the first member’s draft', () => {
  const { drafts } = JSON.parse(storageVersion1['ferngate/member/drafts']).value;

  beforeEach(async () => {
    await renderApp({ tab: 'Profile', user });
    useDraftStore.setState({ drafts });
    await act(() => startSession({ token: 'other-token', user: createUser() }));
  });

  test('is hidden from the other member', () => {
    expect(countDrafts()).toBe(0);
  });

  test('returns with its author, also after the other member signed out', async () => {
    await act(endSession);
    await act(() => startSession({ token: 'new-token', user }));

    expect(useDraftStore.getState().drafts).toEqual(drafts);
  });

  test('is gone once its author has returned and signed out', async () => {
    await act(() => startSession({ token: 'new-token', user }));
    await act(endSession);
    await act(() => startSession({ token: 'newer-token', user }));

    expect(countDrafts()).toBe(0);
  });
});
