import { DAY_MS, listApiRoutes } from '@ferngate/backend/test/support/actions';
import { createSquare } from '@ferngate/backend/test/support/fixtures';
import { startTestServer } from '@ferngate/backend/test/support/server';
import { expect, it, onTestFinished } from 'vitest';
import { createFakeApi } from '../fake-api/app';
import { serveApp } from '../serve';

it('serves every route of the real server’s OpenAPI document', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const fakeRoutes = createFakeApi().app.routes.map(
    ({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`
  );

  const realRoutes = await listApiRoutes(server.visitor);
  expect(realRoutes.filter((route) => !fakeRoutes.includes(route))).toEqual([]);
});

it.each([401, 422, 429, 503])('responds with %i until the fault is cleared', async (kind) => {
  const { app } = createFakeApi();
  await app.request('/dev/fault', { method: 'PUT', body: JSON.stringify({ kind }) });
  expect((await app.request('/about')).status).toBe(kind);
  expect((await app.request('/about')).status).toBe(kind);

  await app.request('/dev/fault', { method: 'DELETE' });
  expect((await app.request('/about')).status).toBe(200);
});

it('fails only `count` requests that match `method` and `path`', async () => {
  const { app, setFault } = createFakeApi();
  setFault({ kind: 429, method: 'GET', path: '/about', count: 1 });

  expect((await app.request('/health')).status).toBe(200);
  expect((await app.request('/about', { method: 'POST' })).status).toBe(404);
  expect((await app.request('/about')).status).toBe(429);
  expect((await app.request('/about')).status).toBe(200);
});

it('leaves a request to the client’s own timeout', async () => {
  const { app, setFault } = createFakeApi();
  const server = await serveApp(app);
  onTestFinished(server.close);
  setFault({ kind: 'timeout' });

  const request = fetch(`${server.url}/health`, { signal: AbortSignal.timeout(300) });
  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});

it('stores a write whose response is lost', async () => {
  const fakeApi = createFakeApi();
  const area = fakeApi.addArea({ name: 'Alder Wood', type: 'forest', geometry: createSquare() });
  fakeApi.setFault({ kind: 'lost-response' });

  const response = await fakeApi.app.request(`/areas/${area.id}/rating`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${fakeApi.addMember().token}` },
    body: JSON.stringify({ stars: 4 }),
  });
  expect(response.status).toBe(504);
  expect(fakeApi.state.areas.get(area.id)?.ratingAvg).toBe(4);
});

it('ends a session after 30 unused days on the injected clock', async () => {
  let timeMs = 0;
  const { app, addMember } = createFakeApi({ getTimeMs: () => timeMs });
  const headers = { Authorization: `Bearer ${addMember().token}` };

  timeMs += 29 * DAY_MS;
  expect((await app.request('/account', { headers })).status).toBe(200);
  timeMs += 30 * DAY_MS;
  expect((await app.request('/account', { headers })).status).toBe(401);
});
