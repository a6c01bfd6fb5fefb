import type { ReactElement } from 'react';
import { useUnblockUserMutation, type UserSummary } from '../../api/generated';
import { UserRow } from '../../components/friends/UserRow';
import { useToastedAction } from '../../components/friends/useToastedAction';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { StackHeader } from '../../primitives/headers';
import { Screen } from '../../primitives/Screen';
import { useToast } from '../../primitives/Toast';
import { UserList } from './UserList';

export function BlockedUsersScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Blocked people" />
      <UserList
        name="blocked"
        renderUser={user => <BlockedUserRow user={user} />}
        emptyState={
          <EmptyState
            icon="shield-account-outline"
            title="You haven’t blocked anyone"
            message="To block someone, open the menu on their profile."
          />
        }
      />
    </Screen>
  );
}

function BlockedUserRow({ user }: { user: UserSummary }): ReactElement {
  const showToast = useToast();
  const [unblockUser] = useUnblockUserMutation();
  const unblock = useToastedAction(async () => {
    await unblockUser({ userId: user.id }).unwrap();
    showToast(`Unblocked @${user.handle}. You can follow each other again.`);
  });
  return (
    <UserRow user={user}>
      <Button
        isCompact
        variant="neutral"
        label="Unblock"
        accessibilityLabel={`Unblock @${user.handle}`}
        isLoading={unblock.isRunning}
        onPress={unblock.run}
      />
    </UserRow>
  );
}
