import { formatCount } from '@ferngate/domain/format';
import type { Session, User } from '@ferngate/domain/schemas/account';
import { askToConfirm } from '@/components/ui/confirm';
import { showErrorToast } from '@/components/ui/error-toast';
import { getDataLayer } from '@/services/active-data-layer';
import { archiveDrafts, countDrafts, restoreArchivedDrafts } from '@/store/draft-store';
import { useSessionStore } from '@/store/session-store';

/** A member who did not sign out was not warned, so their drafts stay stored for their return. */
export async function startSession(session: Session): Promise<void> {
  const { user, expiredUser } = useSessionStore.getState();
  const ownerId = (user ?? expiredUser)?.id;
  if (ownerId && ownerId !== session.user.id) await archiveDrafts(ownerId).catch(showErrorToast);
  await getDataLayer().session.start(session);
  await restoreArchivedDrafts(session.user.id).catch(showErrorToast);
}

export function updateSessionUser(user: User): void {
  getDataLayer().session.updateUser(user);
}

/** Fetches the member's name, role and suspension. Never rejects. */
export function refreshSessionUser(): Promise<void> {
  return getDataLayer().session.refreshUser();
}

/** Clears everything private from the phone and closes the member's screens, without asking. */
export function endSession(): Promise<void> {
  return getDataLayer().session.end();
}

/** Warns of unsent changes and drafts first. Resolves with false if the member stays signed in. */
export async function signOut(): Promise<boolean> {
  const { outbox, session } = getDataLayer();
  const counts = {
    'unsent change': outbox.state.getState().entries.length,
    'area draft': countDrafts(),
  };
  const losses = Object.entries(counts).flatMap(([noun, count]) =>
    count > 0 ? formatCount(count, noun) : []
  );
  const isConfirmed =
    losses.length === 0 ||
    (await askToConfirm({
      title: 'Sign out with unsent changes?',
      message: `You have ${losses.join(' and ')}, which will be lost if you sign out now.`,
      confirmLabel: 'Discard and sign out',
      cancelLabel: 'Stay signed in',
      destructive: true,
    }));
  if (!isConfirmed) return false;

  await session.signOut();
  return true;
}
