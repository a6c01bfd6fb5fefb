import { useState, type ReactElement } from 'react';
import { Button } from '../../primitives/Button';
import { Column } from '../../primitives/layout';
import { TextField } from '../../primitives/TextField';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { requestCode } from '../../store/session';
import {
  formatAuthError,
  INVALID_EMAIL_MESSAGE,
  isTimeout,
} from './authErrors';

// The server decides what is valid; this only catches typing errors without a request.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

export function EmailForm(): ReactElement {
  const dispatch = useAppDispatch();
  const [email, setEmail] = useState('');
  const [isEmailInvalid, setIsEmailInvalid] = useState(false);
  const sendCode = useAsyncAction(() => dispatch(requestCode(email.trim())));
  const requestError = sendCode.error ? formatAuthError(sendCode.error) : null;

  function changeEmail(text: string): void {
    setEmail(text);
    setIsEmailInvalid(false);
    sendCode.clearError();
  }

  function submitEmail(): void {
    if (EMAIL_PATTERN.test(email.trim())) {
      sendCode.run();
    } else {
      setIsEmailInvalid(true);
    }
  }

  return (
    <Column $gap="md">
      <TextField
        label="Email address"
        placeholder="Email address"
        isLabelHidden
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        value={email}
        error={isEmailInvalid ? INVALID_EMAIL_MESSAGE : requestError}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
      />
      <Button
        variant="filled"
        label={isTimeout(sendCode.error) ? 'Retry' : 'Send me a code'}
        isLoading={sendCode.isRunning}
        onPress={submitEmail}
      />
    </Column>
  );
}
