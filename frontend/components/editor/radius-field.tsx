import { formatDistance } from '@ferngate/domain/format';
import { CIRCLE_RADIUS_M } from '@ferngate/domain/limits';
import type { ReactNode } from 'react';
import { SliderField } from '@/components/ui/slider-field';

// Roughly logarithmic: on a linear scale every small park would fall within the first few pixels.
const RADII_M = [1, 10, 100, 1000]
  .flatMap((magnitude) =>
    [10, 12, 15, 17, 20, 25, 30, 35, 40, 50, 60, 70, 80].map((factor) => factor * magnitude)
  )
  .filter((radiusM) => radiusM >= CIRCLE_RADIUS_M.min && radiusM <= CIRCLE_RADIUS_M.max);

function getRadiusM(index: number): number {
  return RADII_M[index] ?? CIRCLE_RADIUS_M.max;
}

interface RadiusFieldProps {
  radiusM: number;
  onSlide: (radiusM: number) => void;
  onChange: (radiusM: number) => void;
}

export function RadiusField({ radiusM, onSlide, onChange }: RadiusFieldProps): ReactNode {
  return (
    <SliderField
      label="Radius"
      value={RADII_M.findIndex((candidateM) => candidateM >= radiusM)}
      min={0}
      max={RADII_M.length - 1}
      step={1}
      formatValue={(index) => formatDistance(getRadiusM(index))}
      onSlide={(index) => onSlide(getRadiusM(index))}
      onChange={(index) => onChange(getRadiusM(index))}
    />
  );
}
