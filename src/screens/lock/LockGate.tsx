import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppLock } from '../../hooks/useAppLock';
import { LockScreen } from './LockScreen';

/** Mounts `children` at the first unlock. A later lock takes them off the screen but keeps a half-filled form. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const lock = useAppLock();
  const [hasUnlocked, setHasUnlocked] = useState(!lock.isLocked);
  if (!hasUnlocked && !lock.isLocked) setHasUnlocked(true);

  return (
    <>
      {hasUnlocked && (
        <View aria-hidden={lock.isLocked} collapsable={false} style={[styles.content, lock.isLocked && styles.hidden]}>
          {children}
        </View>
      )}
      {lock.isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen lock={lock} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // With `display: 'none'`, iOS destroys the native views, including the navigation stack and scroll positions.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
