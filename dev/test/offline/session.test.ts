import { expect, test } from 'vitest';
import { saveTrip } from '@/services/trips';
import { findTripArea } from '@/services/storage/trip-storage';
import {
  advanceClock,
  advanceUntil,
  installFakeClock,
  MINUTE_MS,
  SECOND_MS,
} from './support/clock';
import { SEARCH } from './support/phone';
import {
  buildComment,
  buildFavourite,
  buildRating,
  createScenario,
  listCommentTexts,
  openArea,
} from './support/scenario';

installFakeClock();

test('a cold start without a connection stays signed in', async () => {
  const { phone, user } = await createScenario();
  await phone.setConnected(false);

  await phone.killAndRelaunch();

  expect(phone.getUser()).toEqual(user);
});

test('a damaged user record is fetched again with the token', async () => {
  const { phone, user } = await createScenario();
  phone.disk.rows.set('ferngate/member/user', '{"version":1,');

  await phone.killAndRelaunch();

  expect(phone.getUser()).toEqual(user);
});

test('the token is never written to AsyncStorage', async () => {
  const { phone } = await createScenario();

  expect(phone.disk.token).toBeTypeOf('string');
  expect([...phone.disk.rows].join()).not.toContain(phone.disk.token);
});

test('a read with a dead token asks for sign-in and is repeated as a visitor', async () => {
  const { phone, wood } = await createScenario();
  phone.revokeToken();

  expect(await openArea(phone, wood.id)).toMatchObject({ name: wood.name });
  expect(phone.events.onSignInRequired).toHaveBeenCalledOnce();
  expect(phone.getUser()).toBeNull();
  expect(phone.disk.token).toBeNull();
});

test('a wrong password does not end the current session', async () => {
  const { phone, user } = await createScenario();

  const attempt = phone.layer.api.signInWithPassword({
    email: user.email,
    password: 'not the password',
  });

  await expect(attempt).rejects.toMatchObject({ status: 401 });
  expect(phone.getUser()).toEqual(user);
});

test('a late 401 for a former token does not end the new session', async () => {
  const { phone, user } = await createScenario();
  phone.revokeToken();
  phone.network.failOnce('GET /account', { responseDelayMs: 5 * SECOND_MS });
  const lateRequest = phone.layer.api.getAccount();

  await phone.signIn(user);

  await expect(advanceUntil(lateRequest)).rejects.toMatchObject({ status: 401 });
  expect(phone.getUser()).toEqual(user);
});

test('sign-out leaves nothing on the phone, even from a response in flight', async () => {
  const { phone, wood, ponds } = await createScenario();
  await openArea(phone, wood.id);
  await phone.submit(buildFavourite(wood, { note: 'Private note' }));
  phone.network.failOnce('PUT', { responseDelayMs: 10 * SECOND_MS });
  await phone.submit(buildFavourite(ponds));

  await phone.signOut();
  await advanceClock(MINUTE_MS);

  expect(phone.disk).toEqual({ rows: new Map(), token: null });
  expect(phone.layer.queryClient.getQueriesData({}).filter(([, data]) => data)).toEqual([]);
  expect(phone.events.onPrivateDataCleared).toHaveBeenCalledOnce();
});

test('a trip outlasts sign-out without the member’s ratings', async () => {
  const { phone, wood } = await createScenario();
  await phone.submit(buildRating(wood, 4));
  await advanceUntil(saveTrip(phone.layer, { id: 'trip', placeName: 'Vaduz', query: SEARCH }));

  await phone.signOut();

  const savedArea = await findTripArea(phone.layer.storage, wood.id);
  expect(savedArea).toMatchObject({ ratingAvg: 4 });
  expect(savedArea).not.toHaveProperty('myRating');
});

test('after A queues changes and signs out, nothing is sent as B, and B sees nothing of A’s', async () => {
  const { server, phone, wood, ponds } = await createScenario();
  await phone.submit(buildFavourite(ponds));
  await phone.setConnected(false);
  await phone.submit(buildComment(wood, 'Written by A'));
  await phone.submit(buildFavourite(wood));

  await phone.signOut();
  await phone.signIn(server.addMember().user);
  expect(await phone.listFavourites()).toEqual([]);
  await phone.setConnected(true);

  expect(listCommentTexts(server)).toEqual([]);
  expect(await phone.layer.api.listFavourites()).toEqual([]);
});

test('the changes of a member whose session expired wait through another member’s session', async () => {
  const { server, phone, wood, user } = await createScenario();
  await phone.setConnected(false);
  await phone.submit(buildComment(wood, 'Written by A'));
  phone.revokeToken();
  await phone.setConnected(true);

  await phone.signIn(server.addMember().user);
  expect(phone.getEntries()).toEqual([]);
  await phone.signOut();
  await phone.signIn(user);

  expect([...server.state.comments.values()]).toMatchObject([
    { userId: user.id, text: 'Written by A' },
  ]);
});
