export const colours = {
  page: '#0f172a',
  signInPage: '#080f19',
  panel: '#1e293b',
  input: '#334155',
  border: '#64748b',
  text: '#f8fafc',
  mutedText: '#cbd5e1',
  placeholder: '#aab6c7',
  button: '#2563eb',
  link: '#7db5fb',
  activeTint: '#3b82f633',
  amber: '#fcd34d',
  danger: '#b91c1c',
  dangerText: '#fca5a5',
  /** Darkens whatever it lies on: tiles, badges and round buttons on a coloured card. */
  shade: '#00000040',
  backdrop: '#020617b3',
  start: '#22c55e',
  finish: '#ef4444',
  position: '#3b82f6',
} as const;

/** One colour for each kind of thing, on its card, header and line. */
export const kindColours = {
  recorded: { fill: '#166534', line: '#4ade80', gradient: ['#14532d', '#157a3b'] },
  downloaded: { fill: '#1e40af', line: '#60a5fa', gradient: ['#1e3a8a', '#1d4ed8'] },
  shared: { fill: '#5b21b6', line: '#c4b5fd', gradient: ['#4c1d95', '#6d28d9'] },
} as const;
export type Kind = keyof typeof kindColours;

/** What is drawn on a map, and the ground of the browser's own. */
export const mapColours = {
  land: '#131c2e',
  water: '#0c2a47',
  border: '#3b4a63',
  town: '#3345661c',
  grid: '#94a3b81a',
  cityName: '#cbd5e1',
  placeName: '#94a3b8',
  scaleGround: '#131c2e99',
  hiddenArea: '#cbd5e133',
  route: '#a78bfa',
  /** The other routes, while one is selected. */
  fadedRoute: '#a78bfa66',
  selectedRoute: '#ede9fe',
  pin: '#6d28d9',
  selectedPin: '#7c3aed',
} as const;

/** Backgrounds for the icon tiles in Settings. */
export const tileColours = {
  blue: '#2563eb',
  green: '#15803d',
  violet: '#7c3aed',
  amber: '#b45309',
  slate: '#475569',
  red: '#b91c1c',
} as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, round: 999 } as const;
export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24 } as const;

export const typography = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  cardTitle: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
} as const;

/** How far the user's setting enlarges each text. Titles grow less, as the phones' own do. */
export const maxFontScale: Record<keyof typeof typography, number> = {
  caption: 2,
  small: 2,
  body: 2,
  heading: 1.8,
  cardTitle: 1.5,
  title: 1.5,
};
/** The same for the bars that never scroll away, so that they leave room for the content. */
export const BAR_FONT_SCALE = 1.3;

/** The smallest thing that a thumb can hit. */
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 48;
/** In a wide window or on a tablet, the app keeps a phone-like column. */
export const COLUMN_WIDTH = 520;
