import { describe, expect, test, vi } from 'vitest';
import { MAX_WAIT_MS } from '@/services/outbox/scheduling';
import {
  advanceClock,
  advanceUntil,
  HOUR_MS,
  installFakeClock,
  MINUTE_MS,
  SECOND_MS,
} from './support/clock';
import { identifyArea, startPhone } from './support/phone';
import {
  buildComment,
  buildFavourite,
  buildRating,
  createScenario,
  listCommentTexts,
} from './support/scenario';

installFakeClock();

describe('while the member is online and waiting', () => {
  test('a change is sent at once', async () => {
    const { phone, wood, member } = await createScenario();

    expect(await phone.submit(buildRating(wood, 4))).toBe('sent');
    expect(member.ratings.get(wood.id)?.stars).toBe(4);
    expect(phone.getEntries()).toEqual([]);
  });

  test.each([401, 422, 429] as const)('a %i is reported, and never replayed', async (status) => {
    const { server, phone, wood } = await createScenario();
    server.setFault({ kind: status, method: 'POST', count: 1 });

    await expect(phone.submit(buildComment(wood, 'Muddy'))).rejects.toMatchObject({ status });
    await phone.killAndRelaunch();

    expect(phone.getEntries()).toEqual([]);
    expect(listCommentTexts(server)).toEqual([]);
  });

  test('a request that hangs is reported as queued, and sent later', async () => {
    const { server, phone, wood } = await createScenario();
    phone.network.failOnce('POST', 'hang');

    expect(await phone.submit(buildComment(wood, 'Muddy'))).toBe('queued');
    await advanceClock(MINUTE_MS);

    expect(listCommentTexts(server)).toEqual(['Muddy']);
  });

  test('a change that cannot be stored is reported, and neither shown nor sent', async () => {
    const { server, phone, wood } = await createScenario();
    vi.spyOn(phone.driver, 'multiSet').mockRejectedValue(new Error('disk is full'));

    await expect(phone.submit(buildComment(wood, 'Muddy'))).rejects.toThrow(
      'Couldn’t save this on your phone'
    );
    expect(phone.getEntries()).toEqual([]);
    expect(listCommentTexts(server)).toEqual([]);
  });
});

describe('in replay', () => {
  async function createOfflineScenario() {
    const scenario = await createScenario();
    await scenario.phone.setConnected(false);
    return scenario;
  }

  test('a change survives a kill, and is sent once the server responds again', async () => {
    const { server, phone, wood } = await createOfflineScenario();
    expect(await phone.submit(buildComment(wood, 'Muddy'))).toBe('queued');

    await phone.killAndRelaunch();
    phone.network.isConnected = true;
    await advanceClock(MINUTE_MS);

    expect(listCommentTexts(server)).toEqual(['Muddy']);
  });

  test('a comment whose response is lost is sent again and stored once', async () => {
    const { server, phone, wood } = await createScenario();
    phone.network.failOnce('POST', 'lost-response');

    await phone.submit(buildComment(wood, 'Muddy'));
    await advanceClock(MINUTE_MS);

    expect(phone.network.requests.filter((request) => request.startsWith('POST'))).toHaveLength(2);
    expect(listCommentTexts(server)).toEqual(['Muddy']);
  });

  test.each([429, 503, 'timeout'] as const)(
    'a %s holds up its own area and no other',
    async (kind) => {
      const { server, phone, wood, ponds, member } = await createOfflineScenario();
      await phone.submit(buildComment(wood, 'Muddy'));
      await phone.submit(buildRating(wood, 2));
      await phone.submit(buildRating(ponds, 5));
      server.setFault({ kind, path: '/comments' });

      await phone.setConnected(true);
      await advanceClock(MAX_WAIT_MS);

      expect([...member.ratings.keys()]).toEqual([ponds.id]);
      expect(phone.events.onChangeRefused).not.toHaveBeenCalled();
    }
  );

  test('retries back off', async () => {
    const { server, phone, wood } = await createScenario();
    server.setFault({ kind: 503, path: '/rating' });

    await phone.submit(buildRating(wood, 2));
    await advanceClock(2 * MINUTE_MS);

    const attemptCount = phone.network.requests.filter((request) =>
      request.endsWith('/rating')
    ).length;
    expect(attemptCount).toBeOneOf([6, 7]);
  });

  test('comments over the hourly limit wait for Retry-After', async () => {
    const { server, phone, wood } = await createOfflineScenario();
    const texts = Array.from({ length: 12 }, (_, index) => `Comment ${index}`);
    for (const text of texts) await phone.submit(buildComment(wood, text));

    await phone.setConnected(true);
    await advanceClock(HOUR_MS + MINUTE_MS);

    expect(listCommentTexts(server)).toEqual(texts);
    expect(phone.network.requests.filter((request) => request.startsWith('POST'))).toHaveLength(13);
  });

  test('a 401 waits for the member to sign in again', async () => {
    const { server, phone, wood, user } = await createOfflineScenario();
    await phone.submit(buildComment(wood, 'Muddy'));
    phone.revokeToken();
    await phone.setConnected(true);
    await advanceClock(HOUR_MS);
    expect(phone.getEntries()).toMatchObject([{ refusal: null }]);

    await phone.signIn(user);

    expect(listCommentTexts(server)).toEqual(['Muddy']);
  });

  describe('a refusal', () => {
    async function createRefusal() {
      const scenario = await createOfflineScenario();
      const { server, phone, wood } = scenario;
      await phone.submit(buildComment(wood, 'Muddy'));
      await phone.submit(buildRating(wood, 2));
      server.setFault({ kind: 422, method: 'POST', count: 1 });
      await phone.setConnected(true);
      await phone.killAndRelaunch();
      return { ...scenario, entry: phone.getEntries()[0] };
    }

    test('is set aside with its text and reason', async () => {
      const { phone, entry } = await createRefusal();

      expect(entry).toMatchObject({
        change: { text: 'Muddy' },
        refusal: expect.stringContaining('422'),
      });
      expect(phone.events.onChangeRefused).toHaveBeenCalledOnce();
    });

    test('lets later changes of its area through', async () => {
      const { member, wood } = await createRefusal();

      expect(member.ratings.get(wood.id)?.stars).toBe(2);
    });

    test.each([
      ['retry', ['Muddy']],
      ['discard', []],
    ] as const)('leaves the outbox on %s', async (action, expectedTexts) => {
      const { server, phone, entry } = await createRefusal();

      await advanceUntil(phone.layer.outbox[action](entry));

      expect(phone.getEntries()).toEqual([]);
      expect(listCommentTexts(server)).toEqual(expectedTexts);
    });
  });

  test('a rating queued yesterday does not undo one made today on another device', async () => {
    const { server, phone, wood, user, member } = await createOfflineScenario();
    await phone.submit(buildRating(wood, 2));
    vi.setSystemTime(Date.now() + 24 * HOUR_MS);
    const tablet = await startPhone(server);
    await tablet.signIn(user);
    await tablet.submit(buildRating(wood, 5));

    await phone.setConnected(true);

    expect(phone.getEntries()).toEqual([]);
    expect(member.ratings.get(wood.id)?.stars).toBe(5);
  });

  test('a slow request does not outrank the change made just after it', async () => {
    const { phone, wood, member } = await createOfflineScenario();
    await phone.submit(buildFavourite(wood));
    await advanceClock(SECOND_MS);
    await phone.submit({ kind: 'deleteFavourite', ...identifyArea(wood) });
    phone.network.failOnce('PUT', { requestDelayMs: 8 * SECOND_MS });

    await phone.setConnected(true);
    await advanceClock(MINUTE_MS);

    expect(member.favourites.get(wood.id)?.removed).toBe(true);
  });

  test('a slow request that a kill interrupted does not outrank the next change', async () => {
    const { phone, wood, member } = await createOfflineScenario();
    await phone.submit(buildRating(wood, 4));
    await phone.submit(buildRating(wood, 2));
    phone.network.failOnce('PUT', { requestDelayMs: 8 * SECOND_MS });
    await phone.setConnected(true);

    await phone.killAndRelaunch();
    await advanceClock(MINUTE_MS);

    expect(member.ratings.get(wood.id)?.stars).toBe(2);
  });

  test('the later rating wins although the clock was set back between the two', async () => {
    const { phone, wood, member } = await createOfflineScenario();
    await phone.submit(buildRating(wood, 4));
    vi.setSystemTime(Date.now() - HOUR_MS);
    await phone.submit(buildRating(wood, 2));
    await advanceClock(MINUTE_MS);

    await phone.setConnected(true);

    expect(member.ratings.get(wood.id)?.stars).toBe(2);
  });

  test('a move waits for the favourite that it follows', async () => {
    const { server, phone, wood, ponds } = await createScenario();
    await phone.submit(buildFavourite(wood));
    server.setFault({ kind: 503, method: 'PUT', count: 1 });
    await phone.submit(buildFavourite(ponds));
    await phone.submit(buildFavourite(wood, { after: ponds.id }));

    await advanceClock(MINUTE_MS);

    expect(await phone.layer.api.listFavourites()).toMatchObject([
      { areaId: ponds.id },
      { areaId: wood.id },
    ]);
  });
});
