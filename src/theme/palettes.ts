import type { Account } from '@arba/domain';

export type Look = Account['look'];

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info';

export interface Palette {
  name: 'night' | 'daylight' | 'dune' | 'glass' | 'dusk';
  isDark: boolean;
  page: string;
  /** The top of the gradient that fades into `page` behind each screen's header. */
  glow: string;
  card: string;
  inset: string;
  border: string;
  /** The outline of a field or a control, at 3:1 against its surroundings. */
  outline: string;
  text: string;
  quiet: string;
  accent: string;
  onAccent: string;
  scrim: string;
  court: { surface: string; line: string; text: string };
  tones: Record<Tone, { fill: string; text: string }>;
}

const DARK_BASE = { isDark: true, scrim: '#00000080' };
const LIGHT_BASE = { isDark: false, scrim: '#00000080' };

const DARK_TONES = {
  success: { fill: '#0f2d1a', text: '#6ee7b7' },
  warning: { fill: '#2d2000', text: '#fbbf24' },
  danger: { fill: '#2d1414', text: '#fb8f8f' },
  info: { fill: '#101f3d', text: '#93c5fd' },
};

const LIGHT_TONES = {
  success: { fill: '#e0f4e6', text: '#166534' },
  warning: { fill: '#fdf0cd', text: '#854d0e' },
  danger: { fill: '#fde6e4', text: '#b01c1c' },
  info: { fill: '#e3edfd', text: '#1d4ed8' },
};

export const DEFAULT_LOOK: Look = 1;

export const PALETTES: Record<Look, Palette> = {
  1: {
    ...DARK_BASE,
    name: 'night',
    page: '#1a1a2e',
    glow: '#12353c',
    card: '#16213e',
    inset: '#0f1627',
    border: '#2a2a4a',
    outline: '#7d7da4',
    text: '#e8e8f5',
    quiet: '#a0a0c0',
    accent: '#25b888',
    onAccent: '#04140f',
    court: { surface: '#0e3d33', line: '#4fae90', text: '#e6fff6' },
    tones: {
      ...DARK_TONES,
      neutral: { fill: '#0f1627', text: '#b8b8d4' },
      accent: { fill: '#0d2520', text: '#3fd4a2' },
    },
  },
  2: {
    ...LIGHT_BASE,
    name: 'daylight',
    page: '#f8f9fc',
    glow: '#d9f1e8',
    card: '#ffffff',
    inset: '#f0f2f8',
    border: '#e2e4ed',
    outline: '#788092',
    text: '#1a1a2e',
    quiet: '#596070',
    accent: '#0b7553',
    onAccent: '#ffffff',
    court: { surface: '#d3efe3', line: '#3d9677', text: '#0a3d2d' },
    tones: {
      ...LIGHT_TONES,
      neutral: { fill: '#f0f2f8', text: '#4b5262' },
      accent: { fill: '#e6f5f0', text: '#0a6e4e' },
    },
  },
  3: {
    ...LIGHT_BASE,
    name: 'dune',
    page: '#f8f0e1',
    glow: '#f6dbb0',
    card: '#fffaf0',
    inset: '#f2e7d2',
    border: '#e5d5b8',
    outline: '#8a7452',
    text: '#33240f',
    quiet: '#68553a',
    accent: '#9c4312',
    onAccent: '#ffffff',
    court: { surface: '#f1d6b0', line: '#a9662f', text: '#45230a' },
    tones: {
      ...LIGHT_TONES,
      neutral: { fill: '#f2e7d2', text: '#5c4a30' },
      accent: { fill: '#fbe5cf', text: '#943e0f' },
    },
  },
  4: {
    ...DARK_BASE,
    name: 'glass',
    page: '#071c3a',
    glow: '#0a3573',
    card: '#0d2a52',
    inset: '#05152d',
    border: '#1c3f70',
    outline: '#5f86bb',
    text: '#edf4ff',
    quiet: '#a3bde0',
    accent: '#e2f04b',
    onAccent: '#141a02',
    court: { surface: '#14509e', line: '#b7d5ff', text: '#ffffff' },
    tones: {
      ...DARK_TONES,
      neutral: { fill: '#05152d', text: '#b9cfee' },
      accent: { fill: '#12417f', text: '#e2f04b' },
    },
  },
  5: {
    ...DARK_BASE,
    name: 'dusk',
    page: '#22122b',
    glow: '#4f1d42',
    card: '#311a3c',
    inset: '#190c21',
    border: '#472a55',
    outline: '#93709f',
    text: '#f8ecf6',
    quiet: '#c3a5c9',
    accent: '#ff8f73',
    onAccent: '#2b0b04',
    court: { surface: '#57255a', line: '#d98fb5', text: '#fff0f7' },
    tones: {
      ...DARK_TONES,
      neutral: { fill: '#190c21', text: '#d3b9d8' },
      accent: { fill: '#3a1716', text: '#ffa28a' },
    },
  },
};
