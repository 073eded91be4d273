import type { AREA_TYPE_LABELS, ENTRANCE_KIND_LABELS } from '@ferngate/domain/labels';
import type { Size } from '@ferngate/domain/projection';
import type { AreaType } from '@ferngate/domain/schemas/area';
import type { LatLon } from '@ferngate/domain/schemas/common';
import type { EntranceKind } from '@ferngate/domain/schemas/entrance';
import type { Bbox, Outline } from '@ferngate/domain/schemas/geometry';
import type { ComponentType } from 'react';

export interface MapPolygon {
  id: string;
  outline: Outline;
  /** `#RRGGBB`, for the stroke and a translucent fill. */
  colour: string;
  isSelected?: boolean;
}

/** Drawn by `MarkerBadge`: a disc with `icon` or `text`, or a plain dot with neither. */
export interface MapMarker {
  id: string;
  position: LatLon;
  /** The accessible name. */
  label: string;
  /** `#RRGGBB`. */
  colour: string;
  icon?:
    | (typeof AREA_TYPE_LABELS)[AreaType]['icon']
    | (typeof ENTRANCE_KIND_LABELS)[EntranceKind]['icon'];
  text?: string;
  isSelected?: boolean;
  /** Without it, a tap on the marker is a tap on the map. */
  onPress?: () => void;
}

/** The map must be Web Mercator, north up and not tilted. See docs/providers.md. */
export interface MapViewProps {
  size: Size;
  /** The viewport to show. It has the proportions of `size`, and its longitudes may pass ±180. */
  bbox: Bbox;
  polygons: readonly MapPolygon[];
  /** The most important come first, for a map that thins out overlapping markers. */
  markers: readonly MapMarker[];
  /** False for a figure, which takes no gestures. */
  isInteractive: boolean;
  /** False in the editors, where two quick taps are two corners. */
  isDoubleTapZoomEnabled: boolean;
  onPress?: (position: LatLon) => void;
  onLongPress?: (position: LatLon) => void;
  /** Call on each frame of a movement, so that the editor's overlay follows the map. */
  onViewportMove?: (bbox: Bbox) => void;
  /** Call once when a movement that the user started has ended. */
  onViewportChange?: (bbox: Bbox) => void;
}

export type MapView = ComponentType<MapViewProps>;
