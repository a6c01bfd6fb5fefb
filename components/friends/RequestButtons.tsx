import type { ReactElement } from 'react';
import {
  useApproveFollowerMutation,
  useRemoveFollowerMutation,
  type UserSummary,
} from '../../api/generated';
import { Button } from '../../primitives/Button';
import { IconButton } from '../../primitives/IconButton';
import { Row } from '../../primitives/layout';
import { useToast } from '../../primitives/Toast';
import { useToastedAction } from './useToastedAction';

/** Answers the user's request to follow. */
export function RequestButtons({ user }: { user: UserSummary }): ReactElement {
  const showToast = useToast();
  const [approveFollower] = useApproveFollowerMutation();
  const [removeFollower] = useRemoveFollowerMutation();
  const approve = useToastedAction(async () => {
    await approveFollower({ userId: user.id }).unwrap();
    showToast(`@${user.handle} now follows you.`);
  });
  const decline = useToastedAction(async () => {
    await removeFollower({ userId: user.id }).unwrap();
    showToast('Request declined.');
  });
  return (
    <Row>
      <Button
        isCompact
        label="Approve"
        accessibilityLabel={`Approve @${user.handle}`}
        isLoading={approve.isRunning}
        isDisabled={decline.isRunning}
        onPress={approve.run}
      />
      <IconButton
        icon="close"
        color="textSecondary"
        label={`Decline @${user.handle}`}
        onPress={decline.run}
      />
    </Row>
  );
}
