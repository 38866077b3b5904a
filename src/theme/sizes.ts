export const SIZES = {
  touchTarget: 44,
  tile: 40,
  fieldRow: 52,
  listRow: 62,
  button: 54,
  floatingButton: 56,
  tabBar: 62,
} as const;
