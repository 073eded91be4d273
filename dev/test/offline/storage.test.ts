import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { StorageError } from '@/lib/errors';
import { createPhoneStorage } from '@/services/storage/phone-storage';
import { MAX_TOTAL_BYTES, type StorageKey } from '@/services/storage/storage-limits';
import { createAndroidDriver, measureRowsBytes, type Rows } from './support/android-storage';

function openStorage(rows: Rows = new Map()) {
  const driver = createAndroidDriver(rows);
  return { rows, driver, storage: createPhoneStorage(driver) };
}

function createText(kilobytes: number) {
  return 'x'.repeat(kilobytes * 1000);
}

test('no writes pass Android’s limits or evict anything but the cache', async () => {
  const writeArbitrary = fc.record({
    section: fc.constantFrom('cache', 'cache', 'trips', 'favourites', 'outbox', 'member'),
    index: fc.nat(3),
    kilobytes: fc.constantFrom(1, 400, 900, 1400, 2200),
    isAfterRelaunch: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(writeArbitrary, { minLength: 12, maxLength: 20 }),
    async (writes) => {
      const rows: Rows = new Map();
      let { storage } = openStorage(rows);
      const retainedLengths = new Map<StorageKey, number>();

      for (const { section, index, kilobytes, isAfterRelaunch } of writes) {
        if (isAfterRelaunch) ({ storage } = openStorage(rows));
        const key = `${section}/${index}` as const;
        await storage.write([key, createText(kilobytes)]).then(
          () => section !== 'cache' && retainedLengths.set(key, kilobytes * 1000),
          (error) => expect(error).toEqual(new StorageError('full'))
        );
        expect(measureRowsBytes(rows)).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
      }
      for (const [key, length] of retainedLengths) {
        expect((await storage.read(key, z.string()))?.length).toBe(length);
      }
    }
  );
  await fc.assert(property, { seed: 1, numRuns: 8 });
});

test('a value is measured in UTF-8 bytes, not in characters', async () => {
  const { storage } = openStorage();

  await expect(storage.write(['member/drafts', '森'.repeat(800_000)])).rejects.toThrow(
    'There is no room'
  );
});

test('the least recently written cache entry is evicted first', async () => {
  const { storage } = openStorage();
  for (const name of ['first', 'second', 'first', 'third'])
    await storage.write([`cache/${name}`, createText(900)]);

  expect(await storage.listKeys('cache/')).toEqual(['cache/first', 'cache/third']);
});

test('trips leave room for the outbox', async () => {
  const { storage } = openStorage();
  for (const index of [1, 2, 3]) await storage.write([`trips/${index}`, createText(1300)]);

  await expect(storage.write(['trips/4', createText(300)])).rejects.toThrow('Remove a saved trip');
  await expect(storage.write(['outbox/1', createText(300)])).resolves.toBeUndefined();
});

test('the cache gives way when the disk itself is full', async () => {
  const { storage, driver, rows } = openStorage();
  await storage.write(['cache/results', 'Old results']);
  vi.spyOn(driver, 'multiSet').mockRejectedValueOnce(new Error('disk is full'));

  await storage.write(['outbox/1', 'A comment']);

  expect([...rows.keys()]).toEqual(['ferngate/outbox/1']);
});

test('an outbox entry of a later format version is kept for that version', async () => {
  const { storage, rows } = openStorage(
    new Map([['ferngate/outbox/1', '{"version":2,"savedAt":0,"value":"text"}']])
  );

  expect(await storage.readAll('outbox/', z.string())).toEqual([]);
  expect(rows.size).toBe(1);
});
