import type { LatLon } from '@ferngate/domain/schemas/common';
import { create } from 'zustand';

export type PositionResult =
  { status: 'found'; position: LatLon } | { status: 'denied' | 'unavailable' };

interface PositionState {
  /** The outcome of the latest request, or `unknown` before the first has ended. */
  status: PositionResult['status'] | 'unknown';
  position: LatLon | null;
  isLocating: boolean;
}

/** The device's position. `services/location.ts` is its only writer. */
export const usePositionStore = create<PositionState>(() => ({
  status: 'unknown',
  position: null,
  isLocating: false,
}));
