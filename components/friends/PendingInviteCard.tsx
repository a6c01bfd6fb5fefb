import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useGetInviteQuery } from '../../api/generated';
import { joinParts } from '../../formatters/names';
import { getInviteRefusal } from '../../model/invites/inviteRefusal';
import { getTicketHeight } from '../../model/ticket/dimensions';
import { Icon } from '../../primitives/Icon';
import { IconButton } from '../../primitives/IconButton';
import { Fill, Panel } from '../../primitives/layout';
import { SkeletonBlock } from '../../primitives/Skeleton';
import { Text } from '../../primitives/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectPendingInviteToken,
  setPendingInviteToken,
} from '../../store/invites';
import { spacing } from '../../theme/tokens';
import { TicketCard } from '../ticket/TicketCard';

const TICKET_WIDTH = 68;

/** The invite that waits for the user to sign in, if there is one. */
export function PendingInviteCard(): ReactElement | null {
  const token = useAppSelector(selectPendingInviteToken);
  return token === null ? null : <InviteCard token={token} />;
}

function InviteCard({ token }: { token: string }): ReactElement {
  const dispatch = useAppDispatch();
  const { currentData: invite, error } = useGetInviteQuery({ token });
  const refusal = getInviteRefusal(error);

  if (refusal) {
    return (
      <Card role="alert" $gap="md">
        <Icon name="ticket-outline" size={28} color="pending" />
        <Fill>
          <Text variant="heading">{refusal.title}</Text>
          <Text variant="detail" color="textSecondary">
            {refusal.message}
          </Text>
        </Fill>
        <IconButton
          icon="close"
          color="textSecondary"
          label="Dismiss the invite"
          onPress={() => dispatch(setPendingInviteToken(null))}
        />
      </Card>
    );
  }
  return (
    <Card $gap="md">
      {invite ? (
        <TicketCard show={invite.show} width={TICKET_WIDTH} />
      ) : (
        <TicketPlaceholder
          $width={TICKET_WIDTH}
          $height={getTicketHeight(TICKET_WIDTH)}
        />
      )}
      <Fill>
        <Text variant="fieldLabel" color="accent">
          Waiting for you
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {invite?.show.artistName ?? 'A ticket from a friend'}
        </Text>
        <Text variant="detail" color="textSecondary" numberOfLines={3}>
          {invite
            ? `${joinParts([`@${invite.inviterHandle} saved you a ticket`, invite.show.venueName], ' from ')}.`
            : 'Your invite is saved. It opens when you sign in.'}
        </Text>
      </Fill>
    </Card>
  );
}

const Card = styled(Panel)`
  flex-direction: row;
  align-items: center;
  padding: ${spacing.md}px;
`;

const TicketPlaceholder = styled(SkeletonBlock)`
  background-color: ${({ theme }) => theme.colors.border};
`;
