import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

export interface UnsavedChangesGuard {
  /** Whether the host tried to leave and has not answered yet. */
  isConfirming: boolean;
  discardChanges: () => void;
  keepEditing: () => void;
  /** Runs `navigate` without asking, for leaving after a save or a delete. */
  leave: (navigate: () => void) => void;
}

/** Holds back the header's back button, Android's back button and the iOS swipe while dirty. */
export function useUnsavedChangesGuard(isDirty: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  useEffect(() => {
    // `leave` may have pushed another screen, so new changes on this one need the guard again.
    if (isDirty) isLeavingRef.current = false;
  }, [isDirty]);

  return {
    isConfirming: blockedAction !== null,
    discardChanges: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    keepEditing: () => setBlockedAction(null),
    leave: (navigate) => {
      isLeavingRef.current = true;
      navigate();
    },
  };
}
