import { randomUUID } from 'node:crypto';
import { DAY_MS, postComment } from '@ferngate/backend/test/support/actions';
import { commentSchema } from '@ferngate/domain/schemas/comment';
import { createPageSchema } from '@ferngate/domain/schemas/common';
import { expect } from 'vitest';
import { expectBody, expectError, it } from './support';

export function defineCommunityTests() {
  it('replaces a member’s earlier rating', async ({ author, member, area }) => {
    await author.put(`/areas/${area.id}/rating`, { stars: 5 });
    await member.put(`/areas/${area.id}/rating`, { stars: 4 });

    expect((await member.put(`/areas/${area.id}/rating`, { stars: 2 })).body).toEqual({
      ratingAvg: 3.5,
      ratingCount: 2,
    });
    expect((await member.get(`/areas/${area.id}`)).body).toMatchObject({
      myRating: 2,
      ratingHistogram: [0, 1, 0, 0, 1],
    });
  });

  it('ignores a rating that was queued before its removal', async ({ member, area }) => {
    await member.delete(`/areas/${area.id}/rating`);
    const response = await member.put(`/areas/${area.id}/rating`, { stars: 5, ageMs: DAY_MS });
    expect(response.body).toEqual({ ratingAvg: 0, ratingCount: 0 });
  });

  it('stores a comment once when it is sent twice', async ({ member, area }) => {
    const path = `/areas/${area.id}/comments`;
    const body = { id: randomUUID(), text: 'Once' };
    const comment = expectBody(await member.post(path, body), commentSchema, 201);

    expect(expectBody(await member.post(path, body), commentSchema)).toEqual(comment);
    expect((await member.get(path)).body).toEqual({ items: [comment], nextPage: null });
  });

  it('does not revive a deleted comment that is sent again', async ({ member, area }) => {
    const { id, text } = (await postComment(member, area.id)).body;
    await member.delete(`/comments/${id}`);
    expectError(
      await member.post(`/areas/${area.id}/comments`, { id, text }),
      409,
      'comment_deleted'
    );
  });

  it('lets only its author edit a comment', async ({ author, member, area }) => {
    const path = `/comments/${(await postComment(member, area.id)).body.id}`;
    expectError(await author.patch(path, { text: 'Edited' }), 403, 'forbidden');
    expect((await member.patch(path, { text: 'Edited' })).body).toMatchObject({
      text: 'Edited',
      editedAt: expect.any(String),
    });
  });

  it('refuses the eleventh comment of an hour', async ({ member, area }) => {
    for (let index = 0; index < 10; index++) await postComment(member, area.id);
    const response = await postComment(member, area.id);

    expect(response).toMatchObject({
      status: 429,
      body: { message: 'Slow down, try again later' },
    });
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(3000);
  });

  it('pages comments by 20, newest first', async ({ author, member, moderator, area }) => {
    for (const client of [author, member, moderator]) {
      for (let index = 0; index < 7; index++) await postComment(client, area.id);
    }
    const getPage = async (page: number) =>
      expectBody(
        await member.get(`/areas/${area.id}/comments?page=${page}`),
        createPageSchema(commentSchema)
      );

    expect((await getPage(1)).nextPage).toBe(2);
    expect(await getPage(2)).toMatchObject({ items: [{ authorName: 'Author' }], nextPage: null });
  });

  it('omits a member’s comments while they are blocked', async ({ author, member, area }) => {
    await postComment(author, area.id);
    await member.put(`/blocks/${author.id}`);
    expect((await member.get('/blocks')).body.items).toEqual([
      { userId: author.id, displayName: 'Author' },
    ]);
    expect((await member.get(`/areas/${area.id}/comments`)).body.items).toHaveLength(0);

    await member.delete(`/blocks/${author.id}`);
    expect((await member.get(`/areas/${area.id}/comments`)).body.items).toHaveLength(1);
  });
}
