import { ApiError } from '@ferngate/domain/errors';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { shareFile } from '@/services/share-file';
import { setLinkSession } from '@/store/link-session-store';
import { CASE_AUTHOR, createComment, createPage } from './support/community-fixtures';
import { createArea, createUser } from './support/fixtures';
import { fillField } from './support/form-steps';
import { pressButton, renderApp } from './support/render';

jest.mock('@/services/share-file', () => ({
  shareFile: jest.fn(),
  deleteSharedFiles: async () => undefined,
}));

const user = createUser({ hasPassword: true });
const NEW_PASSWORD = 'heron bracken footbridge';

beforeEach(() => setLinkSession(false));

test('a visitor can open the rules, the privacy page and the contact address', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { api } = await renderApp({
    tab: 'Profile',
    api: { getAbout: async () => ({ contactEmail: 'help@example.org' }) },
  });

  for (const name of ['Community rules', 'Privacy', 'Contact us']) await pressButton(name);

  expect(openUrl.mock.calls.flat()).toEqual([
    `${api.baseUrl}/terms`,
    `${api.baseUrl}/privacy`,
    'mailto:help@example.org',
  ]);
});

test('a member suspended since sign-in is told, and is offered no account edits', async () => {
  await renderApp({
    tab: 'Profile',
    user,
    api: { getAccount: async () => ({ ...user, suspended: true }) },
  });

  expect(await screen.findByText(/^Your account is suspended/)).toBeOnTheScreen();
  expect(screen.queryByText('Change name')).toBeNull();
  expect(screen.getByText('Delete account')).toBeOnTheScreen();
});

test('a changed name shows on Profile', async () => {
  let account = user;
  await renderApp({
    tab: 'Profile',
    user,
    api: {
      getAccount: async () => account,
      async updateAccount(update) {
        account = { ...account, ...update };
        return account;
      },
    },
  });
  await pressButton('Change name');

  await fillField('Display name', 'Annabel');
  await pressButton('Save name');

  expect(await screen.findByText('Annabel')).toBeOnTheScreen();
});

test('a password change sends the current password', async () => {
  const { api } = await renderApp({
    user,
    route: { name: 'AccountPassword' },
    api: { setPassword: async () => undefined },
  });

  await fillField('Current password', 'the old password');
  await fillField('New password', NEW_PASSWORD);
  await pressButton('Save password');

  await screen.findByText('Password saved');
  expect(api.setPassword).toHaveBeenCalledWith({
    currentPassword: 'the old password',
    password: NEW_PASSWORD,
  });
});

test('the current password is requested once a link sign-in is too old', async () => {
  const error = new ApiError(403, { code: 'reauthentication_required', message: 'Sign in again' });
  setLinkSession(true);
  await renderApp({
    user,
    route: { name: 'AccountPassword' },
    api: { setPassword: () => Promise.reject(error) },
  });
  await fillField('New password', NEW_PASSWORD);
  expect(screen.queryByLabelText('Current password')).toBeNull();

  await pressButton('Save password');

  expect(await screen.findByLabelText('Current password')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});

test('My areas labels a hidden area', async () => {
  const listMyAreas = async () => createPage([createArea({ status: 'hidden' })]);
  await renderApp({ user, route: { name: 'MyAreas' }, api: { listMyAreas } });

  expect(await screen.findByRole('button', { name: 'Castle Beechwood' })).toHaveTextContent(
    /Hidden from others/
  );
});

test('My comments lists a comment whose area is hidden', async () => {
  const comment = createComment({ userId: user.id, areaName: null });
  await renderApp({
    user,
    route: { name: 'MyComments' },
    api: { listMyComments: async () => createPage([comment]) },
  });

  expect(await screen.findByText(comment.text)).toBeOnTheScreen();
  expect(screen.getByText('Area no longer available')).toBeOnTheScreen();
});

test('an unblocked member leaves the list', async () => {
  const blockedMember = { userId: CASE_AUTHOR.id, displayName: 'Bob' };
  const listBlocks = jest
    .fn()
    .mockResolvedValueOnce(createPage([blockedMember]))
    .mockResolvedValue(createPage([]));
  const { api } = await renderApp({
    user,
    route: { name: 'BlockedMembers' },
    api: { listBlocks, unblockMember: async () => undefined },
  });

  await pressButton('Unblock Bob');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  expect(api.unblockMember).toHaveBeenCalledWith(blockedMember.userId);
});

test('the copy of a member’s data is shared as JSON', async () => {
  const exportAccount = jest.fn().mockResolvedValue({ user });
  await renderApp({ tab: 'Profile', user, api: { exportAccount } });

  await pressButton('Get a copy of my data');

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(JSON.parse(jest.mocked(shareFile).mock.lastCall?.[0].content ?? '')).toEqual({ user });
});

test('an account is deleted with its comments when the member asks for that', async () => {
  const { api, tokenStore } = await renderApp({
    user,
    route: { name: 'DeleteAccount' },
    api: { deleteAccount: async () => undefined },
  });

  fireEvent.press(await screen.findByRole('switch', { name: 'Also delete my comments' }));
  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await screen.findByText('Your account is deleted');
  expect(api.deleteAccount).toHaveBeenCalledWith({ deleteComments: true });
  expect(tokenStore.deleteToken).toHaveBeenCalled();
});
