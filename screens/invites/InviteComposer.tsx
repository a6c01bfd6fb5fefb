import { useState, type ReactElement } from 'react';
import { InviteTicket } from '../../components/invites/InviteTicket';
import { NotificationPrompt } from '../../components/notifications/NotificationPrompt';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { formatError } from '../../formatters/errors';
import type { DiaryShow } from '../../model/show';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { ErrorMessage } from '../../primitives/ErrorMessage';
import { StackHeader } from '../../primitives/headers';
import { Footer, Screen, ScrollContent } from '../../primitives/Screen';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectInviteBlocker, sendInvite } from '../../store/invites';
import { selectIsOnline } from '../../store/network';
import { BlockedInvite } from './BlockedInvite';

const MESSAGES_BY_CODE = {
  show_not_published:
    'Friends can’t see this show yet. A festival set can be sent once its day has ended.',
  not_found: 'This show was deleted on another phone.',
  rate_limited: 'That’s a lot of invites for one day. Try again tomorrow.',
};

export function InviteComposer({ show }: { show: DiaryShow }): ReactElement {
  const blocker = useAppSelector(state =>
    selectInviteBlocker(state, show, new Date()),
  );
  return (
    <Screen>
      <StackHeader title="Invite by text" />
      {blocker ? (
        <BlockedInvite show={show} blocker={blocker} />
      ) : (
        <SendableInvite show={show} />
      )}
    </Screen>
  );
}

function SendableInvite({ show }: { show: DiaryShow }): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [hasComposed, setHasComposed] = useState(false);
  const send = useAsyncAction(async () => {
    await dispatch(sendInvite(show));
    setHasComposed(true);
  });
  return (
    <>
      <ScrollContent>
        <OfflineBanner message="An invite needs a connection." />
        <EmptyState
          illustration={<InviteTicket show={show} />}
          title={hasComposed ? 'Who else was there?' : 'Save a friend a ticket'}
          message={
            hasComposed
              ? 'Each link works for one person and lasts 30 days.'
              : 'They get this show, ready to log, without your stars, review or photo.'
          }
        />
        {hasComposed && (
          <NotificationPrompt reason="Get an alert when they accept." />
        )}
      </ScrollContent>
      <Footer>
        {send.error !== null && (
          <ErrorMessage message={formatError(send.error, MESSAGES_BY_CODE)} />
        )}
        <Button
          variant="filled"
          icon="message-text-outline"
          label={hasComposed ? 'Text another friend' : 'Write the text'}
          isDisabled={!isOnline}
          isLoading={send.isRunning}
          onPress={send.run}
        />
      </Footer>
    </>
  );
}
