import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { reports } from '../db/schema/moderation';
import {
  countStatuses,
  postComment,
  postReport,
  reportAsNewMembers,
  runConcurrently,
  toAreaTarget,
  toCommentTarget,
} from './support/actions';
import { insertArea, insertComment } from './support/fixtures';
import { startTestServer } from './support/server';

const server = await startTestServer();
const { visitor, db } = server;
afterAll(() => server.close());

beforeEach(async () => {
  await db.delete(reports);
});

const moderator = await server.createMember({ role: 'moderator' });
const otherModerator = await server.createMember({ role: 'moderator' });

async function createReportedComment(reportCount) {
  const author = await server.createMember();
  const area = await insertArea(db);
  const target = toCommentTarget((await postComment(author, area.id, 'Original text')).body);
  return {
    author,
    area,
    target,
    reporters: await reportAsNewMembers(server, target, reportCount),
    editComment: () => author.patch(`/comments/${target.targetId}`, { text: 'Edited text' }),
    isVisible: async () =>
      (await visitor.get(`/areas/${area.id}/comments`)).body.items.length === 1,
  };
}

async function listQueue() {
  return (await moderator.get('/moderation/queue')).body;
}

describe('reports', () => {
  test.each([
    [2, true],
    [3, false],
  ])('after %i reports a comment’s visibility is %s', async (count, expected) => {
    const { isVisible } = await createReportedComment(count);
    expect(await isVisible()).toBe(expected);
  });

  test('count once for one member', async () => {
    const { target, isVisible } = await createReportedComment(0);
    const member = await server.createMember();
    const responses = await runConcurrently(3, () => postReport(member, target));
    expect(countStatuses(responses)).toEqual({ 200: 2, 201: 1 });
    expect(await isVisible()).toBe(true);
  });

  test('of former members do not count towards a hide', async () => {
    const { target, reporters, isVisible } = await createReportedComment(2);
    await reporters[0].delete('/account');
    await reportAsNewMembers(server, target, 1);
    expect(await isVisible()).toBe(true);
  });

  test('are refused on one’s own comment', async () => {
    const { author, target } = await createReportedComment(0);
    expect((await postReport(author, target)).status).toBe(422);
  });

  test('never hide an area', async () => {
    const area = await insertArea(db);
    await reportAsNewMembers(server, toAreaTarget(area), 4);
    expect((await visitor.get(`/areas/${area.id}`)).status).toBe(200);
  });

  test('are limited to 30 an hour', async () => {
    const member = await server.createMember();
    const area = await insertArea(db);
    const responses = await runConcurrently(31, async () =>
      postReport(member, toCommentTarget(await insertComment(db, { areaId: area.id })))
    );
    expect(countStatuses(responses)).toEqual({ 201: 30, 429: 1 });
  });

  test('keep a comment hidden when it is edited', async () => {
    const { editComment, isVisible } = await createReportedComment(3);
    await editComment();
    expect(await isVisible()).toBe(false);
  });
});

describe('the queue', () => {
  test('has one case for a target, with the text as reported and as it is now', async () => {
    const { target, editComment } = await createReportedComment(2);
    await editComment();
    const report = { reportedText: 'Original text', reason: 'offensive' };
    expect(await listQueue()).toMatchObject({
      total: 1,
      items: [{ ...target, target: { text: 'Edited text' }, reports: [report, report] }],
    });
  });

  test('does not identify a reporter', async () => {
    const {
      reporters: [{ id, displayName, email }],
    } = await createReportedComment(1);
    const queueText = JSON.stringify(await listQueue());
    for (const identifier of [id, displayName, email]) expect(queueText).not.toContain(identifier);
  });

  test('tells the second of two moderators who act at once', async () => {
    const { target } = await createReportedComment(1);
    const responses = await Promise.all([
      moderator.post('/moderation/dismiss', target),
      otherModerator.post('/moderation/hide', target),
    ]);
    expect(countStatuses(responses)).toEqual({ 204: 1, 409: 1 });
  });
});

describe('dismiss', () => {
  test('lifts an automatic hide', async () => {
    const { target, isVisible } = await createReportedComment(3);
    await moderator.post('/moderation/dismiss', target);
    expect(await isVisible()).toBe(true);
  });

  test('stops the same members reporting the same text again', async () => {
    const { target, reporters } = await createReportedComment(3);
    await moderator.post('/moderation/dismiss', target);
    await Promise.all(reporters.map((reporter) => postReport(reporter, target)));
    expect((await listQueue()).total).toBe(0);
  });

  test('lets the same members report an edited text', async () => {
    const { target, reporters, editComment } = await createReportedComment(1);
    await moderator.post('/moderation/dismiss', target);
    await editComment();
    expect((await postReport(reporters[0], target)).status).toBe(201);
  });
});

describe('hide', () => {
  test('moves the case from the queue to the hidden list', async () => {
    const { target } = await createReportedComment(1);
    await moderator.post('/moderation/hide', target);
    expect((await listQueue()).total).toBe(0);
    expect((await moderator.get('/moderation/hidden')).body.items[0]).toMatchObject(target);
  });

  test('is lifted by restore', async () => {
    const { target, isVisible } = await createReportedComment(3);
    await moderator.post('/moderation/hide', target);
    await otherModerator.post('/moderation/restore', target);
    expect(await isVisible()).toBe(true);
  });

  test('is logged with its moderator', async () => {
    const { target, area } = await createReportedComment(1);
    await moderator.post('/moderation/hide', target);
    expect((await moderator.get('/moderation/log')).body.items[0]).toMatchObject({
      ...target,
      action: 'hide',
      moderatorName: moderator.displayName,
      targetName: area.name,
    });
  });
});

describe('reopen', () => {
  test.each([
    ['hide', 1, true],
    ['dismiss', 3, false],
  ])('undoes %s of a case with %i reports', async (action, reportCount, expected) => {
    const { target, isVisible } = await createReportedComment(reportCount);
    await moderator.post(`/moderation/${action}`, target);
    await moderator.post('/moderation/reopen', target);
    expect((await listQueue()).items[0].reports).toHaveLength(reportCount);
    expect(await isVisible()).toBe(expected);
  });

  test('does not undo another moderator’s action', async () => {
    const { target } = await createReportedComment(1);
    await moderator.post('/moderation/hide', target);
    expect((await otherModerator.post('/moderation/reopen', target)).status).toBe(409);
  });
});

describe('suspension', () => {
  test('stops a member’s comments until it is lifted', async () => {
    const { author, area } = await createReportedComment(0);
    await moderator.put(`/moderation/suspensions/${author.id}`);
    expect((await postComment(author, area.id)).body.code).toBe('suspended');
    await moderator.delete(`/moderation/suspensions/${author.id}`);
    expect((await postComment(author, area.id)).status).toBe(201);
  });

  test('is refused for a moderator', async () => {
    expect((await moderator.put(`/moderation/suspensions/${otherModerator.id}`)).status).toBe(422);
  });

  test('leaves no id in the log once the account is deleted', async () => {
    const member = await server.createMember();
    await moderator.put(`/moderation/suspensions/${member.id}`);
    await member.delete('/account');
    expect((await moderator.get('/moderation/log')).body.items[0]).toMatchObject({
      action: 'suspend',
      targetId: null,
      targetName: 'Former member',
    });
  });
});
