export const RADII = { sm: 12, md: 16, lg: 24, full: 999 } as const;
