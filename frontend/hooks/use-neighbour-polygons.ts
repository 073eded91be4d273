import type { Bbox } from '@ferngate/domain/schemas/geometry';
import { areaFilterSchema } from '@ferngate/domain/schemas/search';
import { usePalette } from '@/hooks/use-palette';
import { useViewport } from '@/hooks/use-viewport';
import type { MapPolygon } from '@/types/map-view';

const EMPTY_FILTER = areaFilterSchema.parse({});

/** The other areas in `bbox`, in grey, so that the member sees what has been added already. */
export function useNeighbourPolygons(bbox: Bbox | null, excludedAreaId: string): MapPolygon[] {
  const palette = usePalette();
  const { viewport } = useViewport(bbox && { ...EMPTY_FILTER, bbox });
  return (viewport?.areas ?? [])
    .filter(({ id }) => id !== excludedAreaId)
    .map(({ id, geometry }) => ({ id, outline: geometry, colour: palette['muted-foreground'] }));
}
