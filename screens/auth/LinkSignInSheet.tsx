import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../primitives/ConfirmSheet';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { confirmCode } from '../../store/session';
import type { ConfirmationLink } from '../routeParams';
import { formatAuthError } from './authErrors';

interface LinkSignInSheetProps extends ConfirmationLink {
  onClose: () => void;
}

/**
 * Asks before using a link that this phone did not request. Otherwise anyone
 * could sign the phone in to their own account by sending it a link.
 */
export function LinkSignInSheet({
  email,
  code,
  onClose,
}: LinkSignInSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const signIn = useAsyncAction(() => dispatch(confirmCode({ email, code })));
  return (
    <ConfirmSheet
      isOpen
      title="Is this your email?"
      message={`This link signs you in as ${email}.`}
      confirmLabel="Sign in"
      isDestructive={false}
      isLoading={signIn.isRunning}
      error={signIn.error ? formatAuthError(signIn.error) : null}
      onConfirm={signIn.run}
      onClose={onClose}
    />
  );
}
