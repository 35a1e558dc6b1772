export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  badge: 8,
  row: 12,
  button: 14,
  tray: 16,
  card: 20,
  listCard: 24,
  round: 999,
} as const;

export const stroke = { hairline: 1, outline: 1.5 } as const;

export const opacity = { pressed: 0.7, disabled: 0.4 } as const;

/** Of animations, in milliseconds. */
export const duration = { enter: 260, exit: 180, celebration: 1100 } as const;

export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  /** Keeps lines readable on a tablet. */
  content: 600,
} as const;
