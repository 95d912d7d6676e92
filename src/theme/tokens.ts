export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 18, xl: 24, xxl: 32 } as const;

export const radii = { tile: 14, field: 16, card: 22, sheet: 30, pill: 999 } as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 2px 8px rgba(24, 33, 29, 0.06)',
  floating: '0 6px 20px rgba(24, 33, 29, 0.14)',
  sheet: '0 -8px 30px rgba(24, 33, 29, 0.13)',
} as const;

export const MIN_TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 60;
