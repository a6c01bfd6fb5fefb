import type { ReactElement } from 'react';
import { formatError } from '../../formatters/errors';
import { ErrorMessage } from '../../primitives/ErrorMessage';
import { Column } from '../../primitives/layout';
import { SwitchRow } from '../../primitives/SwitchRow';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateProfile } from '../../store/profile';
import { selectUser } from '../../store/session';

/** It shows the server's state only: a privacy setting must not look on before it is. */
export function FollowApprovalSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(selectUser)?.requiresFollowApproval ?? false;
  const toggle = useAsyncAction(() =>
    dispatch(updateProfile({ requiresFollowApproval: !isOn })),
  );
  const explanation = isOn
    ? 'Turning this off lets in everyone who’s waiting'
    : 'Anyone can follow you right now';
  return (
    <Column $gap="sm">
      <SwitchRow
        icon="account-lock-outline"
        title="Approve new followers"
        subtitle={toggle.isRunning ? 'Saving…' : explanation}
        isOn={isOn}
        onChange={() => toggle.run()}
      />
      {toggle.error ? (
        <ErrorMessage message={formatError(toggle.error)} />
      ) : null}
    </Column>
  );
}
