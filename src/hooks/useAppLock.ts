import { useCallback, useEffect, useRef, useState } from 'react';

import { runInBackground } from '../domain/scheduling';
import { useObservable } from './useObservable';
import { usePreferences } from './usePreferences';
import { useServices } from './useServices';

export interface AppLock {
  isLocked: boolean;
  /** Also true in the background, so that no frame of the ledger shows on return before the lock is decided. */
  isCovered: boolean;
  unlockApp(promptMessage: string): Promise<void>;
}

export function useAppLock(): AppLock {
  const { clock, deviceLock, lifecycle } = useServices();
  const { isLockEnabled, lockTimeoutSeconds } = usePreferences();
  const { status } = useObservable(lifecycle);
  const [needsAuthentication, setNeedsAuthentication] = useState(isLockEnabled);
  const isAuthenticatingRef = useRef(false);
  if (needsAuthentication && !isLockEnabled) setNeedsAuthentication(false);

  useEffect(() => runInBackground(deviceLock.setPreviewCovered(isLockEnabled)), [deviceLock, isLockEnabled]);

  useEffect(() => {
    if (!isLockEnabled) return undefined;
    let backgroundTime: number | undefined;
    return lifecycle.subscribe((state) => {
      const time = clock.getNow().getTime();
      // Android's passcode prompt puts the app in the background, which must not lock it again.
      if (state.status === 'background' && !isAuthenticatingRef.current) backgroundTime ??= time;
      if (state.status === 'background' || backgroundTime === undefined) return;
      // A negative duration means that the clock was set back.
      if (time < backgroundTime || time - backgroundTime >= lockTimeoutSeconds * 1000) setNeedsAuthentication(true);
      backgroundTime = undefined;
    });
  }, [clock, isLockEnabled, lifecycle, lockTimeoutSeconds]);

  const unlockApp = useCallback(
    async (promptMessage: string) => {
      if (isAuthenticatingRef.current) return;
      isAuthenticatingRef.current = true;
      try {
        // Removing the device's passcode takes that passcode, and must not shut the user out of the ledger.
        if (!(await deviceLock.isAvailable()) || (await deviceLock.authenticateUser(promptMessage)))
          setNeedsAuthentication(false);
      } finally {
        isAuthenticatingRef.current = false;
      }
    },
    [deviceLock],
  );

  return {
    isLocked: needsAuthentication,
    isCovered: needsAuthentication || (isLockEnabled && status === 'background'),
    unlockApp,
  };
}
