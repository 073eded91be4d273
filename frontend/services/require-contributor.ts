import { SUSPENDED_MESSAGE } from '@ferngate/domain/permissions';
import { showToast } from '@/components/ui/toast';
import { requireMember } from '@/services/require-member';
import { useSessionStore } from '@/store/session-store';

/** Like `requireMember`, but stops a suspended member before they fill in a form. */
export async function requireContributor(): Promise<boolean> {
  if (!(await requireMember())) return false;
  if (!useSessionStore.getState().user?.suspended) return true;
  showToast({ message: SUSPENDED_MESSAGE });
  return false;
}
