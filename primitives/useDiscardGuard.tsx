import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuard {
  /** Render this in the screen. */
  discardSheet: ReactElement;
  /** Call before navigating away after a save. */
  allowLeaving: () => void;
}

/** Asks before any navigation, Android's Back included, removes a screen with unsaved edits. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    discardSheet: (
      <ConfirmSheet
        isOpen={blockedAction !== null}
        title="Discard your changes?"
        message="What you entered here hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
