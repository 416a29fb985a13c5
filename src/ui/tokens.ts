const light = {
  ground: '#F5F1E8',
  surface: '#FFFDF8',
  hairline: '#DAD4C6',
  outline: '#77848A',
  ink: '#16242A',
  muted: '#4B5A60',
  /** The dark buttons and bars that float over the map, and what is drawn on them. */
  control: '#1F343C',
  onControl: '#FFFDF8',
  onControlMuted: '#C5D0D4',
  onControlAccent: '#FF9E5E',
  onControlPosition: '#8FC1FF',
  accent: '#B8430B',
  onAccent: '#FFFFFF',
  tint: '#FBDCC6',
  onTint: '#7A2A04',
  position: '#1D6FD6',
  good: '#1F6B45',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  scrim: 'rgba(22, 36, 42, 0.4)',
};
export type Colours = typeof light;

const dark: Colours = {
  ...light,
  ground: '#10191D',
  surface: '#1A272C',
  hairline: '#324249',
  outline: '#86949A',
  ink: '#F1EDE3',
  muted: '#AEBBC0',
  control: '#2A444E',
  accent: '#FF9E5E',
  onAccent: '#2B1102',
  tint: '#4D2A13',
  onTint: '#FFD3B5',
  position: '#8FC1FF',
  good: '#7FD3A4',
  danger: '#FF9C92',
  onDanger: '#3B0805',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const schemes = { light, dark };

/** What is drawn on a map. Sheets are paper-coloured in either theme, so these do not change. */
export const mapInk = {
  position: light.position,
  stale: light.outline,
  accent: light.accent,
  good: light.good,
  ink: light.ink,
  halo: '#FFFFFF',
};

/** The world outline around a sheet. */
export const worldInk = {
  light: { sea: '#D3E0E3', land: '#EAE5D8', border: '#B5AE9C' },
  dark: { sea: '#0C1519', land: '#1E2B30', border: '#46575E' },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { field: 12, card: 16, sheet: 24, round: 999 };
export const touch = { least: 48, walking: 56 };
export const font = { regular: 'Atkinson-Regular', bold: 'Atkinson-Bold' };
export const lifted = { boxShadow: '0 2px 8px rgba(16, 25, 29, 0.3)' };

/** Keeps a column readable on a tablet. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;
