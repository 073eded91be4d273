import { PALETTES } from '@ferngate/domain/palette';

/** Renders the app's icon, a fern frond over a gate, as an SVG document. */
export function renderLogo(): string {
  const { primary, background } = PALETTES.light;
  return (
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
      <rect width="64" height="64" rx="14" fill={primary} />
      <path
        d="M14 52C12 28 24 11 40 12c12 1 13 15 4 16-6 0-7-7-2-8M26 52V36m24 16V36M26 40h24M26 48h24"
        fill="none"
        stroke={background}
        stroke-width="3"
        stroke-linecap="round"
      />
    </svg>
  ).toString();
}
