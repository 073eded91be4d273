import { CommonActions } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { navigationRef } from '@/app/navigation-ref';
import { showErrorToast } from '@/components/ui/error-toast';
import { hideToast } from '@/components/ui/toast';
import { deleteSharedFiles } from '@/services/share-file';
import { clearDrafts } from '@/store/draft-store';

function closeMemberScreens(): void {
  const state = navigationRef.isReady() && navigationRef.getRootState();
  if (!state) return;
  const routes = state.routes.flatMap((route) => {
    // A new key remounts the screen, which empties its sheets.
    if (route.name === 'AreaDetail') return { ...route, key: randomUUID() };
    return route.name === 'Tabs' || route.name === 'SignIn' ? route : [];
  });
  navigationRef.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
}

/** Clears what a member leaves outside the data layer: forms, drafts, an Undo and exported files. */
export function clearMemberState(): void {
  closeMemberScreens();
  clearDrafts();
  hideToast();
  deleteSharedFiles().catch(showErrorToast);
}
