import { assertEntranceCapacity } from '@ferngate/domain/entrance-rules';
import { createIdConflictError } from '@ferngate/domain/errors';
import type { Entrance, EntranceCreate } from '@ferngate/domain/schemas/entrance';
import { consumeRateLimit } from './rate-limits';
import type { FakeState, Member } from './state';

export function listEntrances(state: FakeState): Entrance[] {
  return [...state.areas.values()].flatMap((area) => area.entrances);
}

export function findEntrance(state: FakeState, entranceId: string): Entrance | undefined {
  return listEntrances(state).find(({ id }) => id === entranceId);
}

/** Applies the limits on adding `inputs` to `area`, and returns the entrances to store. */
export function admitEntrances(
  state: FakeState,
  member: Member,
  area: { id: string; entrances: Entrance[] },
  inputs: EntranceCreate[]
): Entrance[] {
  if (inputs.length === 0) return [];
  if (inputs.some(({ id }) => findEntrance(state, id))) throw createIdConflictError();
  assertEntranceCapacity(
    area.entrances.filter(({ authorId }) => authorId !== null).length + inputs.length
  );
  consumeRateLimit(state, 'newEntrances', member.id, inputs.length);

  const createdAt = state.getTimestamp();
  return inputs.map((input) => ({ ...input, areaId: area.id, authorId: member.id, createdAt }));
}
