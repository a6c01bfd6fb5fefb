import type { ReactElement } from 'react';
import { formatCount } from '../../formatters/counts';
import { ConfirmSheet } from '../../primitives/ConfirmSheet';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/session';
import { selectUnsyncedCount } from '../../store/shows/selectors';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

const SYNCED_WORDING = {
  title: 'Sign out?',
  message:
    'Your archive is safe in your account, and comes back when you sign in.',
  confirmLabel: 'Sign out',
};

function getUnsyncedWording(unsyncedCount: number): typeof SYNCED_WORDING {
  return {
    title: `${formatCount(unsyncedCount, 'change hasn’t', 'changes haven’t')} synced`,
    message:
      'Signing out now erases whatever is only on this phone. To keep it, stay signed in until you’re online and it has synced.',
    confirmLabel: 'Sign out and erase',
  };
}

export function SignOutSheet(sheetProps: SignOutSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const action = useAsyncAction(() => dispatch(signOut()));
  return (
    <ConfirmSheet
      {...sheetProps}
      {...(unsyncedCount > 0
        ? getUnsyncedWording(unsyncedCount)
        : SYNCED_WORDING)}
      cancelLabel="Stay signed in"
      isDestructive={unsyncedCount > 0}
      isLoading={action.isRunning}
      error={action.error ? 'Couldn’t sign you out. Please try again.' : null}
      onConfirm={action.run}
    />
  );
}
