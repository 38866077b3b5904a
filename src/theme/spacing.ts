export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export type SpacingName = keyof typeof SPACING;

/** The distance between content and the screen's side edges. */
export const GUTTER = SPACING.lg;
