export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { page: 4, chip: 8, button: 10, card: 12, sheet: 16 } as const;

export const DURATIONS_MS = { press: 100, stateChange: 200, movement: 280 } as const;

export const MIN_TOUCH_TARGET = 44;

export const DISABLED_OPACITY = 0.45;

/** The `boxShadow` of pages and covers. Nothing else has a shadow. */
export const PAGE_SHADOW = '0 1px 4px rgba(15, 23, 42, 0.18)';
