import { randomUUID } from 'node:crypto';
import { createPolygon, movePoint, toPosition } from '@ferngate/domain/geometry';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DEFAULT_CENTRE, insertArea, insertComment, type AreaFixture } from '../support/fixtures';
import { createHttpClient } from '../support/http-client';
import { startTestServer, type TestServer } from '../support/server';

const MARKUP = `"'></script><b>&amp;`;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function getPageOfNewArea(fixture: AreaFixture = {}) {
  const area = await insertArea(server.db, fixture);
  return { area, ...(await server.visitor.get(`/area/${area.id}`)) };
}

function parseStructuredData(html: string) {
  return JSON.parse(/<script type="application\/ld\+json">(.*?)<\/script>/s.exec(html)?.[1] ?? '');
}

describe('GET /area/{id}', () => {
  test('has a title, a canonical link and Open Graph tags', async () => {
    const { area, text } = await getPageOfNewArea({
      name: 'Castle Beechwood',
      description: 'Old beeches.',
    });

    expect(text).toContain('<title>Castle Beechwood · Ferngate</title>');
    expect(text).toContain(
      `<link rel="canonical" href="https://ferngate.example/area/${area.id}"/>`
    );
    expect(text).toContain(
      '<meta property="og:description" content="Forest, 4 ha. 1 way in. Old beeches."/>'
    );
  });

  test('gives the rating as schema.org data', async () => {
    const { text } = await getPageOfNewArea({ stars: [4, 5] });
    expect(parseStructuredData(text).aggregateRating).toMatchObject({
      ratingValue: 4.5,
      ratingCount: 2,
    });
  });

  test('gives no schema.org rating for an unrated area', async () => {
    const { text } = await getPageOfNewArea();
    expect(parseStructuredData(text)).not.toHaveProperty('aggregateRating');
  });

  test('links to the area in the app', async () => {
    const { area, text } = await getPageOfNewArea();
    expect(text).toContain(`href="ferngate://area/${area.id}"`);
  });

  test('shows the credit of an imported area', async () => {
    const { text } = await getPageOfNewArea({
      source: 'county',
      credit: '© County Parks Office',
    });
    expect(text).toContain('© County Parks Office');
  });

  test('offers an approximate destination when there is no entrance', async () => {
    const { text } = await getPageOfNewArea({ entrances: [] });
    expect(text).toContain('aria-label="Navigate to Inside the area (approximate)"');
  });

  test.each([
    ['Mozilla/5.0 (Linux; Android 14)', 'geo:47.1400000,9.5200000?q='],
    ['Mozilla/5.0 (iPhone; CPU iPhone OS 17_0 like Mac OS X)', 'daddr=47.1400000,9.5200000'],
    ['Mozilla/5.0 (X11; Linux x86_64)', 'destination=47.1400000,9.5200000'],
  ])('gives %s a navigation link that it can open', async (userAgent, expected) => {
    const area = await insertArea(server.db);
    const client = createHttpClient(server.url, undefined, { 'User-Agent': userAgent });

    const { text, headers } = await client.get(`/area/${area.id}`);

    expect(text).toContain(expected);
    expect(headers.get('Vary')).toContain('User-Agent');
  });

  test('draws entrances at one position as separate markers', async () => {
    const { text } = await getPageOfNewArea({ entrances: [{}, {}, {}] });
    expect(new Set(text.match(/translate\([^)]+\)/g)).size).toBe(3);
  });

  test('lists nearby areas but not the area itself', async () => {
    const centre = { lat: -30, lon: 20 };
    const neighbour = await insertArea(server.db, { centre: movePoint(centre, 3000, 90) });

    const { text } = await getPageOfNewArea({ centre });

    expect(text.match(/<a href="\/area\/[^"]+"/g)).toEqual([`<a href="/area/${neighbour.id}"`]);
  });

  test('omits a hidden comment', async () => {
    const area = await insertArea(server.db);
    await insertComment(server.db, { areaId: area.id, text: 'Shown text' });
    await insertComment(server.db, { areaId: area.id, text: 'Hidden text', status: 'hidden' });

    const { text } = await server.visitor.get(`/area/${area.id}`);

    expect(text).toContain('Shown text');
    expect(text).not.toContain('Hidden text');
  });

  test('pages the comments', async () => {
    const area = await insertArea(server.db);
    await Promise.all(
      Array.from({ length: 21 }, () => insertComment(server.db, { areaId: area.id }))
    );

    const firstPage = await server.visitor.get(`/area/${area.id}`);
    const secondPage = await server.visitor.get(`/area/${area.id}?page=2`);

    expect(firstPage.text).toContain(`href="/area/${area.id}?page=2#comments"`);
    expect(secondPage.text.match(/<time/g)).toHaveLength(1);
  });

  test('redirects a merged area permanently', async () => {
    const survivor = await insertArea(server.db);

    const { status, headers } = await getPageOfNewArea({
      status: 'merged',
      mergedIntoId: survivor.id,
    });

    expect([status, headers.get('Location')]).toEqual([301, `/area/${survivor.id}`]);
  });

  test.each(['', '/gpx'])('is 404 for a hidden area, with the suffix "%s"', async (suffix) => {
    const area = await insertArea(server.db, { name: 'Secret Wood', status: 'hidden' });

    const { status, text } = await server.visitor.get(`/area/${area.id}${suffix}`);

    expect(status).toBe(404);
    expect(text).not.toContain('Secret Wood');
  });

  test.each(['not-an-id', '00000000-0000-4000-8000-000000000000'])(
    'is a 404 page for the id %s',
    async (areaId) => {
      const { status, text } = await server.visitor.get(`/area/${areaId}`);

      expect(status).toBe(404);
      expect(text).toContain('<h1>Page not found</h1>');
    }
  );

  test('is under 30 kB compressed with 2,000 vertices, 12 entrances and a page of comments', async () => {
    const vertices = Array.from({ length: 1999 }, (_, index) =>
      movePoint(DEFAULT_CENTRE, 2000 + 500 * Math.sin(index ** 2), (-360 * index) / 1999)
    );
    const area = await insertArea(server.db, {
      geometry: createPolygon(vertices.map(toPosition)),
      entrances: vertices.filter((_, index) => index % 167 === 0),
    });
    for (let index = 0; index < 20; index++) {
      await insertComment(server.db, {
        areaId: area.id,
        text: Array.from({ length: 10 }, () => randomUUID()).join(' '),
      });
    }

    const { headers } = await server.visitor.get(`/area/${area.id}`);

    expect(headers.get('Content-Encoding')).toBe('gzip');
    expect(parseInt(headers.get('Content-Length') ?? '')).toBeLessThan(30_000);
  });
});

describe('markup in what members wrote', () => {
  test('is escaped throughout the page', async () => {
    const author = await server.createMember({ displayName: MARKUP });
    const fixture = {
      name: MARKUP,
      description: MARKUP,
      credit: MARKUP,
      entrances: [{ label: MARKUP }],
    };
    await insertArea(server.db, fixture);
    const area = await insertArea(server.db, fixture);
    await insertComment(server.db, { areaId: area.id, userId: author.id, text: MARKUP });

    const { text } = await server.visitor.get(`/area/${area.id}`);

    expect(text).toContain('&quot;&#39;&gt;&lt;/script&gt;&lt;b&gt;&amp;amp;');
    expect(text).not.toContain('<b>');
  });

  test('survives in the structured data', async () => {
    const { text } = await getPageOfNewArea({ name: MARKUP });
    expect(parseStructuredData(text).name).toBe(MARKUP);
  });

  test('is escaped in the GPX file and dropped from its name', async () => {
    const area = await insertArea(server.db, { name: 'Łąka "<b>"; x' });

    const { text, headers } = await server.visitor.get(`/area/${area.id}/gpx`);

    expect(text).toContain('&lt;b&gt;');
    expect(headers.get('Content-Disposition')).toBe(
      `attachment; filename="area.gpx"; filename*=UTF-8''%C5%81%C4%85ka-b-x.gpx`
    );
  });
});
