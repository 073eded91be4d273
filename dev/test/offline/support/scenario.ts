import { randomUUID } from 'node:crypto';
import type { Area } from '@ferngate/domain/schemas/area';
import { createApiClient } from '@/services/api-client';
import { getAreaOptions } from '@/services/cache/area-query';
import { createFakeApi, type FakeApi } from '../../../fake-api/app';
import { advanceUntil } from './clock';
import { createNetwork } from './network';
import { addArea, identifyArea, getMember, startPhone, type Phone } from './phone';

/** A server with two areas, and a phone on which a member is signed in. */
export async function createScenario() {
  const server = createFakeApi();
  const wood = addArea(server, 'Castle Beechwood');
  const ponds = addArea(server, 'Heron Ponds', { type: 'water' });
  const { user } = server.addMember();
  const phone = await startPhone(server);
  await phone.signIn(user);
  return { server, wood, ponds, user, member: getMember(server, user), phone };
}

export function createModeratorApi(server: FakeApi) {
  const api = createApiClient('http://localhost', createNetwork(server).adapter);
  api.setToken(server.addMember({ role: 'moderator' }).token);
  return api;
}

/** Fetches the area as Area Detail does. */
export function openArea(phone: Phone, areaId: string) {
  return advanceUntil(
    phone.layer.queryClient.query({ ...getAreaOptions(phone.layer, areaId), staleTime: 0 })
  );
}

export function buildRating(area: Area, stars: number) {
  return { kind: 'setRating', ...identifyArea(area), stars } as const;
}

export function buildComment(area: Area, text: string) {
  return { kind: 'createComment', ...identifyArea(area), commentId: randomUUID(), text } as const;
}

export function buildFavourite(area: Area, fields: { note?: string; after?: string | null } = {}) {
  return { kind: 'saveFavourite', ...identifyArea(area), preview: area, ...fields } as const;
}

export function listCommentTexts(server: FakeApi) {
  return [...server.state.comments.values()].map((comment) => comment.text);
}
