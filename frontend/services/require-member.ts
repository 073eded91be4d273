import { navigationRef } from '@/app/navigation-ref';
import { hasStatus } from '@/lib/errors';
import { getOwner, useSessionStore } from '@/store/session-store';

function getUserId(): string | undefined {
  return useSessionStore.getState().user?.id;
}

function isSignInOpen(): boolean {
  return navigationRef.getRootState()?.routes.some((route) => route.name === 'SignIn') ?? false;
}

/** Opens Sign-in for a visitor. Resolves, once it has closed, with whether they are signed in. */
export async function requireMember(): Promise<boolean> {
  if (getUserId()) return true;
  if (!navigationRef.isReady()) return false;

  if (!isSignInOpen()) navigationRef.navigate('SignIn');
  return new Promise((resolve) => {
    const unsubscribe = navigationRef.addListener('state', () => {
      if (isSignInOpen()) return;
      unsubscribe();
      resolve(getUserId() !== undefined);
    });
  });
}

/**
 * Runs a members' action, through Sign-in first or after a 401. Resolves with undefined if Sign-in
 * is dismissed, or if another member signs in than the one whose action it was.
 */
export async function runAsMember<Result>(
  action: (userId: string) => Promise<Result>
): Promise<Result | undefined> {
  // The session may have expired while its member filled in the form that `action` submits.
  const ownerId = getOwner(useSessionStore.getState())?.id;
  await requireMember();
  const userId = ownerId ?? getUserId();
  while (userId && userId === getUserId()) {
    try {
      return await action(userId);
    } catch (error) {
      if (!hasStatus(error, 401) || getUserId()) throw error;
      await requireMember();
    }
  }
  return undefined;
}
