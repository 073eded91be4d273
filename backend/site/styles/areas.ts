/** The search form, result cards and the area page. */
export const AREA_STYLES = /* CSS */ `
.hero { padding-top: clamp(0.5rem, 4vw, 3rem); }
.hero h1 { font-size: clamp(2rem, 7vw, 3.5rem); }
.search-fields { display: grid; grid-template-columns: 3fr 2fr; gap: 0.75rem; align-items: start; }
.search-fields > :is(:first-child, :last-child) { grid-column: 1 / -1; }
.filter-fields { display: grid; grid-template-columns: repeat(auto-fit, minmax(8rem, 14rem)); gap: 0.75rem; }
summary { padding-block: 0.75rem; color: var(--primary); font-size: 0.875rem; font-weight: 600; cursor: pointer; }
.search-form { padding-bottom: 0.25rem; }
.search-form details[open] { padding-bottom: 0.75rem; }
.pager { justify-content: center; gap: 1rem; }

.cards { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(20rem, 100%), 1fr)); gap: 0.75rem; }
.area-card { position: relative; display: flex; align-items: center; gap: 0.75rem; padding: 0.75rem; }
.area-card:hover { border-color: var(--tint); }
.area-card > div { flex: 1; }
.area-card a { color: inherit; font-weight: 600; text-decoration: none; }
.area-card a::after { content: ''; position: absolute; inset: 0; }
.area-card .row { flex-wrap: nowrap; gap: 0.25rem; }
.area-card .row > :first-child { flex: 1; }
.sketch { flex: none; border-radius: 12px; background: color-mix(in srgb, var(--tint) 12%, transparent); }
.outline {
  fill: var(--tint); fill-opacity: 0.24; fill-rule: evenodd;
  stroke: var(--tint); stroke-width: 1.5; stroke-linejoin: round;
}
.type-name { color: var(--tint); font-weight: 600; }
.rating strong { color: var(--foreground); }
.rating .icon { color: var(--star); }

.area { display: grid; gap: 2rem; align-items: start; }
.actions > * { flex: 1 0 auto; }
.figure { display: block; width: 100%; border-radius: 16px; background: var(--muted); font-size: 12px; }
.figure .grid { stroke: var(--border); stroke-width: 0.7; }
.figure .marker circle { fill: var(--tint); stroke: var(--card); stroke-width: 2; }
.figure .marker text { fill: var(--primary-foreground); font-weight: 600; text-anchor: middle; }
.figure .leader { fill: var(--tint); stroke: var(--tint); }
.figure .legend { fill: var(--muted-foreground); }
.divided { padding-block: 0; list-style: none; }
.divided > li { padding-block: 0.75rem; }
.divided > li + li { border-top: 1px solid var(--border); }
.entrance { display: flex; align-items: center; gap: 0.75rem; }
.entrance > div { flex: 1; }
.entrance .link { flex: none; }
.coordinates { display: inline-block; }
.number {
  flex: none; width: 2rem; border-radius: 50%; background: var(--tint); color: var(--primary-foreground);
  font-size: 0.875rem; font-weight: 600; line-height: 2rem; text-align: center;
}
.ratings { display: flex; align-items: center; gap: 1.5rem; }
.score { font-size: 3rem; }
.histogram { flex: 1; font-variant-numeric: tabular-nums; }
.histogram li { display: grid; grid-template-columns: auto 1fr 2.5rem; align-items: center; gap: 0.5rem; }
.histogram svg { width: 100%; height: 6px; border-radius: 3px; background: var(--muted); fill: var(--star); }

@media screen and (max-width: 23rem) {
  .entrance .link { flex-direction: column; justify-content: center; gap: 0; }
  .area-card .row { flex-wrap: wrap; }
  .area-card .row > :first-child { flex-basis: 100%; }
}
@media screen and (min-width: 48rem) {
  .search-fields { grid-template-columns: 3fr 3fr 2fr auto; }
  .search-fields > :is(:first-child, :last-child) { grid-column: auto; }
  .search-fields > .button { margin-top: 1.5625rem; }
  .area { grid-template-columns: 1fr 1fr; }
  .area > .wide { grid-column: 1 / -1; }
}

@page { margin: 12mm; }
@media print {
  :root { font-size: 9pt; print-color-adjust: exact; }
  body { display: block; min-height: 0; background: none; line-height: 1.3; }
  main { padding-block: 0; }
  .site-footer, .link, .screen-only { display: none; }
  .area { gap: 1rem; }
  .overview { display: flow-root; }
  .overview > * { margin-bottom: 0.5rem; }
  .figure { float: right; width: 115mm; margin-left: 1.5rem; }
  .chip { min-height: 0; }
  .user-text { white-space: normal; }
  .entrances { columns: 3; padding-block: 0.5rem; }
  .entrances:has(> :nth-child(17)) { columns: 4; zoom: 0.7; }
  .entrances > .entrance { border: 0; padding-block: 0.25rem; break-inside: avoid; }
}
`;
