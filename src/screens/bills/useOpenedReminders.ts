export function useOpenedReminders(): void {}
