import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface LeaveGuard {
  /** The question, to render in the guarded screen. */
  leavePrompt: ReactNode;
  isLeaving: boolean;
  /** Lifts the guard, then calls `navigate`. */
  leaveScreen(navigate: () => void): void;
}

/**
 * Asks before any navigation, Android's back button included, discards unsaved changes. While
 * `closeMode` is given, going back calls it instead of leaving the screen.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean, closeMode?: () => void): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [exit, setExit] = useState<{ navigate(): void } | null>(null);

  const isGuarded = (hasUnsavedChanges || closeMode !== undefined) && !exit;
  usePreventRemove(isGuarded, closeMode ?? (({ data }) => setBlockedAction(data.action)));
  useEffect(() => exit?.navigate(), [exit]);

  function leaveScreen(navigate: () => void): void {
    setExit((currentExit) => currentExit ?? { navigate });
  }

  const leavePrompt = blockedAction && !exit && (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you changed here has not been saved."
      cancelTitle="Keep editing"
      confirmTitle="Discard"
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => leaveScreen(() => navigation.dispatch(blockedAction))}
    />
  );
  return { leavePrompt, isLeaving: exit !== null, leaveScreen };
}
