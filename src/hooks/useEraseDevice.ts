import { createContext, useContext } from 'react';

export const EraseDeviceContext = createContext<(() => Promise<void>) | undefined>(undefined);

/** Returns the function that deletes everything that the app stores, and starts it again as a fresh install. */
export function useEraseDevice(): () => Promise<void> {
  const eraseDevice = useContext(EraseDeviceContext);
  if (!eraseDevice) throw new Error('useEraseDevice was called outside EraseDeviceContext');
  return eraseDevice;
}
