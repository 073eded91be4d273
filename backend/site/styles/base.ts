import { PALETTES, type Palette } from '@ferngate/domain/palette';
import { AREA_TYPES } from '@ferngate/domain/schemas/area';

function declareColours(palette: Palette): string {
  return Object.entries(palette)
    .map(([role, colour]) => `--${role}: ${colour};`)
    .join(' ');
}

/** Colours, type, the page frame and form controls. `--tint` is the colour of the area in hand. */
export const BASE_STYLES = /* CSS */ `
:root { ${declareColours(PALETTES.light)} --tint: var(--primary); color-scheme: light; }
@media screen and (prefers-color-scheme: dark) {
  :root { ${declareColours(PALETTES.dark)} color-scheme: dark; }
}
${AREA_TYPES.map((type) => `.type-${type} { --tint: var(--${type}); }`).join('\n')}

* { box-sizing: border-box; margin: 0; min-width: 0; }
body {
  display: flex; flex-direction: column; min-height: 100vh;
  background: var(--background); color: var(--foreground);
  font: 1rem/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
h1, h2, .brand, .score { font-family: Fraunces, Georgia, serif; font-weight: 600; line-height: 1.2; }
h1 { font-size: clamp(1.75rem, 5vw, 2.5rem); }
h2 { font-size: 1.25rem; }
h3, strong, label, legend { font-size: inherit; font-weight: 600; }
a { color: var(--primary); text-underline-offset: 3px; }
:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }

.frame { width: 100%; max-width: 68rem; margin-inline: auto; padding-inline: 1rem; }
.site-header { justify-content: space-between; padding-block: 0.5rem; }
.brand { gap: 0.5rem; color: inherit; font-size: 1.375rem; }
.brand img { border-radius: 8px; }
.brand, .link { display: inline-flex; align-items: center; min-height: 44px; text-decoration: none; }
.link { gap: 0.25rem; font-size: 0.875rem; font-weight: 600; }
.link:hover { text-decoration: underline; }
main { flex: 1; padding-block: 1rem 3rem; }
.site-footer { border-top: 1px solid var(--border); padding-block: 0.5rem 1.25rem; }
.site-footer .row { gap: 0 1.5rem; }

.row { display: flex; flex-wrap: wrap; align-items: center; gap: 0.5rem; }
.stack { display: flex; flex-direction: column; gap: 0.75rem; }
.stack.loose { gap: 2rem; }
.plain { padding: 0; list-style: none; }
.muted { color: var(--muted-foreground); font-size: 0.875rem; }
.lead { max-width: 36rem; color: var(--muted-foreground); font-size: 1.125rem; }
.error { color: var(--destructive); font-size: 0.875rem; }
.user-text { white-space: pre-line; }
.prose { max-width: 42rem; }
.prose h2 { margin-top: 1rem; }
:is(.prose, .notice) :is(ul, ol) { padding-left: 1.25rem; }
:is(.prose, .notice) li + li { margin-top: 0.5rem; }
.icon { flex: none; width: 1.2em; height: 1.2em; vertical-align: -0.22em; fill: currentColor; }
.visually-hidden { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
.card { border: 1px solid var(--border); border-radius: 16px; padding: 1rem; background: var(--card); }
.notice { max-width: 30rem; margin: 2rem auto; padding: 1.5rem; gap: 1rem; }
.notice h1 { font-size: 1.75rem; }

.button {
  display: inline-flex; align-items: center; justify-content: center; gap: 0.5rem;
  min-height: 48px; border: 1px solid var(--primary); border-radius: 12px; padding: 0.5rem 1.25rem;
  background: var(--primary); color: var(--primary-foreground);
  font: inherit; font-weight: 600; text-decoration: none; cursor: pointer;
}
.button.secondary { border-color: var(--border); background: var(--card); color: var(--foreground); }
.button.destructive { border-color: var(--destructive); background: var(--destructive); }
.button:active { opacity: 0.8; }
.field { display: flex; flex-direction: column; gap: 0.25rem; }
.field label, legend { font-size: 0.875rem; }
.field input, .field select {
  width: 100%; min-height: 48px; border: 1px solid var(--muted-foreground); border-radius: 12px;
  padding: 0.5rem 0.75rem; background: var(--card); color: inherit; font: inherit;
}
.field select {
  appearance: none; padding-right: 1.75rem;
  background: conic-gradient(from -45deg at 50% 100%, currentColor 90deg, transparent 0)
    right 0.75rem center / 10px 5px no-repeat var(--card);
}
.field [aria-invalid='true'] { border-color: var(--destructive); }
::placeholder { color: var(--muted-foreground); }
fieldset { border: 0; padding: 0; }
legend { margin-bottom: 0.25rem; padding: 0; }
[type='checkbox'] { flex: none; width: 1.125rem; height: 1.125rem; accent-color: var(--primary); }
.option { display: flex; align-items: center; gap: 0.5rem; min-height: 44px; font-weight: 400; }
.chip {
  display: inline-flex; align-items: center; gap: 0.375rem; min-height: 36px;
  border: 1px solid var(--border); border-radius: 22px; padding: 0.25rem 0.75rem;
  background: var(--card); color: inherit; font-size: 0.875rem; font-weight: 400; text-decoration: none;
}
label.chip, a.chip { min-height: 44px; cursor: pointer; }
.chip:has(:checked) { border-color: var(--primary); color: var(--primary); }
`;
