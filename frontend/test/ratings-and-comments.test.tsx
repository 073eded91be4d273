import { createRateLimitError } from '@ferngate/domain/errors';
import { SUSPENDED_MESSAGE } from '@ferngate/domain/permissions';
import type { Comment } from '@ferngate/domain/schemas/comment';
import { screen, waitFor } from '@testing-library/react-native';
import { CommentList } from '@/components/comments/comment-list';
import { RatingsSection } from '@/components/ratings/ratings-section';
import { NetworkError } from '@/lib/errors';
import type { Api } from '@/types/api';
import { createComment, createPage } from './support/community-fixtures';
import { createArea, createUser } from './support/fixtures';
import { fillField, selectRadio } from './support/form-steps';
import { pressButton, renderInScreen } from './support/render';

const member = createUser();
const unratedArea = createArea();
const ownComment = createComment({ areaId: unratedArea.id, userId: member.id, authorName: 'Ann' });
const otherComment = createComment({ areaId: unratedArea.id });

function renderComments({
  area = unratedArea,
  user = member,
  comments = [] as Comment[],
  api = {} as Partial<Api>,
} = {}) {
  return renderInScreen(<CommentList area={area} header={<RatingsSection area={area} />} />, {
    user,
    api: { listComments: async () => createPage(comments), ...api },
  });
}

describe('the Rate & Comment sheet', () => {
  test.each([
    ['Rate', 'Save rating', 'Choose 1 to 5 stars'],
    ['Comment', 'Post comment', 'Comment can’t be empty'],
  ])('opened from %s refuses an empty form', async (openLabel, submitLabel, expectedError) => {
    await renderComments();

    await pressButton(openLabel);
    await pressButton(submitLabel);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
  });

  test('sends stars as a rating and text as a comment', async () => {
    const { api } = await renderComments({
      api: {
        setRating: async () => ({ ratingAvg: 4, ratingCount: 1 }),
        createComment: async () => ownComment,
      },
    });

    await pressButton('Rate');
    await selectRadio('4 stars');
    await fillField(/^Your comment/, ownComment.text);
    await pressButton('Save rating');

    await screen.findByText('Rating saved');
    expect(api.setRating).toHaveBeenCalledWith(
      unratedArea.id,
      expect.objectContaining({ stars: 4 })
    );
    expect(api.createComment).toHaveBeenCalledWith(
      unratedArea.id,
      expect.objectContaining({ text: ownComment.text })
    );
  });

  test('keeps the text of a comment over the hourly limit', async () => {
    await renderComments({
      api: { createComment: () => Promise.reject(createRateLimitError('comments', 60)) },
    });

    await pressButton('Comment');
    await fillField('Your comment', 'Bring boots.');
    await pressButton('Post comment');

    expect(await screen.findByText('Slow down, try again later')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Bring boots.');
  });

  test('asks before it discards text', async () => {
    await renderComments();
    await pressButton('Comment');
    await fillField('Your comment', 'Bring boots.');

    await pressButton('Close');
    await pressButton('Keep writing');

    expect(await screen.findByLabelText('Your comment')).toHaveDisplayValue('Bring boots.');
  });

  test('does not offer to discard a comment that is being sent', async () => {
    await renderComments({ api: { createComment: () => new Promise(() => undefined) } });
    await pressButton('Comment');
    await fillField('Your comment', 'Bring boots.');
    await pressButton('Post comment');

    await pressButton('Close');

    await expect(screen.findByText('Discard what you wrote?')).rejects.toThrow();
  });

  test('removes the member’s rating', async () => {
    const area = createArea({
      myRating: 4,
      ratingAvg: 4,
      ratingCount: 1,
      ratingHistogram: [0, 0, 0, 1, 0],
    });
    const { api } = await renderComments({
      area,
      api: { deleteRating: async () => ({ ratingAvg: 0, ratingCount: 0 }) },
    });

    await pressButton('Rate');
    await pressButton('Remove my rating');

    await screen.findByText('Rating removed');
    expect(api.deleteRating.mock.lastCall?.[0]).toBe(area.id);
  });

  test('does not open for a suspended member', async () => {
    await renderComments({ user: { ...member, suspended: true } });

    await pressButton('Rate');

    expect(await screen.findByText(SUSPENDED_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByText('Rate & Comment')).toBeNull();
  });
});

describe('a comment', () => {
  test('that cannot reach the server is listed as pending', async () => {
    await renderComments({
      api: { createComment: () => Promise.reject(new NetworkError('unreachable')) },
    });

    await pressButton('Comment');
    await fillField('Your comment', 'Bring boots.');
    await pressButton('Post comment');

    await screen.findByText('Comment saved');
    expect(screen.getByText('Bring boots.')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });

  test('that is hidden is labelled for its author', async () => {
    await renderComments({ comments: [{ ...ownComment, status: 'hidden' }] });

    expect(await screen.findByText('Hidden from others')).toBeOnTheScreen();
  });

  test('is edited by its author', async () => {
    const { api } = await renderComments({
      comments: [ownComment],
      api: { updateComment: async (_id, text) => ({ ...ownComment, text }) },
    });

    await pressButton('Comment options: Ann');
    await pressButton('Edit');
    expect(await screen.findByLabelText('Your comment')).toHaveDisplayValue(ownComment.text);
    await fillField('Your comment', 'Dry in summer.');
    await pressButton('Save comment');

    await waitFor(() =>
      expect(api.updateComment).toHaveBeenCalledWith(ownComment.id, 'Dry in summer.')
    );
  });

  test('is deleted by its author after confirmation', async () => {
    const { api } = await renderComments({
      comments: [ownComment],
      api: { deleteComment: async () => undefined },
    });

    await pressButton('Comment options: Ann');
    await pressButton('Delete');
    await pressButton('Delete comment');

    await waitFor(() => expect(api.deleteComment).toHaveBeenCalledWith(ownComment.id));
  });

  test('is not reported without a reason', async () => {
    const { api } = await renderComments({ comments: [otherComment] });

    await pressButton('Comment options: Bob');
    await pressButton('Report');
    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
    expect(api.createReport).not.toHaveBeenCalled();
  });

  test('is reported on an empty form after an earlier report was discarded', async () => {
    await renderComments({ comments: [otherComment] });
    await pressButton('Comment options: Bob');
    await pressButton('Report');
    await selectRadio('Offensive');
    await fillField('Note (optional)', 'Rude');
    for (const name of ['Close', 'Keep writing', 'Close', 'Discard']) await pressButton(name);

    await pressButton('Comment options: Bob');
    await pressButton('Report');

    expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue('');
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  test('leaves the list when its author is blocked', async () => {
    const { api } = await renderComments({
      comments: [otherComment],
      api: { blockMember: async () => undefined },
    });
    await pressButton('Comment options: Bob');
    api.listComments.mockResolvedValue(createPage([]));

    await pressButton('Block Bob');

    expect(await screen.findByText(/^No comments yet/)).toBeOnTheScreen();
    expect(api.blockMember).toHaveBeenCalledWith(otherComment.userId);
  });
});
