import type { LatLon } from '@ferngate/domain/schemas/common';

export interface SampleCentre extends LatLon {
  name: string;
}

/** Each has 4% of the sample within 100 km: 40,000 areas of a million. */
export const DENSE_CENTRES: readonly SampleCentre[] = [
  { name: 'Vaduz', lat: 47.14151, lon: 9.52154 },
  { name: 'Birmingham', lat: 52.48142, lon: -1.89983 },
  { name: 'Denver', lat: 39.73915, lon: -104.9847 },
  { name: 'Madrid', lat: 40.4165, lon: -3.70256 },
  { name: 'Canberra', lat: -35.28346, lon: 149.12807 },
];

/** Each has 0.02% of the sample within 100 km: 200 areas of a million. */
export const SPARSE_CENTRES: readonly SampleCentre[] = [
  { name: 'Alice Springs', lat: -23.69748, lon: 133.88362 },
  { name: 'Kiruna', lat: 67.85572, lon: 20.22513 },
  { name: 'Whitehorse', lat: 60.71611, lon: -135.05375 },
  { name: 'Maun', lat: -19.98333, lon: 23.41667 },
  { name: 'Esquel', lat: -42.91147, lon: -71.31947 },
];
