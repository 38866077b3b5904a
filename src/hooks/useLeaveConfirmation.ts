import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useCloseScreen } from './useCloseScreen';

export interface LeaveConfirmation {
  /** Leaves without asking, as after a save. `navigate` defaults to going back. */
  leaveScreen(navigate?: () => void): void;
  isConfirming: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
}

/** Blocks removal of the screen while `hasUnsavedChanges`. Pass the result to `LeaveConfirmationSheet`. */
export function useLeaveConfirmation(hasUnsavedChanges: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    leaveScreen(navigate = closeScreen) {
      isLeaveAllowedRef.current = true;
      navigate();
    },
    isConfirming: blockedAction !== undefined,
    confirmLeave() {
      setBlockedAction(undefined);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeave: () => setBlockedAction(undefined),
  };
}
