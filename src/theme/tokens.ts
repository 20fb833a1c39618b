export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  /** Between neighboring cards and controls. */
  gap: 10,
  md: 12,
  card: 14,
  lg: 16,
  summaryCard: 18,
  page: 20,
  xl: 24,
  xxl: 32,
} as const;

export type SpacingName = keyof typeof spacing;

export const radius = {
  small: 8,
  field: 14,
  tile: 14,
  button: 16,
  card: 20,
  summaryCard: 24,
  sheet: 28,
  full: 999,
} as const;

export const sizes = { touchTarget: 44, button: 54, floatingButton: 58, border: 1 } as const;

export const durationsMs = { short: 160, medium: 260, long: 600 } as const;
