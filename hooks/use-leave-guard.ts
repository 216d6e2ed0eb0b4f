import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

/**
 * While `hasUnsavedInput`, holds back any navigation that removes the screen, including Android's back button
 * and the iOS back swipe, until the user confirms. Render a `DiscardDialog` with `dialogProps`.
 */
export function useLeaveGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isBypassedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isBypassedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    /** Call it before navigating away after a save or an explicit Cancel. */
    bypassGuard(): void {
      isBypassedRef.current = true;
    },
    dialogProps: {
      isOpen: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onConfirm: () => blockedAction && navigation.dispatch(blockedAction),
    },
  };
}
