export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  section: 24,
  xl: 32,
} as const;

export type Space = keyof typeof space;

export const radius = {
  field: 8,
  button: 12,
  card: 16,
  dialog: 20,
  feature: 24,
  round: 999,
} as const;

export const sizes = {
  target: 44,
  field: 48,
  button: 52,
  search: 55,
  header: 60,
  tabBar: 60,
  icon: 20,
} as const;

export const widths = {
  /** Window widths at which the layout changes. */
  foldable: 600,
  tablet: 720,
  /** The widest that each kind of content grows. */
  dialog: 440,
  column: 640,
  wide: 1120,
} as const;

export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.04)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.09)',
  glow: '0 4px 14px rgba(255, 138, 60, 0.32)',
} as const;
