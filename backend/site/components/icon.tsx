import {
  mdiBus,
  mdiCellphone,
  mdiDogSide,
  mdiDownload,
  mdiFlower,
  mdiGate,
  mdiHumanMaleFemale,
  mdiLeaf,
  mdiMagnify,
  mdiNavigationVariantOutline,
  mdiParking,
  mdiPineTree,
  mdiShieldOutline,
  mdiSlide,
  mdiStar,
  mdiSwim,
  mdiTablePicnic,
  mdiTerrain,
  mdiTicketOutline,
  mdiTree,
  mdiWalk,
  mdiWaves,
  mdiWheelchairAccessibility,
} from '@mdi/js';
import type { JSX } from 'hono/jsx/jsx-runtime';

const ICON_PATHS = {
  bus: mdiBus,
  cellphone: mdiCellphone,
  'dog-side': mdiDogSide,
  download: mdiDownload,
  flower: mdiFlower,
  gate: mdiGate,
  'human-male-female': mdiHumanMaleFemale,
  leaf: mdiLeaf,
  magnify: mdiMagnify,
  'navigation-variant-outline': mdiNavigationVariantOutline,
  parking: mdiParking,
  'pine-tree': mdiPineTree,
  'shield-outline': mdiShieldOutline,
  slide: mdiSlide,
  star: mdiStar,
  swim: mdiSwim,
  'table-picnic': mdiTablePicnic,
  terrain: mdiTerrain,
  'ticket-outline': mdiTicketOutline,
  tree: mdiTree,
  walk: mdiWalk,
  waves: mdiWaves,
  'wheelchair-accessibility': mdiWheelchairAccessibility,
};

export type IconName = keyof typeof ICON_PATHS;

/** Decorative unless it has a `label`. */
export function Icon({ name, label }: { name: IconName; label?: string }): JSX.Element {
  const semantics = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': 'true' };
  return (
    <svg class="icon" viewBox="0 0 24 24" {...semantics}>
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
