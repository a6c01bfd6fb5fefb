import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import type { Notification, NotificationType } from '../../api/generated';
import { FollowButton } from '../../components/friends/FollowButton';
import { RequestButtons } from '../../components/friends/RequestButtons';
import { TicketCard } from '../../components/ticket/TicketCard';
import { Avatar } from '../../components/users/Avatar';
import { formatElapsedTime } from '../../formatters/elapsedTime';
import { joinParts } from '../../formatters/names';
import { getNotificationTarget } from '../../model/notifications/notificationTarget';
import {
  formatNotification,
  isFollowRequest,
} from '../../model/notifications/notificationText';
import { Icon, type IconName } from '../../primitives/Icon';
import { Column, Fill, Row } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { fonts, spacing } from '../../theme/tokens';

const AVATAR_SIZE = 44;
const TICKET_WIDTH = 40;

const TYPE_ICONS: Record<NotificationType, IconName> = {
  shared_show: 'account-multiple',
  suggestion: 'tag',
  invite_claimed: 'ticket-confirmation',
  new_follower: 'account-plus',
};

interface NotificationRowProps {
  notification: Notification;
}

export function NotificationRow({
  notification,
}: NotificationRowProps): ReactElement {
  const navigation = useNavigation();
  const { type, actor, show, read, createdAt } = notification;
  const { subject, predicate } = formatNotification(notification);
  const elapsedTime = formatElapsedTime(createdAt, new Date());
  const { route } = getNotificationTarget(notification);

  return (
    <Container $isUnread={!read} $gap="sm">
      <Summary
        aria-label={joinParts(
          [read ? null : 'New:', subject, predicate, elapsedTime],
          ' ',
        )}
        onPress={() =>
          navigation.dispatch(CommonActions.navigate(route.name, route.params))
        }
      >
        <View>
          <Avatar user={actor} size={AVATAR_SIZE} />
          <TypeDisc>
            <Icon name={TYPE_ICONS[type]} size={13} color="accent" />
          </TypeDisc>
        </View>
        <Fill $gap="xs">
          <Text variant="detail" numberOfLines={5}>
            <Subject>{subject}</Subject> {predicate}
          </Text>
          <Row $gap="sm">
            {!read && <UnreadDot />}
            <Text variant="caption">{elapsedTime}</Text>
          </Row>
        </Fill>
        {show && (
          <View aria-hidden>
            <TicketCard show={show} width={TICKET_WIDTH} />
          </View>
        )}
      </Summary>
      {type === 'new_follower' && (
        // The key keeps a recycled row from inheriting another user's request.
        <Actions key={actor.id}>
          {isFollowRequest(notification) ? (
            <RequestButtons user={actor} />
          ) : (
            <FollowButton user={actor} />
          )}
        </Actions>
      )}
    </Container>
  );
}

const Container = styled(Column)<{ $isUnread: boolean }>`
  padding: ${spacing.md}px ${spacing.lg}px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme, $isUnread }) =>
    $isUnread ? theme.colors.surface : theme.colors.background};
`;

const Summary = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.lg}px;
`;

const Subject = styled.Text`
  font-family: ${fonts.semiBold};
`;

const TypeDisc = styled.View`
  position: absolute;
  right: -6px;
  bottom: -4px;
  width: 22px;
  height: 22px;
  border-radius: 11px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const UnreadDot = styled.View`
  width: 8px;
  height: 8px;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

const Actions = styled(Row)`
  padding-left: ${AVATAR_SIZE + spacing.lg}px;
`;
