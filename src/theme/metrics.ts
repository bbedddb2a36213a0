export const SPACING = { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export type SpacingName = keyof typeof SPACING;

export const RADIUS = { small: 8, field: 12, card: 18, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** The width of the centred column on a wide screen. */
export const COLUMN_WIDTH = 640;

export const TOAST_DURATION_MS = 6_000;
