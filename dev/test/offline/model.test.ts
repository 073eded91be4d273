import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import {
  isCommentChange,
  isFavouriteChange,
  isRatingChange,
  type Change,
} from '@/services/outbox/change';
import { advanceClock, HOUR_MS, installFakeClock, MINUTE_MS } from './support/clock';
import { historyArbitrary } from './support/history';
import { getMember } from './support/phone';
import { createSimulation, type Action, type Simulation } from './support/simulation';

installFakeClock();

/** The stars, text or note that a change leaves, or null for a deletion. */
function getValue(change: Change) {
  if (change.kind === 'setRating') return change.stars;
  if (change.kind === 'saveFavourite') return change.note;
  return change.kind === 'createComment' || change.kind === 'updateComment' ? change.text : null;
}

/** The last action stands. One that was discarded after it may or may not have arrived. */
function listAllowedValues(actions: Action[]) {
  let values: unknown[] = [null];
  for (const { status, change } of actions) {
    if (status === 'discarded') values.push(getValue(change));
    else if (status !== 'rejected') values = [getValue(change)];
  }
  return values;
}

async function endFaults({ server, phones }: Simulation) {
  server.setFault(null);
  for (const { network } of phones)
    Object.assign(network, { isConnected: true, getFault: () => undefined });
  // Long enough for the hourly comment limit to pass.
  await advanceClock(3 * HOUR_MS);
}

/** Signs each member in on each phone, since a change may be waiting there for its author. */
async function sendWaitingChanges({ phones, users }: Simulation) {
  for (const phone of phones) {
    if (phone.getUser()) expect(phone.getEntries(), 'entries that no retry sent').toEqual([]);
    for (const user of users.toReversed()) {
      await phone.signIn(user);
      await advanceClock(3 * HOUR_MS);
      expect(phone.getEntries(), 'entries that sign-in did not send').toEqual([]);
    }
  }
}

function expectRatingsAndFavourites({ server, users, areas, actions }: Simulation) {
  for (const user of users) {
    const { ratings, favourites } = getMember(server, user);
    for (const { id } of areas) {
      const areaActions = actions.filter(
        ({ userId, change }) => userId === user.id && change.areaId === id
      );
      const favourite = favourites.get(id);
      const note = favourite && !favourite.removed ? favourite.note : null;

      expect(note).toBeOneOf(
        listAllowedValues(areaActions.filter(({ change }) => isFavouriteChange(change)))
      );
      expect(ratings.get(id)?.stars ?? null).toBeOneOf(
        listAllowedValues(areaActions.filter(({ change }) => isRatingChange(change)))
      );
    }
  }
}

function expectComments({ server, actions }: Simulation) {
  const unexplainedComments = new Map(server.state.comments);
  for (const { userId, change: creation } of actions) {
    if (creation.kind !== 'createComment') continue;
    const { commentId, areaId } = creation;
    const comment = server.state.comments.get(commentId);
    const commentActions = actions.filter(
      ({ change }) => isCommentChange(change) && change.commentId === commentId
    );

    expect(comment?.text ?? null).toBeOneOf(listAllowedValues(commentActions));
    if (comment) expect(comment).toMatchObject({ userId, areaId });
    unexplainedComments.delete(commentId);
  }
  expect([...unexplainedComments.values()]).toEqual([]);
}

/** Compares the server with what each phone has stored after one more launch online. */
async function expectPhonesToAgree({ phones }: Simulation) {
  for (const phone of phones) {
    await phone.killAndRelaunch();
    await advanceClock(MINUTE_MS);
    const expected = (await phone.layer.api.listFavourites()).map(({ areaId, note, area }) => ({
      areaId,
      note,
      area: { myRating: area?.myRating, ratingAvg: area?.ratingAvg },
    }));
    await phone.setConnected(false);
    await phone.killAndRelaunch();

    expect(await phone.listFavourites()).toMatchObject(expected);
    expect(phone.events.onStorageError).not.toHaveBeenCalled();
    phone.layer.stop();
  }
}

test('no history on two phones loses, doubles or misattributes a change', async () => {
  // The retries' jitter is the only randomness that the seed does not control.
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    vi.clearAllTimers();
    const simulation = await createSimulation();
    for (const step of history) await simulation.runStep(step);

    await endFaults(simulation);
    await sendWaitingChanges(simulation);

    expectRatingsAndFavourites(simulation);
    expectComments(simulation);
    await expectPhonesToAgree(simulation);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
