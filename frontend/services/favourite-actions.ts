import { showToast } from '@/components/ui/toast';
import { showErrorToast } from '@/components/ui/error-toast';
import { getDataLayer } from '@/services/active-data-layer';
import { readFavourites } from '@/services/cache/favourites-query';
import { applyFavouriteChanges, type ShownFavourite } from '@/services/outbox/apply-changes';
import {
  listPendingChanges,
  type AreaPreview,
  type FavouriteChange,
} from '@/services/outbox/change';
import { requireMember } from '@/services/require-member';
import { submitChange } from '@/services/submit-change';

function identifyArea({ areaId, area }: ShownFavourite): { areaId: string; areaName: string } {
  return { areaId, areaName: area?.name ?? 'Unavailable area' };
}

function buildUpdate(
  favourite: ShownFavourite,
  fields: { note?: string; mergedNotes?: string[]; after?: string | null }
): FavouriteChange {
  const preview = favourite.area ?? undefined;
  return { kind: 'saveFavourite', ...identifyArea(favourite), ...fields, preview };
}

/** For a change that has no form to show its error in. */
async function submitFavouriteChange(change: FavouriteChange): Promise<void> {
  await submitChange(change).catch(showErrorToast);
}

/** Signs in first, so that the area goes to whoever does so, even after another's session expired. */
export async function addFavourite(area: AreaPreview): Promise<void> {
  if (!(await requireMember())) return;
  await submitFavouriteChange({
    kind: 'saveFavourite',
    areaId: area.id,
    areaName: area.name,
    preview: area,
  });
}

/** `after` is the area to follow, or null for first. */
export function reorderFavourite(favourite: ShownFavourite, after: string | null): Promise<void> {
  return submitFavouriteChange(buildUpdate(favourite, { after }));
}

/** Resolves with false when Sign-in was dismissed, and rejects as `submitChange` does. */
export async function saveFavouriteNotes(
  favourite: ShownFavourite,
  notes: { note: string; mergedNotes?: string[] }
): Promise<boolean> {
  return (await submitChange(buildUpdate(favourite, notes))) !== 'cancelled';
}

/** Offers an Undo that restores the favourite's notes and position. */
export async function removeFavourite(areaId: string): Promise<void> {
  const dataLayer = getDataLayer();
  const stored = await readFavourites(dataLayer);
  const favourites = applyFavouriteChanges(
    stored,
    listPendingChanges(dataLayer.outbox.state.getState().entries)
  );
  const index = favourites.findIndex((favourite) => favourite.areaId === areaId);
  const favourite = favourites[index];
  if (!favourite) return;

  const { area, note, mergedNotes } = favourite;
  const after = favourites[index - 1]?.areaId ?? null;
  const removal = submitFavouriteChange({ kind: 'deleteFavourite', ...identifyArea(favourite) });
  // A hidden area takes no new favourites, so its removal cannot be undone.
  const undo = area && {
    label: 'Undo',
    onPress: () => submitFavouriteChange(buildUpdate(favourite, { note, mergedNotes, after })),
  };
  // Undo does not wait for a slow server. If the removal fails, its error replaces this toast.
  showToast({ message: 'Removed from favourites', action: undo ?? undefined });
  await removal;
}
