import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { WelcomeTickets } from '../../components/ticket/illustrations';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { useTaggableFriends } from '../../store/friends/useTaggableFriends';

export function EmptyFeed(): ReactElement {
  const navigation = useNavigation();
  const isFollowingAnyone = useTaggableFriends().data?.items.some(
    friend => friend.outgoingFollow === 'accepted',
  );
  return (
    <EmptyState
      illustration={
        <View aria-hidden>
          <WelcomeTickets width={250} />
        </View>
      }
      title="Follow friends to fill your feed."
      message={
        isFollowingAnyone
          ? 'The people you follow haven’t shared a new show yet.'
          : 'See what they saw, and find the nights you were both there.'
      }
    >
      <Button
        variant="filled"
        icon="account-multiple-plus-outline"
        label="Find friends"
        onPress={() => navigation.navigate('Friends')}
      />
    </EmptyState>
  );
}
