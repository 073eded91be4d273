import { randomUUID } from 'node:crypto';
import { postComment } from '@ferngate/backend/test/support/actions';
import { createPolygon, movePoint, toPosition } from '@ferngate/domain/geometry';
import { areaSchema } from '@ferngate/domain/schemas/area';
import { entranceSchema } from '@ferngate/domain/schemas/entrance';
import { errorBodySchema } from '@ferngate/domain/schemas/error';
import { expect } from 'vitest';
import {
  allocateCentre,
  buildAreaBody,
  buildEntrance,
  expectBody,
  expectError,
  it,
  searchNames,
} from './support';

export function defineAreaTests() {
  it('shows a new area to a visitor, without myRating', async ({ api, area }) => {
    const body = expectBody(await api.visitor.get(`/areas/${area.id}`), areaSchema);
    expect(body).toEqual({ ...area, myRating: undefined, sizeM2: expect.closeTo(40_000, -3) });
  });

  it('refuses a visitor’s write before it validates the body', async ({ api }) => {
    expectError(await api.visitor.post(`/areas/${randomUUID()}`, {}), 401, 'unauthorized');
  });

  it('refuses a body over the size limit', async ({ member }) => {
    expectError(
      await member.post(`/areas/${randomUUID()}`, { name: 'a'.repeat(256_000) }),
      413,
      'too_large'
    );
  });

  it('refuses a body that is not JSON', async ({ api }) => {
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch(`${api.url}/auth/link`, { method: 'POST', headers, body: '{' });
    expectError({ status: response.status, body: await response.json() }, 400, 'not_json');
  });

  it('takes a repeated id from its author only', async ({ author, member, area }) => {
    expect(expectBody(await author.post(`/areas/${area.id}`, buildAreaBody()), areaSchema)).toEqual(
      area
    );
    expectError(await member.post(`/areas/${area.id}`, buildAreaBody()), 409, 'id_taken');
  });

  it('refuses an outline that crosses itself', async ({ member }) => {
    const centre = allocateCentre();
    const geometry = createPolygon(
      [0, 180, 90, 270].map((bearing) => toPosition(movePoint(centre, 200, bearing)))
    );
    const response = await member.post(`/areas/${randomUUID()}`, {
      ...buildAreaBody(centre),
      geometry,
    });
    expect(response).toMatchObject({ status: 422, body: { message: 'Outline crosses itself' } });
  });

  it('names the area that a new one may duplicate', async ({ member, area }) => {
    const response = await member.post(`/areas/${randomUUID()}`, buildAreaBody(area.centroid));
    expect(expectBody(response, errorBodySchema, 409)).toMatchObject({
      code: 'possible_duplicate',
      candidates: [{ id: area.id }],
    });
  });

  it('finds an edited area by its new name', async ({ author, area }) => {
    expect(await searchNames(author, area.centroid, 'query=heron')).toEqual([]);
    await author.patch(`/areas/${area.id}`, { name: 'Heron Wood', updatedAt: area.updatedAt });
    expect(await searchNames(author, area.centroid, 'query=heron')).toEqual(['Heron Wood']);
  });

  it('replaces the outline and the entrances in one edit', async ({ author, area }) => {
    const circle = { ...allocateCentre(), radiusM: 100 };
    const entrance = buildEntrance(circle);
    const response = await author.patch(`/areas/${area.id}`, {
      circle,
      entrances: [entrance],
      removedEntranceIds: area.entrances.map(({ id }) => id),
      updatedAt: area.updatedAt,
    });
    expect(expectBody(response, areaSchema)).toMatchObject({
      circle,
      centroid: { lon: expect.closeTo(circle.lon) },
      entrances: [entrance],
    });
  });

  it('refuses a stale edit', async ({ author, area: { id, updatedAt } }) => {
    await author.patch(`/areas/${id}`, { name: 'First edit', updatedAt });
    expectError(
      await author.patch(`/areas/${id}`, { name: 'Second edit', updatedAt }),
      409,
      'stale'
    );
  });

  it('refuses an edit by another member', async ({ member, area: { id, updatedAt } }) => {
    expectError(
      await member.patch(`/areas/${id}`, { name: 'Not mine', updatedAt }),
      403,
      'forbidden'
    );
  });

  it('deletes an area from search and from others’ favourites', async ({
    author,
    member,
    area,
  }) => {
    await member.put('/favourites', { areaId: area.id });
    expect((await author.delete(`/areas/${area.id}`)).status).toBe(204);

    expect(await searchNames(member, area.centroid)).toEqual([]);
    expect((await member.get('/favourites')).body.items).toEqual([]);
  });

  it('keeps an area that another member commented on', async ({ author, member, area }) => {
    await postComment(member, area.id);
    expectError(await author.delete(`/areas/${area.id}`), 409, 'has_comments');
  });

  it('adds any member’s entrance once', async ({ member, area }) => {
    const entrance = buildEntrance(area.centroid, 'parking');
    const stored = expectBody(
      await member.post(`/areas/${area.id}/entrances`, entrance),
      entranceSchema,
      201
    );
    expect(
      expectBody(await member.post(`/areas/${area.id}/entrances`, entrance), entranceSchema)
    ).toEqual(stored);
    expect(await searchNames(member, area.centroid, 'parkingOnly=true')).toEqual([area.name]);
  });

  it('refuses an entrance 800 m outside the outline', async ({ member, area }) => {
    const response = await member.post(
      `/areas/${area.id}/entrances`,
      buildEntrance(movePoint(area.centroid, 900, 0))
    );
    expect(response).toMatchObject({
      status: 422,
      body: { message: expect.stringContaining('500 m') },
    });
  });

  it('lets the area’s author edit and delete another member’s entrance', async ({
    author,
    member,
    area,
  }) => {
    const { id } = (await member.post(`/areas/${area.id}/entrances`, buildEntrance(area.centroid)))
      .body;
    expect(
      expectBody(await author.patch(`/entrances/${id}`, { label: 'Side' }), entranceSchema).label
    ).toBe('Side');

    await author.delete(`/entrances/${id}`);
    expect((await author.get(`/areas/${area.id}`)).body).toEqual(area);
  });

  it('keeps the last entrance', async ({ author, area }) => {
    expectError(await author.delete(`/entrances/${area.entrances[0]?.id}`), 422, 'last_entrance');
  });
}
