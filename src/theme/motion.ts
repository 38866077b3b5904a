/** For Reanimated animations, which the system's Reduce Motion setting disables by default. */
export const DURATIONS_MS = { short: 160, medium: 240, long: 480 } as const;
