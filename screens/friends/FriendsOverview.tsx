import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  useSuggestionsInfiniteQuery,
  useUserListInfiniteQuery,
} from '../../api/friends';
import { useListTopMatesQuery, type UserSummary } from '../../api/generated';
import { RequestButtons } from '../../components/friends/RequestButtons';
import { formatError } from '../../formatters/errors';
import { Banner } from '../../primitives/Banner';
import { Button } from '../../primitives/Button';
import { SectionHeader } from '../../primitives/headers';
import { ListRow } from '../../primitives/ListRow';
import { usePagedList } from '../../store/friends/usePagedList';
import { useRefetchOnFocus } from '../../store/friends/useRefetchOnFocus';
import { useSavedQuery } from '../../store/useSavedQuery';
import { PersonRow } from './PersonRow';
import { Suggestions } from './Suggestions';
import { TopMates } from './TopMates';

const MAX_REQUEST_COUNT = 3;

/** What Friends shows while the search field is empty. */
export function FriendsOverview(): ReactElement {
  const navigation = useNavigation();
  const requests = usePagedList(useUserListInfiniteQuery('requests'));
  const suggestions = usePagedList(useSuggestionsInfiniteQuery());
  const topMates = useSavedQuery('topMates', useListTopMatesQuery({}));
  useRefetchOnFocus(topMates.refetch);
  // An empty section is hidden, so without a banner a failed one would look empty.
  const error = requests.error ?? suggestions.error ?? topMates.error;

  function reloadSections(): void {
    requests.refresh();
    suggestions.refresh();
    topMates.refetch();
  }

  return (
    <>
      {error !== undefined && (
        <Banner
          icon="cloud-off-outline"
          message={formatError(error)}
          action={{ label: 'Retry', onPress: reloadSections }}
        />
      )}
      <FollowRequests users={requests.items ?? []} />
      <Suggestions list={suggestions} />
      <TopMates query={topMates} />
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

function FollowRequests({
  users,
}: {
  users: UserSummary[];
}): ReactElement | null {
  const navigation = useNavigation();
  if (users.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title="Follow requests" />
      {users.slice(0, MAX_REQUEST_COUNT).map(user => (
        <PersonRow key={user.id} user={user}>
          <RequestButtons user={user} />
        </PersonRow>
      ))}
      {users.length > MAX_REQUEST_COUNT && (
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
