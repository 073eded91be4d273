import { COMMUNITY_RULES } from '@ferngate/domain/community-rules';
import { createRuleError, createUnauthorizedError } from '@ferngate/domain/errors';
import type { RedeemRequest } from '@ferngate/domain/schemas/account';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { navigationRef } from '@/app/navigation-ref';
import { showToast } from '@/components/ui/toast';
import { NetworkError } from '@/lib/errors';
import { startSession } from '@/services/session';
import { deleteSharedFiles } from '@/services/share-file';
import { appStorage } from '@/services/storage/app-storage';
import { useSessionStore } from '@/store/session-store';
import type { Api } from '@/types/api';
import { tapMap } from './support/editor-steps';
import { createArea, createUser } from './support/fixtures';
import { fillField } from './support/form-steps';
import { pressButton, renderApp } from './support/render';

jest.mock('@/services/share-file', () => ({ deleteSharedFiles: jest.fn(async () => undefined) }));

const session = { token: 'new-token', user: createUser() };
const LINK_ROUTE = { name: 'SignIn', params: { token: 'link-token' } } as const;

function renderSignIn(api: Partial<Api> = {}) {
  return renderApp({
    route: { name: 'SignIn' },
    api: { requestSignInLink: async () => undefined, ...api },
  });
}

async function requestLink() {
  await fillField('E-mail address', session.user.email);
  await pressButton('E-mail me a link');
  await screen.findByText('Check your e-mail');
}

async function redeemAsNewAddress({ displayName }: RedeemRequest) {
  if (!displayName) throw createRuleError('displayName', 'Choose a name', 'name_required');
  return session;
}

function waitForSignInToClose() {
  return waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Search'));
}

test('a malformed address is refused without a request', async () => {
  const { api } = await renderSignIn();

  await fillField('E-mail address', 'ann.example.org');
  await pressButton('E-mail me a link');

  expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
  expect(api.requestSignInLink).not.toHaveBeenCalled();
});

test('a wrong code shows the refusal and stays in its field', async () => {
  await renderSignIn({
    redeemSignIn: () => Promise.reject(createUnauthorizedError('This code is wrong')),
  });
  await requestLink();

  await fillField('Code', '1234 5678');
  await pressButton('Continue');

  expect(await screen.findByText('This code is wrong')).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('1234 5678');
});

test('the back button returns from the code to the address', async () => {
  await renderSignIn();
  await requestLink();

  await act(async () => navigationRef.goBack());

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(session.user.email);
});

test('Close leaves Sign-in from a later step', async () => {
  await renderSignIn();
  await requestLink();

  await pressButton('Close');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Search');
});

test('a link that arrives while the app waits for a code is redeemed once', async () => {
  const { api, tokenStore } = await renderSignIn({ redeemSignIn: async () => session });
  await requestLink();

  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall ?? [];
  act(() => handleUrl?.({ url: 'ferngate://sign-in?token=link-token' }));

  await waitForSignInToClose();
  expect(api.redeemSignIn.mock.calls).toEqual([[{ token: 'link-token' }]]);
  expect(tokenStore.setToken).toHaveBeenCalledWith(session.token);
});

test('a link that opens the app offline can be retried', async () => {
  const redeemSignIn = jest
    .fn()
    .mockRejectedValueOnce(new NetworkError('unreachable'))
    .mockResolvedValue(session);
  await renderApp({ route: LINK_ROUTE, api: { redeemSignIn } });

  await pressButton('Retry');

  await waitForSignInToClose();
  expect(useSessionStore.getState().user).toEqual(session.user);
});

test('an expired link leads to the e-mail form', async () => {
  await renderApp({
    route: LINK_ROUTE,
    api: { redeemSignIn: () => Promise.reject(createUnauthorizedError()) },
  });

  await pressButton('Get a new link');

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('another account’s link does not replace the session without consent', async () => {
  const user = createUser({ email: 'bob@example.org' });
  await renderApp({ user, route: LINK_ROUTE, api: { redeemSignIn: async () => session } });

  await pressButton('Stay signed in');

  await waitForSignInToClose();
  expect(useSessionStore.getState().user).toEqual(user);
});

test('a first sign-in shows the rules, then sends the name and the offered password', async () => {
  const { api } = await renderApp({
    route: LINK_ROUTE,
    api: { redeemSignIn: redeemAsNewAddress, setPassword: async () => undefined },
  });
  expect(await screen.findByText(COMMUNITY_RULES[0])).toBeOnTheScreen();

  await fillField('Display name', ' Ann ');
  await fillField('Password (optional)', 'heron bracken footbridge');
  await pressButton('Accept the rules and join');

  await waitForSignInToClose();
  expect(api.redeemSignIn).toHaveBeenLastCalledWith({ token: 'link-token', displayName: 'Ann' });
  expect(api.setPassword).toHaveBeenCalledWith({ password: 'heron bracken footbridge' });
});

test('a short offered password is refused before the account is created', async () => {
  await renderApp({ route: LINK_ROUTE, api: { redeemSignIn: redeemAsNewAddress } });

  await fillField('Display name', 'Ann');
  await fillField('Password (optional)', 'heron');
  await pressButton('Accept the rules and join');

  expect(await screen.findByText('Password needs 12 to 128 characters')).toBeOnTheScreen();
  expect(useSessionStore.getState().user).toBeNull();
});

test('a password that the server refuses leaves the new member signed in to choose another', async () => {
  const setPassword = () =>
    Promise.reject(createRuleError('password', 'This password is too common'));
  await renderApp({ route: LINK_ROUTE, api: { redeemSignIn: redeemAsNewAddress, setPassword } });

  await fillField('Display name', 'Ann');
  await fillField('Password (optional)', 'password1234');
  await pressButton('Accept the rules and join');

  expect(await screen.findByText('This password is too common')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('password1234');
  expect(useSessionStore.getState().user).toEqual(session.user);
});

describe('after a session has expired', () => {
  const formerUser = createUser({ email: 'bob@example.org' });
  const area = createArea();
  const areaRoute = { name: 'AreaDetail', params: { areaId: area.id } } as const;

  async function renderAreaDetail() {
    const { api } = await renderApp({
      user: formerUser,
      route: areaRoute,
      api: { getArea: async () => area, saveFavourite: async () => null },
    });
    await screen.findByRole('button', { name: 'Comment' });
    return api;
  }

  function expireSession(api: jest.Mocked<Api>) {
    return act(async () => api.setListener.mock.lastCall?.[0]?.onTokenRejected({ isRead: false }));
  }

  test('the next member does not see a comment that was being typed', async () => {
    const api = await renderAreaDetail();
    await pressButton('Comment');
    await fillField('Your comment', 'Typed by Bob');
    await expireSession(api);

    await act(() => startSession(session));

    await pressButton('Comment');
    expect(await screen.findByLabelText('Your comment')).toHaveDisplayValue('');
  });

  test('the next member does not return to the former member’s editor', async () => {
    const { api } = await renderApp({
      user: formerUser,
      route: { name: 'AreaEditor', params: { start: area.centroid } },
      api: { requestSignInLink: async () => undefined, redeemSignIn: async () => session },
    });
    await tapMap(area.centroid);
    await expireSession(api);
    await act(async () => navigationRef.navigate('SignIn'));
    await requestLink();

    await fillField('Code', '12345678');
    await pressButton('Continue');

    await waitFor(() =>
      expect(navigationRef.getRootState()?.routes).toMatchObject([{ name: 'Tabs' }])
    );
  });

  test('the next member is not offered the former member’s Undo', async () => {
    await expireSession(await renderAreaDetail());
    act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress: jest.fn() } }));

    await act(() => startSession(session));

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  test('a heart that leads through Sign-in is saved for the next member', async () => {
    const api = await renderAreaDetail();
    await expireSession(api);
    await pressButton(`Add ${area.name} to favourites`);

    await act(() => startSession(session));
    await pressButton('Close');

    await waitFor(() => expect(api.saveFavourite).toHaveBeenCalledTimes(1));
  });

  test('Profile removes the member’s data from the phone without a sign-in', async () => {
    const { api } = await renderApp({ user: formerUser, tab: 'Profile' });
    await expireSession(api);
    jest.mocked(deleteSharedFiles).mockClear();

    await pressButton(/^Forget bob@example.org/);

    expect(await appStorage.listKeys('member/user')).toEqual([]);
    expect(deleteSharedFiles).toHaveBeenCalledTimes(1);
  });
});
