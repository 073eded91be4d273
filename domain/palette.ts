/** Colours by role and by area type, for the app's theme and the site's stylesheet. */
const light = {
  background: '#F7F6F1',
  foreground: '#17231C',
  card: '#FFFFFF',
  primary: '#1F6B45',
  'primary-foreground': '#FFFFFF',
  muted: '#ECEBE3',
  'muted-foreground': '#556259',
  border: '#DDDCD2',
  destructive: '#B3261E',
  star: '#A86400',
  forest: '#1F6B45',
  meadow: '#66700F',
  water: '#176A94',
  rock: '#6B6055',
  park: '#3B7520',
  reserve: '#0E6E68',
  other: '#7A5498',
};

export type ColourRole = keyof typeof light;
export type Palette = Record<ColourRole, string>;

const dark: Palette = {
  background: '#101713',
  foreground: '#EDF2EC',
  card: '#19231D',
  primary: '#74CF9B',
  'primary-foreground': '#0B1F14',
  muted: '#222E27',
  'muted-foreground': '#A3B2A7',
  border: '#2E3C33',
  destructive: '#FF9A90',
  star: '#F2B84B',
  forest: '#74CF9B',
  meadow: '#CBD66A',
  water: '#7CC4EB',
  rock: '#C4B8AB',
  park: '#9FD77F',
  reserve: '#6ED3CA',
  other: '#C9A8E4',
};

export const PALETTES: Record<'light' | 'dark', Palette> = { light, dark };
