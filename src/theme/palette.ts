/** The source of every colour, for Tailwind classes and SVG alike. */
export const DEFAULT_PALETTE = {
  // Surfaces
  page: '#0a0a0a',
  panel: '#171717',
  raised: '#262626',
  selected: '#404040',
  outline: '#262626',
  input: '#000000',
  translucent: '#171717d9',
  // Text
  primary: '#ffffff',
  secondary: '#d1d5db',
  muted: '#9ca3af',
  // Actions and status
  button: '#166534',
  accent: '#4ade80',
  destructive: '#991b1b',
  error: '#f87171',
  warning: '#fbbf24',
  horizon: '#88ad75',
  // Bodies
  sun: '#fbbf24',
  moon: '#cbd5e1',
  core: '#ee7777',
  // Light phases
  day: '#7dd3fc',
  golden: '#f59e0b',
  blue: '#2563eb',
  nautical: '#1e3a8a',
  astronomical: '#172554',
  dark: '#000000',
  // Milky Way score
  scoreLow: '#171717',
  scoreHigh: '#15803d',
};

export type Palette = typeof DEFAULT_PALETTE;

export type ColorToken = keyof Palette;

/**
 * No green or blue component. Pure red on black has a contrast of only 5.25:1,
 * so all text is near full red and the surfaces behind it are near black.
 */
export const RED_PALETTE: Palette = {
  page: '#000000',
  panel: '#140000',
  raised: '#220000',
  selected: '#360000',
  outline: '#4d0000',
  input: '#000000',
  translucent: '#140000e6',
  primary: '#ff0000',
  secondary: '#fa0000',
  muted: '#f50000',
  button: '#360000',
  accent: '#ff0000',
  destructive: '#360000',
  error: '#ff0000',
  warning: '#ff0000',
  horizon: '#a80000',
  sun: '#ff0000',
  moon: '#e60000',
  core: '#ff0000',
  day: '#b30000',
  golden: '#850000',
  blue: '#5c0000',
  nautical: '#3d0000',
  astronomical: '#240000',
  dark: '#000000',
  scoreLow: '#0a0000',
  scoreHigh: '#360000',
};
