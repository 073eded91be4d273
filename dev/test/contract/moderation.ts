import {
  postComment,
  postReport,
  toAreaTarget,
  toCommentTarget,
} from '@ferngate/backend/test/support/actions';
import type { HttpClient } from '@ferngate/backend/test/support/http-client';
import { createPageSchema } from '@ferngate/domain/schemas/common';
import {
  casePageSchema,
  logEntrySchema,
  ownReportSchema,
} from '@ferngate/domain/schemas/moderation';
import { expect } from 'vitest';
import { expectBody, expectError, it, searchNames, type ApiUnderTest } from './support';

async function findCase(moderator: HttpClient, listName: 'queue' | 'hidden', targetId: string) {
  const { items } = expectBody(await moderator.get(`/moderation/${listName}`), casePageSchema);
  return items.find((item) => item.targetId === targetId);
}

async function postAutoHiddenComment(api: ApiUnderTest, author: HttpClient, areaId: string) {
  const target = toCommentTarget((await postComment(author, areaId, 'Rude')).body);
  for (let index = 0; index < 3; index++) await postReport(await api.createMember(), target);
  return target;
}

export function defineModerationTests() {
  it('keeps the queue from members', async ({ member }) => {
    expectError(await member.get('/moderation/queue'), 403, 'forbidden');
  });

  it('counts one member’s reports on one target once', async ({ member, area }) => {
    const report = expectBody(await postReport(member, toAreaTarget(area)), ownReportSchema, 201);
    expect(expectBody(await postReport(member, toAreaTarget(area)), ownReportSchema)).toEqual(
      report
    );
  });

  it('hides a comment at three reports, and queues it', async ({
    api,
    author,
    moderator,
    area,
  }) => {
    const { targetId } = await postAutoHiddenComment(api, author, area.id);

    expect((await api.visitor.get(`/areas/${area.id}/comments`)).body.items).toEqual([]);
    expect(await findCase(moderator, 'queue', targetId)).toMatchObject({
      author: { id: author.id },
      target: { status: 'hidden' },
      reports: Array(3).fill({ reportedText: 'Rude' }),
    });
  });

  it('lifts an automatic hide on dismissal', async ({ api, author, moderator, area }) => {
    await moderator.post('/moderation/dismiss', await postAutoHiddenComment(api, author, area.id));
    expect((await api.visitor.get(`/areas/${area.id}/comments`)).body.items).toHaveLength(1);
  });

  it('shows a hidden area only to its author and moderators, and in no search', async ({
    author,
    member,
    moderator,
    area,
  }) => {
    await moderator.post('/moderation/hide', toAreaTarget(area));

    expectError(await member.get(`/areas/${area.id}`), 404, 'not_found');
    expect((await author.get(`/areas/${area.id}`)).body.status).toBe('hidden');
    expect(await findCase(moderator, 'hidden', area.id)).toBeDefined();
    expect(await searchNames(author, area.centroid)).toEqual([]);
  });

  it('restores a hidden area', async ({ member, moderator, area }) => {
    await moderator.post('/moderation/hide', toAreaTarget(area));
    await moderator.post('/moderation/restore', toAreaTarget(area));
    expect(await searchNames(member, area.centroid)).toEqual([area.name]);
  });

  it('tells the second moderator who acts on a case', async ({ api, member, moderator, area }) => {
    await postReport(member, toAreaTarget(area));
    await moderator.post('/moderation/dismiss', toAreaTarget(area));

    const secondModerator = await api.createMember({ role: 'moderator' });
    expectError(
      await secondModerator.post('/moderation/hide', toAreaTarget(area)),
      409,
      'already_handled'
    );
  });

  it('returns a reopened case to the queue', async ({ member, moderator, area }) => {
    await postReport(member, toAreaTarget(area));
    await moderator.post('/moderation/hide', toAreaTarget(area));
    expect(await findCase(moderator, 'queue', area.id)).toBeUndefined();

    await moderator.post('/moderation/reopen', toAreaTarget(area));
    expect(await findCase(moderator, 'queue', area.id)).toMatchObject({
      target: { status: 'active' },
    });
  });

  it('logs who did what', async ({ moderator, area }) => {
    await moderator.post('/moderation/hide', toAreaTarget(area));
    const { items } = expectBody(
      await moderator.get('/moderation/log'),
      createPageSchema(logEntrySchema)
    );
    expect(items[0]).toMatchObject({
      action: 'hide',
      targetId: area.id,
      targetName: area.name,
      moderatorName: 'Moderator',
    });
  });

  it('refuses a member’s comments while they are suspended', async ({
    member,
    moderator,
    area,
  }) => {
    await moderator.put(`/moderation/suspensions/${member.id}`);
    expectError(await postComment(member, area.id), 403, 'suspended');

    await moderator.delete(`/moderation/suspensions/${member.id}`);
    expect((await postComment(member, area.id)).status).toBe(201);
  });
}
