import { movePoint } from '@ferngate/domain/geometry';
import { areaCardSchema } from '@ferngate/domain/schemas/area';
import { createPageSchema } from '@ferngate/domain/schemas/common';
import { placeListSchema, tripPackSchema, viewportSchema } from '@ferngate/domain/schemas/search';
import { expect } from 'vitest';
import { expectBody, it, postArea, searchNames } from './support';

export function defineSearchTests() {
  it('lists cards by the distance to their nearest entrance', async ({ api, author, area }) => {
    const other = await postArea(author, movePoint(area.centroid, 3000, 0));
    const { lat, lon } = movePoint(area.centroid, 2000, 0);

    const response = await api.visitor.get(`/areas?centre=${lat},${lon}`);
    expect(expectBody(response, createPageSchema(areaCardSchema))).toMatchObject({
      items: [
        { id: other.id, distanceM: expect.closeTo(1000, 0), entranceKinds: ['gate'] },
        { id: area.id, distanceM: expect.closeTo(2000, 0) },
      ],
      nextPage: null,
    });
  });

  it.for(['query=lodz', 'types=water', 'facts=dogs', 'minRating=4'])(
    'filters by %s',
    async (filter, { author, area }) => {
      const lake = await postArea(author, area.centroid, {
        name: 'Łódź Lake',
        type: 'water',
        facts: ['dogs'],
      });
      await author.put(`/areas/${lake.id}/rating`, { stars: 4 });
      expect(await searchNames(author, area.centroid, filter)).toEqual(['Łódź Lake']);
    }
  );

  it('lists the outlines in a viewport', async ({ api, area }) => {
    const viewport = expectBody(await api.visitor.get(`/areas?bbox=${area.bbox}`), viewportSchema);
    expect(viewport).toMatchObject({ areas: [{ id: area.id }], clusters: [] });
  });

  it('packs areas in full for a trip', async ({ author, area }) => {
    const response = await author.get(
      `/trip-pack?centre=${area.centroid.lat},${area.centroid.lon}`
    );
    expect(expectBody(response, tripPackSchema).items).toEqual([area]);
  });

  it('ranks places of one name by population', async ({ api }) => {
    const { items } = expectBody(await api.visitor.get('/places?q=portland'), placeListSchema);
    expect(items.map((place) => place.region)).toEqual(['Oregon', 'Maine']);
  });

  it('names a bad parameter', async ({ api }) => {
    expect(await api.visitor.get('/areas?centre=0,0&radiusKm=101')).toMatchObject({
      status: 422,
      body: { field: 'radiusKm' },
    });
  });
}
