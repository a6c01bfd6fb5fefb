import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUserListInfiniteQuery } from '../../api/friends';
import { RequestButtons } from '../../components/friends/RequestButtons';
import { Button } from '../../primitives/Button';
import { SectionHeader } from '../../primitives/headers';
import { ListRow } from '../../primitives/ListRow';
import { usePagedList } from '../../store/friends/usePagedList';
import { PersonRow } from './PersonRow';
import { Suggestions } from './Suggestions';
import { TopMates } from './TopMates';

const MAX_REQUEST_COUNT = 3;

/** What Friends shows while the search field is empty. */
export function FriendsOverview(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <FollowRequests />
      <Suggestions />
      <TopMates />
      <View>
        <SectionHeader title="Your people" />
        <ListRow
          icon="account-arrow-right-outline"
          title="Following"
          onPress={() =>
            navigation.navigate('FollowList', { list: 'following' })
          }
        />
        <ListRow
          icon="account-arrow-left-outline"
          title="Followers"
          hasDivider={false}
          onPress={() =>
            navigation.navigate('FollowList', { list: 'followers' })
          }
        />
      </View>
    </>
  );
}

function FollowRequests(): ReactElement | null {
  const navigation = useNavigation();
  const { items = [] } = usePagedList(useUserListInfiniteQuery('requests'));
  if (items.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title="Follow requests" />
      {items.slice(0, MAX_REQUEST_COUNT).map(user => (
        <PersonRow key={user.id} user={user}>
          <RequestButtons user={user} />
        </PersonRow>
      ))}
      {items.length > MAX_REQUEST_COUNT && (
        <Button
          variant="link"
          label="See all requests"
          onPress={() =>
            navigation.navigate('FollowList', { list: 'requests' })
          }
        />
      )}
    </View>
  );
}
