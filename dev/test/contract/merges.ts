import { DAY_MS, postComment } from '@ferngate/backend/test/support/actions';
import { movePoint } from '@ferngate/domain/geometry';
import { createPageSchema } from '@ferngate/domain/schemas/common';
import { mergeCandidateSchema, mergeResultSchema } from '@ferngate/domain/schemas/moderation';
import { expect } from 'vitest';
import { buildEntrance, expectBody, expectError, it, postArea, searchNames } from './support';

export function defineMergeTests() {
  it('suggests an overlapping area with a similar name', async ({ author, moderator, area }) => {
    const duplicate = await postArea(author, movePoint(area.centroid, 50, 0), {
      name: 'Alder Woods',
    });
    await postArea(author, movePoint(area.centroid, 5000, 0), { name: 'Heron Pond' });

    const response = await moderator.get(`/moderation/merge-candidates?areaId=${area.id}`);
    expect(expectBody(response, createPageSchema(mergeCandidateSchema)).items).toMatchObject([
      { area: { id: duplicate.id }, overlaps: true, hasSimilarName: true, distanceM: 0 },
    ]);
  });

  it('previews what moves and what is dropped, and changes nothing', async ({
    author,
    moderator,
    area,
  }) => {
    const [gate, parking] = [buildEntrance(area.centroid), buildEntrance(area.centroid, 'parking')];
    const source = await postArea(author, area.centroid, { entrances: [gate, parking] });
    await author.put(`/areas/${area.id}/rating`, { stars: 1, ageMs: DAY_MS });
    await author.put(`/areas/${source.id}/rating`, { stars: 5 });
    await author.put('/favourites', { areaId: source.id });
    await postComment(author, source.id);

    const response = await moderator.post('/moderation/merge', {
      sourceId: source.id,
      survivorId: area.id,
      preview: true,
    });
    expect(expectBody(response, mergeResultSchema)).toEqual({
      moved: { ratings: 1, comments: 1, favourites: 1, entrances: [parking] },
      dropped: { ratings: 1, entrances: [{ ...gate, reason: 'duplicate' }] },
    });
    expect(await searchNames(author, area.centroid)).toHaveLength(2);
  });

  it('moves ratings, comments and entrances to the survivor', async ({
    author,
    moderator,
    area,
  }) => {
    const source = await postArea(author, movePoint(area.centroid, 50, 0));
    await author.put(`/areas/${area.id}/rating`, { stars: 1, ageMs: DAY_MS });
    await author.put(`/areas/${source.id}/rating`, { stars: 5 });
    await postComment(author, source.id);
    await moderator.post('/moderation/merge', { sourceId: source.id, survivorId: area.id });

    expect((await author.get(`/areas/${area.id}`)).body).toMatchObject({
      ratingAvg: 5,
      ratingCount: 1,
      entrances: [{ areaId: area.id }, { areaId: area.id }],
    });
    expect((await author.get(`/areas/${area.id}/comments`)).body.items).toHaveLength(1);
  });

  it('combines two favourites and keeps both notes', async ({ author, moderator, area }) => {
    const source = await postArea(author, area.centroid);
    await author.put('/favourites', { areaId: source.id, note: 'Source note' });
    await author.put('/favourites', { areaId: area.id, note: 'Survivor note' });
    await moderator.post('/moderation/merge', { sourceId: source.id, survivorId: area.id });

    expect((await author.get('/favourites')).body.items).toMatchObject([
      { areaId: area.id, position: 0, note: 'Survivor note', mergedNotes: ['Source note'] },
    ]);
  });

  it('leads an old id through a chain of merges', async ({ author, moderator, area }) => {
    const [second, third] = [await postArea(author), await postArea(author)];
    await moderator.post('/moderation/merge', { sourceId: area.id, survivorId: second.id });
    await moderator.post('/moderation/merge', { sourceId: second.id, survivorId: third.id });

    expect((await author.get(`/areas/${area.id}`)).body.id).toBe(third.id);
    expect((await postComment(author, area.id)).body.areaId).toBe(third.id);
  });

  it('refuses to merge into a merged area', async ({ author, moderator, area }) => {
    const other = await postArea(author);
    await moderator.post('/moderation/merge', { sourceId: area.id, survivorId: other.id });
    expectError(
      await moderator.post('/moderation/merge', { sourceId: other.id, survivorId: area.id }),
      409,
      'already_handled'
    );
  });
}
