import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import type { FeedItem } from '../../api/generated';
import { AttendanceButton } from '../../components/friends/AttendanceButton';
import { FriendTicket } from '../../components/friends/FriendTicket';
import { FestivalTicket } from '../../components/ticket/FestivalTicket';
import { Avatar } from '../../components/users/Avatar';
import { formatCount } from '../../formatters/counts';
import { formatElapsedTime } from '../../formatters/elapsedTime';
import { formatNameList, joinParts } from '../../formatters/names';
import type { FestivalSummary } from '../../model/archive/archiveItems';
import { Button } from '../../primitives/Button';
import { Fill, WrappingRow } from '../../primitives/layout';
import { Stars } from '../../primitives/Stars';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import { CardBody, CardFrame, useFeedTicketWidth } from './cardLayout';

export const FeedCard = memo(function FeedCardView({
  item,
}: {
  item: FeedItem;
}): ReactElement {
  const navigation = useNavigation();
  const { user, show, festivalSets } = item;
  return (
    <CardFrame role="article" $gap="xs">
      <Byline>
        <Author
          aria-label={`@${user.handle}`}
          onPress={() =>
            navigation.navigate('UserProfile', { userId: user.id })
          }
        >
          <Avatar user={user} size={32} />
          <Text variant="button" numberOfLines={1}>
            @{user.handle}
          </Text>
        </Author>
        <Text variant="caption">
          {formatElapsedTime(show.publishedAt ?? show.createdAt, new Date())}
        </Text>
      </Byline>
      {festivalSets && show.festival && show.festivalEditionId ? (
        <FestivalBody
          user={user}
          editionId={show.festivalEditionId}
          festival={show.festival}
          sets={festivalSets}
        />
      ) : (
        <ShowBody item={item} />
      )}
    </CardFrame>
  );
});

function ShowBody({
  item: { user, show, ownShowId },
}: {
  item: FeedItem;
}): ReactElement {
  const navigation = useNavigation();
  const ticketWidth = useFeedTicketWidth();
  const openShow = (): void =>
    navigation.navigate('FriendShow', { user, show, ownShowId });
  return (
    <CardBody>
      <Touchable onPress={openShow}>
        <FriendTicket show={show} width={ticketWidth} />
      </Touchable>
      <Fill $gap="sm">
        <Summary onPress={openShow}>
          <Text variant="heading" numberOfLines={2}>
            {show.artistName}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {joinParts([show.venueName, show.city], ', ')}
          </Text>
          {show.stars !== null && <Stars count={show.stars} />}
          {show.review ? (
            <Text variant="detail" numberOfLines={4}>
              {show.review}
            </Text>
          ) : null}
        </Summary>
        <AttendanceButton show={show} ownShowId={ownShowId} />
      </Fill>
    </CardBody>
  );
}

interface FestivalBodyProps {
  user: FeedItem['user'];
  editionId: string;
  festival: FestivalSummary;
  sets: NonNullable<FeedItem['festivalSets']>;
}

function FestivalBody({
  user,
  editionId,
  festival,
  sets: { count, artistNames },
}: FestivalBodyProps): ReactElement {
  const navigation = useNavigation();
  const ticketWidth = useFeedTicketWidth();
  const openSets = (): void =>
    navigation.navigate('FriendFestival', { user, editionId, festival });
  const otherCount = count - artistNames.length;
  return (
    <CardBody>
      <Touchable onPress={openSets}>
        <FestivalTicket
          {...festival}
          editionId={editionId}
          setCount={count}
          width={ticketWidth}
        />
      </Touchable>
      <Fill $gap="sm">
        <Summary onPress={openSets}>
          <Text variant="heading" numberOfLines={2}>
            {festival.name} {festival.year}
          </Text>
          <Text variant="caption">
            {joinParts(['Festival', festival.city])}
          </Text>
          <Text variant="detail" numberOfLines={4}>
            Saw{' '}
            {formatNameList(
              otherCount > 0
                ? [...artistNames, `${otherCount} more`]
                : artistNames,
            )}
          </Text>
        </Summary>
        <Button
          isCompact
          variant="neutral"
          label={`See ${formatCount(count, 'set')}`}
          onPress={openSets}
        />
      </Fill>
    </CardBody>
  );
}

const Byline = styled(WrappingRow)`
  column-gap: ${spacing.sm}px;
`;

const Author = styled(Touchable)`
  flex-grow: 1;
  max-width: 100%;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: ${MIN_TARGET_SIZE}px;
`;

const Summary = styled(Touchable)`
  flex-grow: 1;
  gap: 3px;
`;
