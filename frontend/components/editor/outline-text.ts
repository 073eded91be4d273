import { formatCount, formatSize } from '@ferngate/domain/format';
import { measureSizeM2 } from '@ferngate/domain/geometry';
import { findOutlineViolation } from '@ferngate/domain/outline-rules';
import { getDraftPolygon } from '@/lib/outline-draft';
import type { OutlineDraft } from '@/types/area-draft';

/** Leaves the size out where it has no meaning, as for an outline that crosses itself. */
function appendSize(text: string, outline: OutlineDraft): string {
  const polygon = getDraftPolygon(outline);
  const code = findOutlineViolation(polygon)?.code;
  const hasSize = code === undefined || code === 'too_small' || code === 'too_large';
  return hasSize ? `${text} · ${formatSize(measureSizeM2(polygon))}` : text;
}

export function describeOutline(
  outline: OutlineDraft,
  selectedIndex: number | null
): { summary: string; hint: string } {
  if (outline.mode === 'circle') {
    return outline.centre
      ? { summary: appendSize('Circle', outline), hint: 'Tap the map to move the centre.' }
      : { summary: 'No centre yet', hint: 'Tap the middle of the area.' };
  }

  const vertexCount = outline.vertices.length;
  if (vertexCount === 0)
    return { summary: 'No corners yet', hint: 'Tap each corner of the area in turn.' };
  if (selectedIndex !== null) {
    return {
      summary: appendSize(`Corner ${selectedIndex + 1} of ${vertexCount}`, outline),
      hint: 'Tap the map to move it there.',
    };
  }
  return {
    summary: appendSize(formatCount(vertexCount, 'corner'), outline),
    hint: 'Tap to add a corner. Drag one to move it.',
  };
}

export function getLocateLabel(outline: OutlineDraft, selectedIndex: number | null): string {
  if (outline.mode === 'circle') return 'Put the centre where I stand';
  return selectedIndex === null ? 'Add a corner where I stand' : 'Put this corner where I stand';
}
