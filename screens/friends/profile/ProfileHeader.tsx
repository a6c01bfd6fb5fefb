import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import type { Profile } from '../../../api/generated';
import { FollowButton } from '../../../components/friends/FollowButton';
import { FriendTicket } from '../../../components/friends/FriendTicket';
import { RequestButtons } from '../../../components/friends/RequestButtons';
import { OfflineBanner } from '../../../components/states/OfflineBanner';
import { Avatar } from '../../../components/users/Avatar';
import { formatCount, formatNumber } from '../../../formatters/counts';
import { SectionHeader } from '../../../primitives/headers';
import {
  Column,
  Fill,
  Panel,
  Row,
  WrappingRow,
} from '../../../primitives/layout';
import { ListRow } from '../../../primitives/ListRow';
import { Skeleton, SkeletonBlock } from '../../../primitives/Skeleton';
import { Text } from '../../../primitives/Text';
import { Touchable } from '../../../primitives/Touchable';
import { spacing } from '../../../theme/tokens';

const AVATAR_SIZE = 76;
const FAVORITE_SLOT_COUNT = 4;

export function ProfileHeader({ profile }: { profile: Profile }): ReactElement {
  const navigation = useNavigation();
  const { user, showCount, sharedShowCount } = profile;
  return (
    <Column $gap="lg">
      <OfflineBanner message="This profile may be out of date." />
      <WrappingRow $gap="lg">
        <Avatar user={user} size={AVATAR_SIZE} />
        <Identity $gap="xs">
          <Text variant="title" role="heading">
            @{user.handle}
          </Text>
          <Text variant="detail" color="textSecondary">
            {formatNumber(profile.followingCount)} following ·{' '}
            {formatCount(profile.followerCount, 'follower')}
          </Text>
          {user.incomingFollow === 'accepted' && (
            <Text variant="detailMedium" color="accent">
              Follows you
            </Text>
          )}
        </Identity>
      </WrappingRow>
      {user.incomingFollow === 'requested' && (
        <RowPanel>
          <RequestRow $gap="sm">
            <Text variant="bodyMedium">Wants to follow you</Text>
            <RequestButtons user={user} />
          </RequestRow>
        </RowPanel>
      )}
      <FollowButton isProminent user={user} />
      {sharedShowCount > 0 && (
        <RowPanel>
          <ListRow
            icon="ticket-confirmation-outline"
            title={`${formatCount(sharedShowCount, 'show')} together`}
            hasDivider={false}
            onPress={() => navigation.navigate('SharedShows', { user })}
          />
        </RowPanel>
      )}
      {profile.favorites.length > 0 && <Favorites profile={profile} />}
      {showCount > 0 && (
        <SectionHeader title="Archive">
          <Text variant="fieldLabel">{formatCount(showCount, 'show')}</Text>
        </SectionHeader>
      )}
    </Column>
  );
}

function Favorites({ profile }: { profile: Profile }): ReactElement {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const ticketWidth =
    (width - 2 * spacing.lg + spacing.sm) / FAVORITE_SLOT_COUNT - spacing.sm;
  return (
    <Column $gap="sm">
      <SectionHeader title="Favorite four" />
      <Row $gap="sm">
        {profile.favorites.map(show => (
          <Touchable
            key={show.id}
            onPress={() =>
              navigation.navigate('FriendShow', { user: profile.user, show })
            }
          >
            <FriendTicket show={show} width={ticketWidth} />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

export function ProfileSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading profile">
      <Column $gap="lg">
        <Row $gap="lg">
          <SkeletonBlock
            $width={AVATAR_SIZE}
            $height={AVATAR_SIZE}
            $radius={AVATAR_SIZE / 2}
          />
          <Fill $gap="sm">
            <SkeletonBlock $width="60%" $height={20} />
            <SkeletonBlock $width="80%" $height={14} />
          </Fill>
        </Row>
        <SkeletonBlock $height={50} />
        <SkeletonBlock $height={132} />
      </Column>
    </Skeleton>
  );
}

const RowPanel = styled(Panel)`
  justify-content: center;
  min-height: 60px;
  padding: 0px ${spacing.sm}px 0px ${spacing.lg}px;
`;

const RequestRow = styled(WrappingRow)`
  justify-content: space-between;
  padding: ${spacing.sm}px 0px;
`;

const Identity = styled(Column)`
  max-width: 100%;
`;
