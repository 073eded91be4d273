import {
  assertEntranceDeletable,
  assertEntranceInRange,
  planEntranceUpdate,
} from '@ferngate/domain/entrance-rules';
import { createIdConflictError, createNotFoundError } from '@ferngate/domain/errors';
import { canEditEntrance } from '@ferngate/domain/permissions';
import type { Area } from '@ferngate/domain/schemas/area';
import { idParamsSchema } from '@ferngate/domain/schemas/common';
import {
  entranceCreateSchema,
  entranceUpdateSchema,
  type Entrance,
} from '@ferngate/domain/schemas/entrance';
import { getActiveArea } from '../areas';
import { createFakeRouter, parseBody, parseParams, requireMember } from '../context';
import { admitEntrances, findEntrance } from '../entrances';
import { recordAction } from '../moderation';
import type { FakeState } from '../state';

function getEntranceWithArea(
  state: FakeState,
  entranceId: string
): { entrance: Entrance; area: Area } {
  const entrance = findEntrance(state, entranceId);
  const area = entrance && getActiveArea(state, entrance.areaId);
  // The ids differ for an entrance that a merge left behind.
  if (!entrance || area?.id !== entrance.areaId) throw createNotFoundError('entrance');
  return { entrance, area };
}

export const entranceRoutes = createFakeRouter();

entranceRoutes.post('/areas/:id/entrances', async (c) => {
  const { state } = c.var;
  const member = requireMember(c, 'contributor');
  const { id } = parseParams(c, idParamsSchema);
  const input = await parseBody(c, entranceCreateSchema);
  const area = getActiveArea(state, id);

  const stored = findEntrance(state, input.id);
  if (stored?.authorId === member.id) return c.json(stored);
  if (stored) throw createIdConflictError();

  assertEntranceInRange(area.geometry, input);
  area.entrances.push(...admitEntrances(state, member, area, [input]));
  return c.json(area.entrances.at(-1), 201);
});

entranceRoutes.patch('/entrances/:id', async (c) => {
  const member = requireMember(c, 'contributor');
  const { id } = parseParams(c, idParamsSchema);
  const update = await parseBody(c, entranceUpdateSchema);
  const { entrance, area } = getEntranceWithArea(c.var.state, id);
  Object.assign(entrance, planEntranceUpdate(member, area, entrance, update));
  return c.json(entrance);
});

entranceRoutes.delete('/entrances/:id', (c) => {
  const { state } = c.var;
  const member = requireMember(c, 'contributor');
  const { entrance, area } = getEntranceWithArea(state, parseParams(c, idParamsSchema).id);
  assertEntranceDeletable(member, { ...area, isImported: area.credit !== null }, entrance);

  area.entrances = area.entrances.filter((other) => other !== entrance);
  if (!canEditEntrance(member, entrance, area)) {
    recordAction(state, {
      moderatorId: member.id,
      action: 'remove_entrance',
      targetType: 'entrance',
      targetId: entrance.id,
      areaId: area.id,
    });
  }
  return c.body(null, 204);
});
