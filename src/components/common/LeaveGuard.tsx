import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({
  message = 'They have not been saved.',
  ...props
}: {
  message?: string;
  onConfirm(): unknown;
  onClose(): void;
}) {
  return (
    <ConfirmDialog
      {...props}
      title="Discard your changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
    />
  );
}

interface LeaveGuard {
  /** Render it in the screen. */
  dialog: ReactNode;
  /** Call it after saving, before navigating away. */
  allowLeaving(): void;
}

/** Asks before the header's button, Android's back button or the iOS swipe leaves unsaved changes. */
export function useLeaveGuard(
  hasUnsavedChanges: boolean,
  { onDiscard, message }: { onDiscard?(): void; message?: string } = {},
): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isAllowedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function discardChanges(action: NavigationAction): void {
    onDiscard?.();
    navigation.dispatch(action);
  }

  return {
    dialog: blockedAction && (
      <DiscardDialog
        message={message}
        onConfirm={() => discardChanges(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
    allowLeaving() {
      isAllowedRef.current = true;
    },
  };
}
