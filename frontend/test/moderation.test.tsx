import { createConflictError } from '@ferngate/domain/errors';
import type { LogEntry, MergeResult } from '@ferngate/domain/schemas/moderation';
import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { navigationRef } from '@/app/navigation-ref';
import {
  CASE_AUTHOR,
  createAreaCase,
  createComment,
  createCommentCase,
  createPage,
} from './support/community-fixtures';
import { createArea, createEntrance, createUser } from './support/fixtures';
import { selectRadio } from './support/form-steps';
import { pressButton, renderApp } from './support/render';

const moderator = createUser({ role: 'moderator' });
const comment = createComment();
const commentTarget = { targetType: 'comment', targetId: comment.id } as const;

describe('the queue', () => {
  async function renderQueue(moderationCase = createCommentCase(comment)) {
    const { api } = await renderApp({
      user: moderator,
      route: { name: 'ModerationQueue' },
      api: {
        listModerationQueue: async () => createPage([moderationCase]),
        applyCaseAction: async () => undefined,
        suspendMember: async () => undefined,
      },
    });
    await screen.findByText(comment.text);
    return api;
  }

  test('shows an edited comment as reported and as it is now', async () => {
    await renderQueue(createCommentCase(comment, 'Only fools walk here.'));

    for (const text of ['As reported', 'Only fools walk here.', 'As it is now', comment.text]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    ['Hide', 'hide'],
    ['Dismiss', 'dismiss'],
  ])('reopens a case when %s is undone', async (label, action) => {
    const api = await renderQueue();
    api.listModerationQueue.mockResolvedValueOnce(createPage([]));
    await pressButton(label);
    await screen.findByText('All clear');

    await pressButton('Undo');

    expect(await screen.findByText(comment.text)).toBeOnTheScreen();
    expect(api.applyCaseAction.mock.calls).toEqual([
      [action, commentTarget],
      ['reopen', commentTarget],
    ]);
  });

  test('tells the second moderator, and drops the case', async () => {
    const api = await renderQueue();
    api.applyCaseAction.mockRejectedValue(
      createConflictError('already_handled', 'Already dealt with')
    );
    api.listModerationQueue.mockResolvedValue(createPage([]));

    await pressButton('Hide');

    expect(await screen.findByText('Already dealt with')).toBeOnTheScreen();
    expect(await screen.findByText('All clear')).toBeOnTheScreen();
  });

  test('suspends an author only after confirmation', async () => {
    const api = await renderQueue();
    await pressButton('Suspend Bob');
    await screen.findByText('Suspend Bob?');
    expect(api.suspendMember).not.toHaveBeenCalled();

    await pressButton('Suspend member');

    await screen.findByText('Bob is suspended');
    expect(api.suspendMember).toHaveBeenCalledWith(CASE_AUTHOR.id);
  });
});

test('Hidden restores an area', async () => {
  const area = createArea({ status: 'hidden' });
  const { api } = await renderApp({
    user: moderator,
    route: { name: 'ModerationHidden' },
    api: {
      listHiddenCases: async () => createPage([createAreaCase(area)]),
      applyCaseAction: async () => undefined,
    },
  });

  await pressButton('Restore');

  await screen.findByText('Area restored');
  expect(api.applyCaseAction).toHaveBeenCalledWith('restore', {
    targetType: 'area',
    targetId: area.id,
  });
});

describe('the log', () => {
  function renderLog(entries: Partial<LogEntry>[]) {
    const logEntries = entries.map((entry): LogEntry => ({
      ...commentTarget,
      id: randomUUID(),
      action: 'hide',
      targetName: 'Castle Beechwood',
      moderatorId: moderator.id,
      moderatorName: moderator.displayName,
      createdAt: comment.createdAt,
      ...entry,
    }));
    return renderApp({
      user: moderator,
      route: { name: 'ModerationLog' },
      api: {
        listModerationLog: async () => createPage(logEntries),
        unsuspendMember: async () => undefined,
      },
    });
  }

  test('offers Undo only for the moderator’s own latest action on a target', async () => {
    await renderLog([
      { action: 'dismiss' },
      { action: 'reopen' },
      { action: 'hide' },
      { targetId: randomUUID(), moderatorId: randomUUID() },
    ]);

    await screen.findByText('Dismissed reports about a comment on Castle Beechwood');
    expect(screen.getAllByRole('button', { name: 'Undo' })).toHaveLength(1);
  });

  test('lifts a suspension', async () => {
    const { api } = await renderLog([
      { action: 'suspend', targetType: 'user', targetId: CASE_AUTHOR.id, targetName: 'Bob' },
    ]);

    await pressButton('Lift suspension of Bob');

    await screen.findByText('Bob is no longer suspended');
    expect(api.unsuspendMember).toHaveBeenCalledWith(CASE_AUTHOR.id);
  });
});

describe('a merge', () => {
  const reportedArea = createArea({ name: 'Castle Beech Woods' });
  const candidate = createArea();
  const result: MergeResult = {
    moved: { ratings: 2, comments: 3, favourites: 1, entrances: [] },
    dropped: {
      ratings: 1,
      entrances: [{ ...createEntrance({ label: 'Far gate' }), reason: 'too_far' }],
    },
  };

  async function renderPreview() {
    const { api } = await renderApp({
      user: moderator,
      route: { name: 'MergeAreas', params: { areaId: reportedArea.id } },
      api: {
        getArea: async () => reportedArea,
        listMergeCandidates: async () => [
          { area: candidate, overlaps: true, hasSimilarName: true, distanceM: 0 },
        ],
        mergeAreas: async () => result,
      },
    });
    await pressButton(candidate.name);
    await screen.findByText('What moves');
    return api;
  }

  test('is previewed with what moves and what is dropped', async () => {
    const api = await renderPreview();

    for (const text of ['3 comments', '1 older rating', 'Far gate']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(api.mergeAreas.mock.calls).toEqual([
      [{ sourceId: reportedArea.id, survivorId: candidate.id, preview: true }],
    ]);
  });

  test('returns from the preview to the candidates on the back button', async () => {
    await renderPreview();

    await act(async () => navigationRef.goBack());

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  });

  test('is not offered for an area that another moderator has merged', async () => {
    await renderApp({
      user: moderator,
      route: { name: 'MergeAreas', params: { areaId: reportedArea.id } },
      api: { getArea: async () => candidate },
    });

    expect(await screen.findByText('Already dealt with')).toBeOnTheScreen();
  });

  test('keeps the area that the moderator chooses', async () => {
    const api = await renderPreview();
    await selectRadio('Castle Beech Woods (reported)');
    await screen.findByText('What moves');

    await pressButton('Merge areas');
    await pressButton('Merge for good');

    await screen.findByText('Merged into Castle Beech Woods');
    expect(api.mergeAreas).toHaveBeenLastCalledWith({
      sourceId: candidate.id,
      survivorId: reportedArea.id,
    });
  });
});
