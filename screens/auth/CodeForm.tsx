import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { CODE_LENGTH, CodeField } from '../../components/fields/CodeField';
import { Button } from '../../primitives/Button';
import { ErrorMessage } from '../../primitives/ErrorMessage';
import { Column, WrappingRow } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { useToast } from '../../primitives/Toast';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import {
  cancelConfirmation,
  confirmCode,
  requestCode,
} from '../../store/session';
import { formatAuthError, isTimeout } from './authErrors';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_MS = 30_000;

interface CodeFormProps {
  email: string;
  sentAtMs: number;
  /** The code from the email's link, which is entered as if typed. */
  linkCode?: string;
}

export function CodeForm({
  email,
  sentAtMs,
  linkCode,
}: CodeFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const resendSecondCount = useCountdown(sentAtMs + RESEND_DELAY_MS);
  const confirm = useAsyncAction((enteredCode: string) =>
    dispatch(confirmCode({ email, code: enteredCode })),
  );
  const resend = useAsyncAction(async () => {
    changeCode('');
    await dispatch(requestCode(email));
    showToast('We sent you a new code.');
  });
  const error = confirm.error ?? resend.error;

  function changeCode(newCode: string): void {
    setCode(newCode);
    confirm.clearError();
    resend.clearError();
    if (newCode.length === CODE_LENGTH && newCode !== code) {
      confirm.run(newCode);
    }
  }

  const enterLinkCode = useEffectEvent(changeCode);
  useEffect(() => {
    if (linkCode) {
      enterLinkCode(linkCode);
    }
  }, [linkCode]);

  return (
    <Column $gap="md">
      <CodeField
        code={code}
        hasError={confirm.error !== null}
        onChange={changeCode}
      />
      {error ? <ErrorMessage message={formatAuthError(error)} /> : null}
      <Column>
        <Button
          variant="filled"
          label={isTimeout(confirm.error) ? 'Retry' : 'Confirm'}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={confirm.isRunning}
          onPress={() => confirm.run(code)}
        />
        <Links $gap="sm">
          {resendSecondCount > 0 ? (
            <Text variant="detailBold" color="textSecondary">
              Resend in 0:{String(resendSecondCount).padStart(2, '0')}
            </Text>
          ) : (
            <Button
              variant="link"
              label="Resend the code"
              isLoading={resend.isRunning}
              onPress={resend.run}
            />
          )}
          <Button
            variant="link"
            label="Use another email"
            onPress={() => dispatch(cancelConfirmation())}
          />
        </Links>
      </Column>
    </Column>
  );
}

const Links = styled(WrappingRow)`
  justify-content: space-between;
`;
