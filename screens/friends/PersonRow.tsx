import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import type { UserSummary } from '../../api/generated';
import { UserRow } from '../../components/friends/UserRow';

interface PersonRowProps {
  user: UserSummary;
  subtitle?: string;
}

/** A UserRow that opens the user's profile. */
export function PersonRow({
  user,
  subtitle,
  children,
}: PropsWithChildren<PersonRowProps>): ReactElement {
  const navigation = useNavigation();
  return (
    <UserRow
      user={user}
      subtitle={subtitle}
      onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
    >
      {children}
    </UserRow>
  );
}

export function describeIncomingFollow(user: UserSummary): string | undefined {
  return user.incomingFollow === 'accepted' ? 'Follows you' : undefined;
}
