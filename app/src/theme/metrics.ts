export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { badge: 12, field: 14, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const shadows = {
  card: '0 1px 2px rgba(11, 27, 43, 0.05)',
  floating: '0 6px 20px rgba(11, 27, 43, 0.16)',
} as const;

export const SCREEN_MARGIN = spacing.lg;
export const MIN_TOUCH_SIZE = 44;
