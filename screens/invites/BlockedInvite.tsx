import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { InviteTicket } from '../../components/invites/InviteTicket';
import type { DiaryShow } from '../../model/show';
import { Button, type ButtonProps } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { Footer, ScrollContent } from '../../primitives/Screen';
import type { InviteBlocker } from '../../store/invites';

const TEXTS: Record<InviteBlocker, { title: string; message: string }> = {
  private: {
    title: 'Only you can see this show',
    message:
      'Turn off “Only me” on the ticket, and you can send it to a friend.',
  },
  upcoming: {
    title: 'This set hasn’t happened yet',
    message:
      'Your plans stay private. You can send it once the festival day has ended.',
  },
  unsynced: {
    title: 'This ticket hasn’t synced yet',
    message:
      'It’s safe on your phone. You can send it as soon as it has reached Houselights.',
  },
  syncProblem: {
    title: 'This ticket couldn’t sync',
    message: 'Open it to see what it needs, then come back to send it.',
  },
};

interface BlockedInviteProps {
  show: DiaryShow;
  blocker: InviteBlocker;
}

export function BlockedInvite({
  show,
  blocker,
}: BlockedInviteProps): ReactElement {
  const navigation = useNavigation();
  const showId = show.id;
  const goBack = { label: 'Not now', onPress: () => navigation.goBack() };
  const actions: Record<InviteBlocker, ButtonProps> = {
    private: {
      label: 'Edit the ticket',
      onPress: () => navigation.navigate('ShowEditor', { showId }),
    },
    syncProblem: {
      label: 'Open the ticket',
      onPress: () => navigation.navigate('ShowDetail', { showId }),
    },
    upcoming: goBack,
    unsynced: goBack,
  };
  return (
    <>
      <ScrollContent>
        <EmptyState
          illustration={<InviteTicket show={show} />}
          {...TEXTS[blocker]}
        />
      </ScrollContent>
      <Footer>
        <Button {...actions[blocker]} />
      </Footer>
    </>
  );
}
