import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { listShardPrefixes } from '../../services/sitemap';
import { insertArea, insertComment } from '../support/fixtures';
import { createHttpClient } from '../support/http-client';
import { startTestServer, TEST_ENVIRONMENT, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ CONTACT_EMAIL: 'help@ferngate.example' });
});
afterAll(() => server.close());

describe('the frame', () => {
  test.each([
    '/',
    '/explore',
    '/sign-in',
    '/delete-account',
    '/privacy',
    '/terms',
    '/area/missing',
  ])('%s forbids scripts and other hosts', async (path) => {
    const { headers } = await server.visitor.get(path);
    expect(headers.get('Content-Security-Policy')).toMatch(
      /^default-src 'none'(; [a-z-]+ '(self|none)')+$/
    );
  });

  test('serves every image and WOFF2 font that it names', async () => {
    const page = await server.visitor.get('/');
    const stylesheet = await server.visitor.get('/assets/site.css');
    const fontUrls = Array.from(
      stylesheet.text.matchAll(/url\(\.([^)]+woff2)\)/g),
      (match) => `/assets${match[1]}`
    );
    const urls = [...(page.text.match(/\/assets\/[^"]+/g) ?? []), ...fontUrls];

    const responses = await Promise.all(urls.map((url) => server.visitor.get(url)));

    expect(fontUrls).not.toEqual([]);
    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([200]));
  });

  test.each(['/privacy', '/terms'])('%s gives the contact address', async (path) => {
    expect((await server.visitor.get(path)).text).toContain('>help@ferngate.example</a>');
  });

  test.each([
    ['text/html', 'text/html'],
    ['*/*', 'application/json'],
  ])('an unknown path requested as %s is a 404 in %s', async (accept, expected) => {
    const { status, headers } = await createHttpClient(server.url, undefined, {
      Accept: accept,
    }).get('/missing');

    expect(status).toBe(404);
    expect(headers.get('Content-Type')).toContain(expected);
  });
});

describe('GET /sign-in', () => {
  test('hands the encoded token to the app', async () => {
    const { text } = await server.visitor.get('/sign-in?token=a%22%26b');
    expect(text).toContain('href="ferngate://sign-in?token=a%22%26b"');
  });

  test('keeps the token out of caches and referrers', async () => {
    const { headers } = await server.visitor.get('/sign-in?token=abc');

    expect(headers.get('Cache-Control')).toContain('no-store');
    expect(headers.get('Referrer-Policy')).toBe('no-referrer');
  });
});

describe('/delete-account', () => {
  function submitForm(path: string, fields: Record<string, string>) {
    return fetch(server.url + path, {
      method: 'POST',
      body: new URLSearchParams(fields),
      redirect: 'manual',
    });
  }

  async function requestCode(email: string) {
    await submitForm('/delete-account', { email });
    return String(/\d{8}/.exec((await server.mail.waitForMail(email)).text)?.[0]);
  }

  test.each([
    ['false', ['Former member']],
    ['true', []],
  ])(
    'deletes the account by its mailed code, with deleteComments=%s',
    async (deleteComments, expectedAuthors) => {
      const { id: userId, email } = await server.createMember();
      const area = await insertArea(server.db);
      await insertComment(server.db, { areaId: area.id, userId });

      await submitForm('/delete-account/confirm', {
        email,
        code: await requestCode(email),
        deleteComments,
      });

      const { body } = await server.visitor.get(`/areas/${area.id}/comments`);
      expect(body.items).toMatchObject(expectedAuthors.map((authorName) => ({ authorName })));
    }
  );

  test('keeps the account after a wrong code', async () => {
    const member = await server.createMember();
    await requestCode(member.email);

    const response = await submitForm('/delete-account/confirm', {
      email: member.email,
      code: '123',
    });

    expect(await response.text()).toContain('This code is wrong or has expired');
    expect((await member.get('/account')).status).toBe(200);
  });

  test('does not reveal whether an address has an account', async () => {
    const { email } = await server.createMember();

    const knownPage = await (await submitForm('/delete-account', { email })).text();
    const unknownPage = await (
      await submitForm('/delete-account', { email: 'nobody@example.org' })
    ).text();

    expect(knownPage.replaceAll(email, 'nobody@example.org')).toBe(unknownPage);
  });

  test('shows a malformed address again with its error', async () => {
    const response = await submitForm('/delete-account', { email: 'ann.example.org' });

    expect(response.status).toBe(422);
    expect(await response.text()).toMatch(/value="ann\.example\.org".*Enter an e-mail address/);
  });
});

describe('the sitemap', () => {
  async function listPaths(sitemapPath: string) {
    const { text } = await server.visitor.get(sitemapPath);
    return Array.from(text.matchAll(/<loc>(.*?)<\/loc>/g), (match) =>
      String(match[1]).replace(TEST_ENVIRONMENT.PUBLIC_URL, '')
    );
  }

  test('is named by robots.txt', async () => {
    expect((await server.visitor.get('/robots.txt')).text).toContain(
      'Sitemap: https://ferngate.example/sitemap.xml'
    );
  });

  test('leads to active areas only', async () => {
    const active = await insertArea(server.db);
    const hidden = await insertArea(server.db, { status: 'hidden' });

    const paths = (await Promise.all((await listPaths('/sitemap.xml')).map(listPaths))).flat();

    expect(paths).toContain(`/area/${active.id}`);
    expect(paths).not.toContain(`/area/${hidden.id}`);
  });

  test('has a shard that holds the first and last id of its prefix, and no other', async () => {
    const ids = ['abcdef00-0000-0000-0000-000000000000', 'abcdefff-ffff-ffff-ffff-ffffffffffff'];
    for (const id of [...ids, 'abcdf000-0000-0000-0000-000000000000'])
      await insertArea(server.db, { id });

    expect(await listPaths('/sitemap-areas.xml?prefix=abcdef')).toEqual(
      ids.map((id) => `/area/${id}`)
    );
  });

  test.each([
    [10_000, 1],
    [10_001, 16],
    [1_000_000, 256],
  ])('splits %d areas into %d shards', (areaCount, expected) => {
    expect(new Set(listShardPrefixes(areaCount)).size).toBe(expected);
  });
});
