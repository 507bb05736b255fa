/** Colours that stay the same in both palettes, for artwork and QR codes. */
export const brand = {
  orange: '#FF8A3C',
  amber: '#FFAB40',
  flame: '#FF6D00',
  crimson: '#D50000',
  wine: '#8E0000',
  peach: '#FACAB4',
  cream: '#FFF3EB',
  ink: '#1F1F1F',
  night: '#0E110F',
  shade: '#2B0500',
  white: '#FFFFFF',
} as const;

export const chartColors = [
  brand.amber,
  brand.flame,
  brand.crimson,
  brand.wine,
] as const;

export type Tone =
  'neutral' | 'brand' | 'success' | 'info' | 'danger' | 'waiting';

const lightTones: Record<Tone, {text: string; fill: string}> = {
  neutral: {text: '#555555', fill: '#F0F0F0'},
  brand: {text: '#BD4B00', fill: '#FFF3EB'},
  success: {text: '#2E7D32', fill: '#E8F5E9'},
  info: {text: '#1565C0', fill: '#E3F2FD'},
  danger: {text: '#C62828', fill: '#FFEBEE'},
  waiting: {text: '#BD4B00', fill: '#FFF3E0'},
};

const light = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  sheet: '#FFFFFF',
  inset: '#FAFAFA',
  checkout: '#F8F9FA',
  quiet: '#F5F5F5',
  handle: '#E0E0E0',
  scrim: 'rgba(14, 17, 15, 0.55)',

  heading: '#1F1F1F',
  body: '#333333',
  muted: '#666666',

  brand: '#FF8A3C',
  onBrand: '#1F1F1F',
  brandVeil: 'rgba(255, 255, 255, 0.35)',
  brandText: '#BD4B00',
  iconTile: '#FFF3EB',
  selected: '#FFF5EB',
  badge: '#FFF0E0',
  badgeEdge: '#FFD2B3',
  warmEdge: '#FFE0CC',
  blob: '#FACAB4',
  blobDeep: '#FCC0A6',

  divider: '#F0F0F0',
  cardEdge: '#EDEDED',
  fieldEdge: '#E0E0E0',
  controlEdge: '#8F8F8F',

  pay: '#1E232C',
  onPay: '#FFFFFF',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  tones: lightTones,
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0E110F',
  card: '#1A1D1B',
  sheet: '#121212',
  inset: '#151816',
  checkout: '#0E110F',
  quiet: '#2A2C2B',
  handle: '#2A2A2A',
  scrim: 'rgba(0, 0, 0, 0.72)',

  heading: '#FFFFFF',
  body: '#E6E6E6',
  muted: '#9C9C9C',

  brand: '#FF8A3C',
  onBrand: '#1F1F1F',
  brandVeil: 'rgba(255, 255, 255, 0.35)',
  brandText: '#FF9F5E',
  iconTile: '#33241A',
  selected: '#2A1F16',
  badge: '#33241A',
  badgeEdge: '#6B4123',
  warmEdge: '#45301F',
  blob: '#2A1F16',
  blobDeep: '#3A2718',

  divider: '#262927',
  cardEdge: '#2A2D2B',
  fieldEdge: '#3D403E',
  controlEdge: '#7A7D7B',

  pay: '#FFFFFF',
  onPay: '#1E232C',
  danger: '#FF8A80',
  onDanger: '#1F1F1F',
  tones: {
    neutral: {text: '#C4C4C4', fill: '#2A2C2B'},
    brand: {text: '#FF9F5E', fill: '#33241A'},
    success: {text: '#81D58A', fill: '#172B1B'},
    info: {text: '#8AC2FF', fill: '#15263A'},
    danger: {text: '#FF8A80', fill: '#381A1A'},
    waiting: {text: '#FFC266', fill: '#332813'},
  },
};

export const palettes = {light, dark};

export type Scheme = keyof typeof palettes;
