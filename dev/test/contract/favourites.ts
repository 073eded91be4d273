import { DAY_MS, toAreaTarget } from '@ferngate/backend/test/support/actions';
import { createPageSchema } from '@ferngate/domain/schemas/common';
import { favouriteSchema } from '@ferngate/domain/schemas/favourite';
import { expect } from 'vitest';
import { expectBody, it, postArea } from './support';

export function defineFavouriteTests() {
  it('keeps the note when a later PUT leaves it out', async ({ member, area }) => {
    await member.put('/favourites', { areaId: area.id, note: 'In May' });
    const favourite = expectBody(
      await member.put('/favourites', { areaId: area.id }),
      favouriteSchema
    );
    expect(favourite).toMatchObject({ note: 'In May', area });
  });

  it('moves a favourite to follow its neighbour', async ({ author, member, area }) => {
    const [second, third] = [await postArea(author), await postArea(author)];
    for (const { id } of [area, second, third]) await member.put('/favourites', { areaId: id });
    await member.put('/favourites', { areaId: area.id, after: second.id });

    const { items } = expectBody(
      await member.get('/favourites'),
      createPageSchema(favouriteSchema)
    );
    expect(items.map(({ areaId }) => areaId)).toEqual([second.id, area.id, third.id]);
  });

  it('ignores a favourite that was queued before its removal', async ({ member, area }) => {
    await member.delete(`/favourites?areaId=${area.id}`);
    expect((await member.put('/favourites', { areaId: area.id, ageMs: DAY_MS })).status).toBe(204);
    expect((await member.get('/favourites')).body.items).toEqual([]);
  });

  it('lists a hidden favourite without its area', async ({ member, moderator, area }) => {
    await member.put('/favourites', { areaId: area.id });
    await moderator.post('/moderation/hide', toAreaTarget(area));
    expect((await member.get('/favourites')).body.items).toMatchObject([
      { areaId: area.id, area: null },
    ]);
  });
}
