import type { ReactElement } from 'react';
import { useGetProfileQuery, type Profile } from '../../../api/generated';
import { UserMenu } from '../../../components/friends/UserMenu';
import { ErrorState } from '../../../components/states/ErrorState';
import { isNotFound } from '../../../model/friends/isNotFound';
import { Button } from '../../../primitives/Button';
import { EmptyState } from '../../../primitives/EmptyState';
import { StackHeader } from '../../../primitives/headers';
import { Screen, ScrollContent } from '../../../primitives/Screen';
import { useRefetchOnFocus } from '../../../store/friends/useRefetchOnFocus';
import type { StackScreenProps } from '../../routeParams';
import { UserTickets } from '../UserTickets';
import { ProfileHeader, ProfileSkeleton } from './ProfileHeader';

export function UserProfileScreen({
  route,
  navigation,
}: StackScreenProps<'UserProfile'>): ReactElement {
  const query = useGetProfileQuery({ userId: route.params.userId });
  useRefetchOnFocus(query.refetch);
  const isUnavailable = isNotFound(query.error);
  const profile = isUnavailable ? undefined : query.currentData;

  function renderFallback(): ReactElement {
    if (isUnavailable) {
      return (
        <EmptyState
          icon="account-off-outline"
          title="This profile isn’t available"
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      );
    }
    return query.isError ? (
      <ErrorState
        title="Couldn’t load this profile"
        error={query.error}
        onRetry={query.refetch}
      />
    ) : (
      <ProfileSkeleton />
    );
  }

  return (
    <Screen>
      <StackHeader>
        {profile && (
          <UserMenu
            user={profile.user}
            onBlocked={() => navigation.popToTop()}
          />
        )}
      </StackHeader>
      {profile ? (
        <ProfileContent profile={profile} />
      ) : (
        <ScrollContent>{renderFallback()}</ScrollContent>
      )}
    </Screen>
  );
}

function ProfileContent({ profile }: { profile: Profile }): ReactElement {
  const { user, canViewShows } = profile;
  const header = <ProfileHeader profile={profile} />;
  if (canViewShows) {
    return <UserTickets user={user} header={header} />;
  }
  const isRequested = user.outgoingFollow === 'requested';
  return (
    <ScrollContent>
      {header}
      <EmptyState
        icon={isRequested ? 'clock-outline' : 'lock-outline'}
        title={isRequested ? 'Waiting for approval' : 'For followers only'}
        message={
          isRequested
            ? `You’ll see their tickets once @${user.handle} approves you.`
            : `Follow @${user.handle} to see their tickets.`
        }
      />
    </ScrollContent>
  );
}
