import { PAGE_SIZE } from '@ferngate/domain/limits';
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { getSearchOptions } from '@/services/cache/search-queries';
import { MAX_STORED_CARD_COUNT, readResults } from '@/services/storage/result-storage';
import { createFakeApi } from '../../fake-api/app';
import { advanceUntil, installFakeClock } from './support/clock';
import { addArea, SEARCH, startPhone } from './support/phone';

installFakeClock();

/** Loads as many pages as the phone stores, of a search that has one more. */
async function loadStoredPages() {
  const server = createFakeApi();
  for (let index = 0; index <= MAX_STORED_CARD_COUNT; index++) addArea(server, `Wood ${index}`);
  const { layer } = await startPhone(server);
  const observer = new InfiniteQueryObserver(layer.queryClient, getSearchOptions(layer, SEARCH));
  for (let cardCount = 0; cardCount < MAX_STORED_CARD_COUNT; cardCount += PAGE_SIZE) {
    await advanceUntil(observer.fetchNextPage());
  }
  return { observer, storage: layer.storage };
}

test('each page is stored until the limit of cards', async () => {
  const { storage } = await loadStoredPages();

  expect(await readResults(storage, SEARCH)).toHaveLength(MAX_STORED_CARD_COUNT);
});

test('a page beyond the limit causes no write', async () => {
  const { observer, storage } = await loadStoredPages();
  const write = vi.spyOn(storage, 'write');

  await advanceUntil(observer.fetchNextPage());

  expect(write).not.toHaveBeenCalled();
});

test('a refetch of a list beyond the limit is stored', async () => {
  const { observer, storage } = await loadStoredPages();
  await advanceUntil(observer.fetchNextPage());
  const write = vi.spyOn(storage, 'write');

  await advanceUntil(observer.refetch());

  expect(write).toHaveBeenCalledOnce();
});
