import { movePoint } from '@ferngate/domain/geometry';
import { afterAll, describe, expect, test } from 'vitest';
import { countStatuses, DAY_MS, postComment, postReport, toAreaTarget } from './support/actions';
import { DEFAULT_CENTRE, insertArea } from './support/fixtures';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { visitor, db } = server;
afterAll(() => server.close());

const moderator = await server.createMember({ role: 'moderator' });

function mergeAreas(source, survivor, preview = false) {
  return moderator.post('/moderation/merge', {
    sourceId: source.id,
    survivorId: survivor.id,
    preview,
  });
}

async function setUpMerge() {
  return {
    source: await insertArea(db, { name: 'Source Wood' }),
    survivor: await insertArea(db, { name: 'Survivor Wood' }),
    member: await server.createMember(),
  };
}

async function getArea({ id }) {
  return (await visitor.get(`/areas/${id}`)).body;
}

async function listFavourites(member) {
  return (await member.get('/favourites')).body.items;
}

describe('ratings', () => {
  test('each member’s newest stands', async () => {
    const { source, survivor, member } = await setUpMerge();
    await member.put(`/areas/${survivor.id}/rating`, { stars: 1, ageMs: DAY_MS });
    await member.put(`/areas/${source.id}/rating`, { stars: 5 });
    const { body } = await mergeAreas(source, survivor);
    expect(body).toMatchObject({ moved: { ratings: 1 }, dropped: { ratings: 1 } });
    expect(await getArea(survivor)).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  test('a removal still outranks an older queued rating', async () => {
    const { source, survivor, member } = await setUpMerge();
    await member.delete(`/areas/${source.id}/rating`);
    await mergeAreas(source, survivor);
    await member.put(`/areas/${source.id}/rating`, { stars: 3, ageMs: DAY_MS });
    expect((await getArea(survivor)).ratingCount).toBe(0);
  });
});

describe('favourites', () => {
  test('two become one, at the earlier position, with both notes', async () => {
    const { source, survivor, member } = await setUpMerge();
    const other = await insertArea(db);
    for (const { id, name } of [source, other, survivor])
      await member.put('/favourites', { areaId: id, note: name });
    await mergeAreas(source, survivor);
    expect(await listFavourites(member)).toMatchObject([
      { areaId: survivor.id, note: survivor.name, mergedNotes: [source.name] },
      { areaId: other.id },
    ]);
  });

  test('a note queued for the source keeps the survivor’s note', async () => {
    const { source, survivor, member } = await setUpMerge();
    await member.put('/favourites', { areaId: survivor.id, note: 'Stored' });
    await mergeAreas(source, survivor);
    await member.put('/favourites', { areaId: source.id, note: 'Queued' });
    expect(await listFavourites(member)).toMatchObject([
      { note: 'Queued', mergedNotes: ['Stored'] },
    ]);
  });

  test('an older note queued for the source is kept beside the survivor’s', async () => {
    const { source, survivor, member } = await setUpMerge();
    await member.put('/favourites', { areaId: survivor.id, note: 'Stored' });
    await mergeAreas(source, survivor);
    await member.put('/favourites', { areaId: source.id, note: 'Queued', ageMs: DAY_MS });
    expect(await listFavourites(member)).toMatchObject([
      { note: 'Stored', mergedNotes: ['Queued'] },
    ]);
  });

  test('of two notes queued for the source, the one written last is the note', async () => {
    const { source, survivor, member } = await setUpMerge();
    await mergeAreas(source, survivor);
    await member.put('/favourites', { areaId: source.id, note: 'Today' });
    await member.put('/favourites', { areaId: source.id, note: 'Yesterday', ageMs: DAY_MS });
    expect(await listFavourites(member)).toMatchObject([{ note: 'Today' }]);
  });

  test('a move of the source still outranks an older queued move', async () => {
    const { source, survivor, member } = await setUpMerge();
    const other = await insertArea(db);
    for (const { id } of [other, survivor]) await member.put('/favourites', { areaId: id });
    await member.put('/favourites', { areaId: source.id, after: null });
    await mergeAreas(source, survivor);
    await member.put('/favourites', { areaId: source.id, after: other.id, ageMs: DAY_MS });
    expect(await listFavourites(member)).toMatchObject([
      { areaId: survivor.id },
      { areaId: other.id },
    ]);
  });
});

test('entrances move, but for duplicates and those beyond 500 m', async () => {
  const survivor = await insertArea(db);
  const source = await insertArea(db, {
    entrances: [
      { label: 'Same gate', ...movePoint(DEFAULT_CENTRE, 8, 0) },
      { label: 'Car park', kind: 'parking' },
      { label: 'Far gate', ...movePoint(DEFAULT_CENTRE, 620, 0) },
    ],
  });
  const { body } = await mergeAreas(source, survivor);
  expect(body.dropped.entrances).toMatchObject([
    { label: 'Far gate', reason: 'too_far' },
    { label: 'Same gate', reason: 'duplicate' },
  ]);
  expect((await getArea(survivor)).entrances).toMatchObject([
    { label: 'Main gate' },
    { label: 'Car park' },
  ]);
});

test('a preview reports what the merge then does', async () => {
  const { source, survivor, member } = await setUpMerge();
  await postComment(member, source.id);
  const preview = await mergeAreas(source, survivor, true);
  expect(preview.body.moved.comments).toBe(1);
  expect((await mergeAreas(source, survivor)).body).toEqual(preview.body);
});

test('an old id leads through a chain of merges, for reads and writes', async () => {
  const { source, survivor, member } = await setUpMerge();
  const finalSurvivor = await insertArea(db);
  await mergeAreas(source, survivor);
  await mergeAreas(survivor, finalSurvivor);
  expect((await getArea(source)).id).toBe(finalSurvivor.id);
  expect((await postComment(member, source.id)).body.areaId).toBe(finalSurvivor.id);
});

test('a merge closes the duplicate reports of both areas', async () => {
  const { source, survivor, member } = await setUpMerge();
  for (const area of [source, survivor]) await postReport(member, toAreaTarget(area), 'duplicate');
  await mergeAreas(source, survivor);
  expect((await moderator.get('/moderation/queue')).body.items).toEqual([]);
});

test('of two opposite merges at once, one is refused', async () => {
  const { source, survivor } = await setUpMerge();
  const responses = await Promise.all([mergeAreas(source, survivor), mergeAreas(survivor, source)]);
  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
});

test('an area cannot be merged into itself', async () => {
  const { source } = await setUpMerge();
  expect((await mergeAreas(source, source)).status).toBe(422);
});

test('overlapping and similarly named areas are suggested, and unrelated ones are not', async () => {
  const centre = { lat: 10, lon: 10 };
  const area = await insertArea(db, { name: 'Heron Ponds', centre });
  await insertArea(db, { name: 'The Mere', centre: movePoint(centre, 50, 0) });
  await insertArea(db, { name: 'Heron Pond', centre: movePoint(centre, 3000, 0) });
  await insertArea(db, { name: 'Raven Crag', centre: movePoint(centre, 3000, 90) });
  const { body } = await moderator.get(`/moderation/merge-candidates?areaId=${area.id}`);
  expect(body.items).toMatchObject([
    { area: { name: 'Heron Pond' }, hasSimilarName: true, overlaps: false },
    { area: { name: 'The Mere' }, hasSimilarName: false, overlaps: true },
  ]);
});
