/** Surfaces are flat. Only elements that float above the content have a shadow. */
export const FLOATING_SHADOW = '0 6px 16px rgba(21, 17, 15, 0.28)';
