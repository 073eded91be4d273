import {
  assertAreaDeletable,
  createDuplicateError,
  MAX_DUPLICATE_CANDIDATES,
  planAreaCreate,
  planAreaUpdate,
  type AreaFields,
} from '@ferngate/domain/area-rules';
import { createIdConflictError } from '@ferngate/domain/errors';
import { containsPoint, findCentroid, measureDistanceM } from '@ferngate/domain/geometry';
import { areaCreateSchema, areaUpdateSchema, type Area } from '@ferngate/domain/schemas/area';
import { idParamsSchema } from '@ferngate/domain/schemas/common';
import {
  addArea,
  deriveOutlineFields,
  getActiveArea,
  getVisibleArea,
  toAreaResponse,
} from '../areas';
import { deleteComments } from '../comments';
import { createFakeRouter, getViewer, parseBody, parseParams, requireMember } from '../context';
import { admitEntrances } from '../entrances';
import { consumeRateLimit } from '../rate-limits';
import { deleteValues, filterValues, type FakeState, type Member } from '../state';

function assertNoDuplicate(state: FakeState, member: Member, { type, geometry }: AreaFields): void {
  const centroid = findCentroid(geometry);
  const candidates = filterValues(
    state.areas,
    (area) =>
      area.status === 'active' && area.type === type && containsPoint(area.geometry, centroid)
  )
    .sort((a, b) => measureDistanceM(a.centroid, centroid) - measureDistanceM(b.centroid, centroid))
    .slice(0, MAX_DUPLICATE_CANDIDATES);
  if (candidates.length > 0)
    throw createDuplicateError(candidates.map((area) => toAreaResponse(member, area)));
}

function applyAreaFields(state: FakeState, area: Area, fields: Partial<AreaFields>): Area {
  if (Object.keys(fields).length === 0) return area;
  // `updatedAt` is also the area's version, so two edits in one millisecond must not share it.
  const updatedAtMs = Math.max(state.getNow().getTime(), Date.parse(area.updatedAt) + 1);
  return {
    ...area,
    ...fields,
    ...deriveOutlineFields(fields.geometry ?? area.geometry),
    updatedAt: new Date(updatedAtMs).toISOString(),
  };
}

export const areaRoutes = createFakeRouter();

areaRoutes.get('/areas/:id', (c) => {
  const viewer = getViewer(c);
  const { id } = parseParams(c, idParamsSchema);
  return c.json(toAreaResponse(viewer, getVisibleArea(c.var.state, viewer, id)));
});

areaRoutes.post('/areas/:id', async (c) => {
  const { state } = c.var;
  const member = requireMember(c, 'contributor');
  const { id } = parseParams(c, idParamsSchema);
  const input = await parseBody(c, areaCreateSchema);
  const fields = planAreaCreate(input);

  const stored = state.areas.get(id);
  if (stored?.authorId === member.id)
    return c.json(toAreaResponse(member, getVisibleArea(state, member, id)));
  if (stored) throw createIdConflictError();
  if (!input.allowDuplicate) assertNoDuplicate(state, member, fields);

  consumeRateLimit(state, 'newAreas', member.id);
  const entrances = admitEntrances(state, member, { id, entrances: [] }, input.entrances);
  const area = addArea(state, { ...fields, id, authorId: member.id, entrances });
  return c.json(toAreaResponse(member, area), 201);
});

areaRoutes.patch('/areas/:id', async (c) => {
  const { state } = c.var;
  const member = requireMember(c, 'contributor');
  const { id } = parseParams(c, idParamsSchema);
  const update = await parseBody(c, areaUpdateSchema);
  const area = getActiveArea(state, id);
  const plan = planAreaUpdate(member, area, update);

  const { added, updated, removedIds } = plan.entrances;
  const keptEntrances = area.entrances
    .filter((entrance) => !removedIds.includes(entrance.id))
    .map((entrance) => ({ ...entrance, ...updated.find((change) => change.id === entrance.id) }));
  const newEntrances = admitEntrances(
    state,
    member,
    { id: area.id, entrances: keptEntrances },
    added
  );

  const updatedArea = {
    ...applyAreaFields(state, area, plan.fields),
    entrances: [...keptEntrances, ...newEntrances],
  };
  state.areas.set(area.id, updatedArea);
  return c.json(toAreaResponse(member, updatedArea));
});

areaRoutes.delete('/areas/:id', (c) => {
  const { state } = c.var;
  const member = requireMember(c, 'contributor');
  const { id, authorId } = getActiveArea(state, parseParams(c, idParamsSchema).id);
  assertAreaDeletable(member, {
    authorId,
    hasForeignComments: [...state.comments.values()].some(
      (comment) => comment.areaId === id && comment.userId !== member.id
    ),
    hasMerges: [...state.areas.values()].some((area) => area.mergedIntoId === id),
  });

  state.areas.delete(id);
  deleteComments(state, (comment) => comment.areaId === id);
  deleteValues(state.reports, (report) => report.targetId === id);
  for (const { ratings, favourites } of state.members.values()) {
    ratings.delete(id);
    favourites.delete(id);
  }
  return c.body(null, 204);
});
