import { randomUUID } from 'node:crypto';
import { buildEntranceInput, generateCentre } from '@ferngate/backend/test/support/area-inputs';
import { insertArea } from '@ferngate/backend/test/support/fixtures';
import { startTestServer } from '@ferngate/backend/test/support/server';
import { movePoint } from '@ferngate/domain/geometry';
import { afterAll, describe, expect, test } from 'vitest';
import { createEditDraft, createEmptyDraft } from '@/lib/area-draft';
import { insertVertex } from '@/lib/outline-draft';
import { createApiClient } from '@/services/api-client';
import { saveAreaDraft } from '@/services/save-area-draft';
import type { AreaDraft } from '@/types/area-draft';

const server = await startTestServer();
const author = await server.createMember();
const otherMember = await server.createMember();
const api = createApiClient(server.url);
api.setToken(author.token);
afterAll(() => server.close());

function saveDraft(draft: AreaDraft, overrideConflict = false) {
  return saveAreaDraft(api, draft, { overrideConflict });
}

function renameDraft(draft: AreaDraft, name: string): AreaDraft {
  return { ...draft, details: { ...draft.details, name } };
}

function createNewDraft(): AreaDraft {
  const centre = generateCentre();
  const draft = createEmptyDraft(randomUUID());
  // The last corner is repeated, as after pressing the location button twice in one spot.
  const corners = [0, 120, 240, 240].map((bearing) => movePoint(centre, 100, bearing));
  return {
    ...draft,
    outline: corners.reduce(
      (outline, corner, index) => insertVertex(outline, index, corner),
      draft.outline
    ),
    entrances: [{ ...buildEntranceInput(centre), kind: 'gate' }],
    details: { name: ' Mill Wood ', type: 'forest', description: '', facts: ['fee', 'dogs'] },
  };
}

describe('a new area’s draft', () => {
  test('is saved with no follow-up edit', async () => {
    const area = await saveDraft(createNewDraft());

    expect(area).toMatchObject({ name: 'Mill Wood', updatedAt: area.createdAt });
  });

  test('that changed after a lost response updates the stored area', async () => {
    const draft = createNewDraft();
    await saveDraft(draft);

    const area = await saveDraft(renameDraft(draft, 'Raven Wood'));

    expect(area).toMatchObject({ id: draft.areaId, name: 'Raven Wood' });
  });

  test('that is sent again keeps an entrance that another member has added since', async () => {
    const draft = createNewDraft();
    const { centroid } = await saveDraft(draft);
    await otherMember.post(`/areas/${draft.areaId}/entrances`, buildEntranceInput(centroid));

    expect((await saveDraft(draft)).entrances).toHaveLength(2);
  });
});

describe('an edit’s draft', () => {
  async function startEdit() {
    const area = await insertArea(server.db, { authorId: author.id });
    return { area, draft: renameDraft(createEditDraft(area), 'Raven Wood') };
  }

  test('can be sent again after a lost response', async () => {
    const { draft } = await startEdit();
    const saved = await saveDraft(draft);

    expect(await saveDraft(draft)).toEqual(saved);
  });

  test('is stale after an edit on another device', async () => {
    const { area, draft } = await startEdit();
    await api.updateArea(area.id, { name: 'Owl Wood', updatedAt: area.updatedAt });

    await expect(saveDraft(draft)).rejects.toMatchObject({ body: { code: 'stale' } });
  });

  test('overrides only the fields that it changed', async () => {
    const { area, draft } = await startEdit();
    await api.updateArea(area.id, { name: 'Owl Wood', type: 'park', updatedAt: area.updatedAt });

    expect(await saveDraft(draft, true)).toMatchObject({ name: 'Raven Wood', type: 'park' });
  });
});
