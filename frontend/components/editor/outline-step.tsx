import { movePoint, toLatLon } from '@ferngate/domain/geometry';
import { encloseCircle } from '@ferngate/domain/projection';
import type { LatLon } from '@ferngate/domain/schemas/common';
import { useRef, useState, type ReactNode } from 'react';
import { MapButton } from '@/components/map/map-button';
import type { MapSurfaceHandle } from '@/components/map/map-surface';
import { Button } from '@/components/ui/button';
import { useUndo } from '@/hooks/use-undo';
import {
  checkOutlineDraft,
  findInsertionIndex,
  insertVertex,
  moveVertex,
  removeVertex,
  splitEdge,
} from '@/lib/outline-draft';
import type { AreaDraft, OutlineDraft } from '@/types/area-draft';
import { MapForm, type MapFormProps } from './map-form';
import { OutlineModePicker } from './outline-mode-picker';
import { OutlineOverlay } from './outline-overlay';
import { describeOutline, getLocateLabel } from './outline-text';
import { RadiusField } from './radius-field';
import { NUDGE_DISTANCE_M, VertexToolbar } from './vertex-toolbar';

interface OutlineStepProps extends Pick<MapFormProps, 'banner' | 'header' | 'initialBbox'> {
  draft: AreaDraft;
  onChange: (outline: OutlineDraft) => void;
  onNext: () => void;
}

export function OutlineStep({
  draft,
  header,
  onChange,
  onNext,
  ...formProps
}: OutlineStepProps): ReactNode {
  const { outline } = draft;
  const mapRef = useRef<MapSurfaceHandle>(null);
  const { canUndo, commitChange, undoChange } = useUndo(outline, onChange);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  // The outline while a handle or the radius slider is dragged. It is stored only on release.
  const [previewOutline, setPreviewOutline] = useState<OutlineDraft | null>(null);
  const shownOutline = previewOutline ?? outline;
  const selectedVertex = selectedIndex === null ? undefined : outline.vertices[selectedIndex];
  const { isValid, error } = checkOutlineDraft(shownOutline);

  function commitOutline(changed: OutlineDraft, nextSelectedIndex: number | null = null): void {
    setSelectedIndex(nextSelectedIndex);
    setPreviewOutline(null);
    commitChange(changed);
  }

  function handleUndo(): void {
    setSelectedIndex(null);
    setPreviewOutline(null);
    undoChange();
  }

  function placePoint(point: LatLon): OutlineDraft {
    if (outline.mode === 'circle') return { ...outline, centre: point };
    if (selectedIndex !== null) return moveVertex(outline, selectedIndex, point);
    // A new outline is drawn in order. A saved one is refined, so the nearest edge takes the vertex.
    const index = draft.base ? findInsertionIndex(outline, point) : outline.vertices.length;
    return insertVertex(outline, index, point);
  }

  function commitRadius(radiusM: number): void {
    commitOutline({ ...outline, radiusM });
    if (outline.centre) mapRef.current?.showBbox(encloseCircle(outline.centre, 1.5 * radiusM));
  }

  return (
    <MapForm
      {...formProps}
      {...describeOutline(shownOutline, selectedIndex)}
      mapRef={mapRef}
      areaId={draft.areaId}
      error={error}
      header={
        <>
          {header}
          <OutlineModePicker
            value={outline.mode}
            onChange={(mode) => commitOutline({ ...outline, mode })}
          />
        </>
      }
      renderOverlay={(projection) => (
        <OutlineOverlay
          projection={projection}
          outline={outline}
          shownOutline={shownOutline}
          hasError={error !== undefined}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
          onPreview={setPreviewOutline}
          onChange={commitOutline}
        />
      )}
      controls={<MapButton icon="undo" label="Undo" disabled={!canUndo} onPress={handleUndo} />}
      locateLabel={getLocateLabel(outline, selectedIndex)}
      onPick={(point) => commitOutline(placePoint(point))}
      action={<Button label="Next: entrances" disabled={!isValid} onPress={onNext} />}>
      {outline.mode === 'circle' && (
        <RadiusField
          radiusM={outline.radiusM}
          onSlide={(radiusM) => setPreviewOutline({ ...outline, radiusM })}
          onChange={commitRadius}
        />
      )}
      {selectedIndex !== null && selectedVertex && (
        <VertexToolbar
          onNudge={(bearing) => {
            const point = movePoint(toLatLon(selectedVertex), NUDGE_DISTANCE_M, bearing);
            commitOutline(moveVertex(outline, selectedIndex, point), selectedIndex);
          }}
          onSplitEdge={() => commitOutline(splitEdge(outline, selectedIndex), selectedIndex + 1)}
          onRemove={() => commitOutline(removeVertex(outline, selectedIndex))}
        />
      )}
    </MapForm>
  );
}
