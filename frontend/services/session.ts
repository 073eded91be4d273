import { formatCount } from '@ferngate/domain/format';
import type { Session, User } from '@ferngate/domain/schemas/account';
import { askToConfirm } from '@/components/ui/confirm';
import { getDataLayer } from '@/services/active-data-layer';

const privateDataListeners = new Set<() => void>();

/** Registers a store that must forget its state at sign-out or a change of account. */
export function onPrivateDataCleared(listener: () => void): void {
  privateDataListeners.add(listener);
}

export function notifyPrivateDataCleared(): void {
  privateDataListeners.forEach((listener) => listener());
}

export function startSession(session: Session): Promise<void> {
  return getDataLayer().session.start(session);
}

export function updateSessionUser(user: User): void {
  getDataLayer().session.updateUser(user);
}

/** Fetches the member's name, role and suspension. Never rejects. */
export function refreshSessionUser(): Promise<void> {
  return getDataLayer().session.refreshUser();
}

/** Clears everything private from the phone, without asking. */
export function endSession(): Promise<void> {
  return getDataLayer().session.end();
}

/** Warns of unsent changes first. Resolves with false if the member stays signed in. */
export async function signOut(): Promise<boolean> {
  const { api, outbox } = getDataLayer();
  const unsentCount = outbox.state.getState().entries.length;
  const isConfirmed =
    unsentCount === 0 ||
    (await askToConfirm({
      title: 'Sign out with unsent changes?',
      message: `You have ${formatCount(unsentCount, 'unsent change')}, which will be lost if you sign out now.`,
      confirmLabel: 'Discard and sign out',
      cancelLabel: 'Stay signed in',
      destructive: true,
    }));
  if (!isConfirmed) return false;

  // Signing out must work offline. A token that the server never hears about expires unused.
  api.signOut().catch(() => undefined);
  await endSession();
  return true;
}
