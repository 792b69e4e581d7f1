import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

export interface UnsavedChangesGuard {
  /** Whether the host tried to leave and has not answered yet. */
  isConfirming: boolean;
  discardChanges: () => void;
  keepEditing: () => void;
  /** Call it once the question is off the screen: iOS cannot pop a screen that shows a modal. */
  resumeNavigation: () => void;
  /** Runs `navigate` without asking, for leaving after a save or a delete. */
  navigateUnguarded: (navigate: () => void) => void;
}

/** Holds back the header's back button, Android's back button and the iOS swipe while dirty. */
export function useUnsavedChangesGuard(isDirty: boolean): UnsavedChangesGuard {
  // The screen's own `dispatch` names it as the source, and a parent stack then drops the action.
  const navigation = useNavigationContainerRef();
  const [isConfirming, setIsConfirming] = useState(false);
  const blockedActionRef = useRef<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
    } else {
      blockedActionRef.current = data.action;
      setIsConfirming(true);
    }
  });

  useEffect(() => {
    // `navigateUnguarded` may have pushed another screen, so new changes on this one need the guard again.
    if (isDirty) isLeavingRef.current = false;
  }, [isDirty]);

  return {
    isConfirming,
    discardChanges: () => setIsConfirming(false),
    keepEditing: () => {
      blockedActionRef.current = null;
      setIsConfirming(false);
    },
    resumeNavigation: () => {
      if (blockedActionRef.current && !isConfirming) navigation.dispatch(blockedActionRef.current);
    },
    navigateUnguarded: (navigate) => {
      isLeavingRef.current = true;
      navigate();
    },
  };
}
