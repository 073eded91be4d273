import { randomUUID } from 'node:crypto';
import type { HttpClient } from './http-client';
import type { TestServer } from './server';

export const DAY_MS = 24 * 60 * 60 * 1000;

export function runConcurrently<Result>(count: number, action: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

/** Returns how many responses had each status, such as `{ 200: 1, 401: 9 }`. */
export function countStatuses(responses: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export function postComment(client: HttpClient, areaId: string, text = 'A quiet walk.') {
  return client.post(`/areas/${areaId}/comments`, { id: randomUUID(), text });
}

export function toAreaTarget({ id }: { id: string }) {
  return { targetType: 'area', targetId: id };
}

export function toCommentTarget({ id }: { id: string }) {
  return { targetType: 'comment', targetId: id };
}

export function postReport(client: HttpClient, target: object, reason = 'offensive') {
  return client.post('/reports', { ...target, reason });
}

/** Reports the target as `count` new members, and returns them. */
export function reportAsNewMembers(server: TestServer, target: object, count: number) {
  return runConcurrently(count, async () => {
    const member = await server.createMember();
    await postReport(member, target);
    return member;
  });
}

/** Lists the routes of the OpenAPI document, such as `GET /areas/{id}`. */
export async function listApiRoutes(client: HttpClient) {
  const { paths } = (await client.get('/openapi.json')).body;
  return Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`)
  );
}
