import type { ReactElement } from 'react';
import {
  useBlockUserMutation,
  useRemoveFollowerMutation,
  type UserSummary,
} from '../../api/generated';
import { formatError } from '../../formatters/errors';
import { ConfirmSheet } from '../../primitives/ConfirmSheet';
import { IconButton } from '../../primitives/IconButton';
import { MenuSheet, type MenuAction } from '../../primitives/MenuSheet';
import { useToast } from '../../primitives/Toast';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useDisclosure, type Disclosure } from '../../primitives/useDisclosure';
import { ReportSheet } from './ReportSheet';

interface UserMenuProps {
  user: UserSummary;
  /** Makes the report about this show of the user's. */
  showId?: string;
  onBlocked?: () => void;
}

/** The "More" button beside another user: remove follower, report and block. */
export function UserMenu({
  user,
  showId,
  onBlocked,
}: UserMenuProps): ReactElement {
  const showToast = useToast();
  const [blockUser] = useBlockUserMutation();
  const [removeFollower] = useRemoveFollowerMutation();
  const menu = useDisclosure();
  const removeSheet = useDisclosure();
  const reportSheet = useDisclosure();
  const blockSheet = useDisclosure();
  const name = `@${user.handle}`;

  const actions: MenuAction[] = [
    {
      title: showId ? 'Report this show' : `Report ${name}`,
      icon: 'flag-outline',
      onPress: reportSheet.onOpen,
    },
    {
      title: `Block ${name}`,
      icon: 'cancel',
      isDestructive: true,
      onPress: blockSheet.onOpen,
    },
  ];
  if (user.incomingFollow === 'accepted' && !showId) {
    actions.unshift({
      title: 'Remove follower',
      icon: 'account-minus-outline',
      onPress: removeSheet.onOpen,
    });
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={`More about ${name}`}
        onPress={menu.onOpen}
      />
      <MenuSheet {...menu} title={name} actions={actions} />
      <ReportSheet {...reportSheet} user={user} showId={showId} />
      <ConfirmRequestSheet
        {...removeSheet}
        title={`Remove ${name}?`}
        message="They’ll stop seeing your shows and won’t be told. To keep them from following again, block them or turn on “Approve new followers” in Settings."
        confirmLabel="Remove"
        sendRequest={() => removeFollower({ userId: user.id }).unwrap()}
        onSuccess={() => showToast(`${name} no longer follows you.`)}
      />
      <ConfirmRequestSheet
        {...blockSheet}
        title={`Block ${name}?`}
        message="You won’t see each other’s shows or find each other, and the follows and tags between you end. They won’t be told."
        confirmLabel="Block"
        sendRequest={() => blockUser({ userId: user.id }).unwrap()}
        onSuccess={() => {
          showToast(`Blocked ${name}. You can unblock them in Settings.`);
          onBlocked?.();
        }}
      />
    </>
  );
}

interface ConfirmRequestSheetProps extends Disclosure {
  title: string;
  message: string;
  confirmLabel: string;
  sendRequest: () => Promise<unknown>;
  onSuccess: () => void;
}

function ConfirmRequestSheet({
  sendRequest,
  onSuccess,
  onClose,
  ...sheetProps
}: ConfirmRequestSheetProps): ReactElement {
  const request = useAsyncAction(async () => {
    await sendRequest();
    onClose();
    onSuccess();
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      isLoading={request.isRunning}
      error={request.error ? formatError(request.error) : null}
      onConfirm={request.run}
      onClose={() => {
        request.clearError();
        onClose();
      }}
    />
  );
}
