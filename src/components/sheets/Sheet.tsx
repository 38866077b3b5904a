import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactElement, useCallback, useContext, useSyncExternalStore } from 'react';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { SheetPortal } from './SheetProvider';

export interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
}

export type BaseSheetProps = Pick<SheetProps, 'isOpen' | 'title' | 'onClose'>;

/** Unlike React Navigation's `useIsFocused`, it also works outside a navigator, where it returns true. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removers = [navigation?.addListener('focus', onChange), navigation?.addListener('blur', onChange)];
      return () => removers.forEach((removeListener) => removeListener?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** A bottom sheet. Its children are mounted only while it is open and its screen is focused. */
export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactElement | null {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isScreenFocused = useIsScreenFocused();
  if (!isOpen || !isScreenFocused) return null;
  return (
    <SheetPortal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetPanel {...panelProps} />
        </NavigationRouteContext>
      </NavigationContext>
    </SheetPortal>
  );
}
