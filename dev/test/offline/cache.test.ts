import { movePoint } from '@ferngate/domain/geometry';
import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { describe, expect, test } from 'vitest';
import { flattenPages } from '@/lib/pages';
import { getAreaOptions } from '@/services/cache/area-query';
import {
  getCommentsOptions,
  getPersistedComments,
  removeAuthorComments,
} from '@/services/cache/comments-query';
import { findSavedArea, getSavedAreasOptions } from '@/services/cache/saved-areas';
import { getSearchOptions } from '@/services/cache/search-queries';
import { readResults } from '@/services/storage/result-storage';
import { saveTrip } from '@/services/trips';
import {
  advanceClock,
  advanceUntil,
  installFakeClock,
  MINUTE_MS,
  SECOND_MS,
} from './support/clock';
import { CENTRE, SEARCH, startPhone, type Phone } from './support/phone';
import {
  buildComment,
  buildFavourite,
  buildRating,
  createModeratorApi,
  createScenario,
  openArea,
} from './support/scenario';

installFakeClock();

function runSearch({ layer }: Phone) {
  return advanceUntil(layer.queryClient.infiniteQuery(getSearchOptions(layer, SEARCH)));
}

function openComments({ layer }: Phone, areaId: string) {
  return advanceUntil(layer.queryClient.infiniteQuery(getCommentsOptions(layer, areaId)));
}

async function readSavedComments({ layer }: Phone, areaId: string) {
  return flattenPages(await getPersistedComments(layer, areaId).load());
}

async function relaunchOffline(phone: Phone) {
  await phone.setConnected(false);
  await phone.killAndRelaunch();
}

test('a viewed area shows before a slow server responds, and is then refreshed', async () => {
  const { server, phone, wood } = await createScenario();
  await openArea(phone, wood.id);
  server.state.areas.set(wood.id, { ...wood, name: 'Renamed Wood' });
  await phone.killAndRelaunch();
  phone.network.failOnce('GET /areas', { responseDelayMs: 10 * SECOND_MS });

  const observer = new QueryObserver(phone.layer.queryClient, getAreaOptions(phone.layer, wood.id));
  observer.subscribe(() => undefined);
  await advanceClock(0);
  expect(observer.getCurrentResult().data?.name).toBe('Castle Beechwood');

  await advanceClock(MINUTE_MS);
  expect(observer.getCurrentResult().data?.name).toBe('Renamed Wood');
});

test('a favourite that was never opened is kept with its entrances', async () => {
  const { phone, wood } = await createScenario();
  await phone.submit(buildFavourite(wood));

  await relaunchOffline(phone);

  expect(await findSavedArea(phone.layer, wood.id)).toMatchObject({ entrances: wood.entrances });
});

test('a sent comment stays in the saved list although no refresh follows', async () => {
  const { phone, wood } = await createScenario();
  await openComments(phone, wood.id);
  await phone.killAndRelaunch();
  await phone.submit(buildComment(wood, 'Muddy'));

  await relaunchOffline(phone);

  expect(await readSavedComments(phone, wood.id)).toMatchObject([{ text: 'Muddy' }]);
});

test('a blocked member’s comments leave a saved list that is not open', async () => {
  const { server, phone, wood } = await createScenario();
  const blockedUser = server.addMember().user;
  const otherPhone = await startPhone(server);
  await otherPhone.signIn(blockedUser);
  await otherPhone.submit(buildComment(wood, 'Rude'));
  await phone.submit(buildComment(wood, 'Muddy'));
  await openComments(phone, wood.id);
  await relaunchOffline(phone);

  await removeAuthorComments(phone.layer, blockedUser.id);

  expect(await readSavedComments(phone, wood.id)).toMatchObject([{ text: 'Muddy' }]);
});

describe('last results', () => {
  test('are measured again from a position that has moved', async () => {
    const { phone } = await createScenario();
    await runSearch(phone);

    const cards = await readResults(phone.layer.storage, {
      ...SEARCH,
      centre: movePoint(CENTRE, 3000, 0),
    });

    expect(cards.map((card) => Math.round(card.distanceM))).toEqual([3000, 3000]);
  });

  test.each([
    ['another filter', { parkingOnly: true }],
    ['a centre beyond the radius', { centre: movePoint(CENTRE, 30_000, 0) }],
  ])('are not shown for %s', async (_, difference) => {
    const { phone } = await createScenario();
    await runSearch(phone);

    expect(await readResults(phone.layer.storage, { ...SEARCH, ...difference })).toEqual([]);
  });
});

describe('a late response', () => {
  test('does not replace the results of a newer search', async () => {
    const { phone, ponds } = await createScenario();
    phone.network.failOnce('GET /areas', { responseDelayMs: 5 * SECOND_MS });
    const observer = new InfiniteQueryObserver(
      phone.layer.queryClient,
      getSearchOptions(phone.layer, SEARCH)
    );
    observer.subscribe(() => undefined);
    await advanceClock(SECOND_MS);

    observer.setOptions(getSearchOptions(phone.layer, { ...SEARCH, query: 'heron' }));
    await advanceClock(MINUTE_MS);

    expect(flattenPages(observer.getCurrentResult().data)).toMatchObject([{ id: ponds.id }]);
  });

  test('does not undo a rating that was sent meanwhile', async () => {
    const { phone, wood } = await createScenario();
    phone.network.failOnce('GET /areas', { responseDelayMs: 5 * SECOND_MS });
    const observer = new QueryObserver(
      phone.layer.queryClient,
      getAreaOptions(phone.layer, wood.id)
    );
    observer.subscribe(() => undefined);
    await advanceClock(SECOND_MS);

    await phone.submit(buildRating(wood, 4));
    await advanceClock(MINUTE_MS);

    expect(observer.getCurrentResult().data).toMatchObject({ myRating: 4, ratingCount: 1 });
  });
});

describe('after moderation', () => {
  /** The wood is then a result, a viewed detail, a favourite and a part of a trip. */
  async function createSavedScenario() {
    const scenario = await createScenario();
    const { server, phone, wood } = scenario;
    await runSearch(phone);
    await openArea(phone, wood.id);
    await phone.submit(buildFavourite(wood, { note: 'Go in October' }));
    await advanceUntil(saveTrip(phone.layer, { id: 'trip', placeName: null, query: SEARCH }));
    return { ...scenario, moderator: createModeratorApi(server) };
  }

  test('a hidden area leaves every saved copy, and its favourite becomes unavailable', async () => {
    const { phone, wood, ponds, moderator } = await createSavedScenario();
    await moderator.applyCaseAction('hide', { targetType: 'area', targetId: wood.id });

    await expect(openArea(phone, wood.id)).rejects.toMatchObject({ status: 404 });
    await relaunchOffline(phone);

    expect(await findSavedArea(phone.layer, wood.id)).toBeUndefined();
    expect(await readResults(phone.layer.storage, SEARCH)).toMatchObject([{ id: ponds.id }]);
    expect(await phone.listFavourites()).toMatchObject([{ areaId: wood.id, area: null }]);
  });

  test('a hidden area does not return from memory when the signal ends', async () => {
    const { phone, wood, moderator } = await createSavedScenario();
    await moderator.applyCaseAction('hide', { targetType: 'area', targetId: wood.id });
    await expect(openArea(phone, wood.id)).rejects.toMatchObject({ status: 404 });

    await phone.setConnected(false);

    expect(await findSavedArea(phone.layer, wood.id)).toBeUndefined();
  });

  test('a hidden survivor is not kept under the id of the area merged into it', async () => {
    const { phone, wood, ponds, moderator } = await createSavedScenario();
    await moderator.mergeAreas({ sourceId: wood.id, survivorId: ponds.id });
    await openArea(phone, wood.id);
    await moderator.applyCaseAction('hide', { targetType: 'area', targetId: ponds.id });

    await expect(openArea(phone, ponds.id)).rejects.toMatchObject({ status: 404 });
    await relaunchOffline(phone);

    expect(await findSavedArea(phone.layer, wood.id)).toBeUndefined();
  });

  test('a favourite that the list reports as hidden leaves the other saved copies', async () => {
    const { phone, wood, moderator } = await createSavedScenario();
    await moderator.applyCaseAction('hide', { targetType: 'area', targetId: wood.id });

    await phone.killAndRelaunch();
    await relaunchOffline(phone);

    const savedAreas = await phone.layer.queryClient.query(getSavedAreasOptions(phone.layer));
    expect(savedAreas.map((area) => area.name)).toEqual(['Heron Ponds']);
  });

  test('a merged area leads to its survivor in every saved copy', async () => {
    const { phone, wood, ponds, moderator } = await createSavedScenario();
    await moderator.mergeAreas({ sourceId: wood.id, survivorId: ponds.id });

    await openArea(phone, wood.id);
    await relaunchOffline(phone);

    expect(await findSavedArea(phone.layer, wood.id)).toMatchObject({ id: ponds.id });
    expect(await phone.layer.queryClient.query(getSavedAreasOptions(phone.layer))).toMatchObject([
      { id: ponds.id },
    ]);
    expect(await phone.listFavourites()).toMatchObject([
      { areaId: ponds.id, note: 'Go in October' },
    ]);
  });

  test('writes queued for a merged area reach its survivor', async () => {
    const { server, phone, wood, ponds, moderator } = await createSavedScenario();
    await phone.setConnected(false);
    await phone.submit(buildComment(wood, 'Muddy'));
    await phone.submit(buildFavourite(wood, { note: 'Bring boots' }));
    await moderator.mergeAreas({ sourceId: wood.id, survivorId: ponds.id });

    await phone.setConnected(true);

    expect([...server.state.comments.values()]).toMatchObject([{ areaId: ponds.id }]);
    expect(await phone.listFavourites()).toMatchObject([{ areaId: ponds.id, note: 'Bring boots' }]);
  });
});

test.each([
  ['truncated JSON', '{"version":1,"savedAt":0,"val'],
  ['another shape', '{"version":1,"savedAt":0,"value":{"name":7}}'],
  ['an unknown version', '{"version":2,"savedAt":0,"value":{}}'],
])('a cache entry with %s is dropped without touching the outbox', async (_, damagedText) => {
  const { phone, wood } = await createScenario();
  await phone.setConnected(false);
  await phone.submit(buildComment(wood, 'Muddy'));
  const rowsBefore = new Map(phone.disk.rows);
  phone.disk.rows.set(`ferngate/cache/area/${wood.id}`, damagedText);

  await phone.killAndRelaunch();

  expect(await findSavedArea(phone.layer, wood.id)).toBeUndefined();
  expect(phone.disk.rows).toEqual(rowsBefore);
  expect(phone.getEntries()).toMatchObject([{ change: { text: 'Muddy' } }]);
});
