import { useEffect, type ReactElement } from 'react';
import { useGetAccountQuery } from '../../api/generated';
import { FavoriteShelf } from '../../components/favorites/FavoriteShelf';
import { HandlePrompt } from '../../components/users/HandlePrompt';
import { TabHeader } from '../../primitives/headers';
import { IconButton } from '../../primitives/IconButton';
import { Column } from '../../primitives/layout';
import { ListRow } from '../../primitives/ListRow';
import { Screen, ScrollContent } from '../../primitives/Screen';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser, setUser } from '../../store/session';
import type { TabScreenProps } from '../routeParams';
import { ProfileIdentity } from './ProfileIdentity';
import { ProfileTotals } from './ProfileTotals';
import { useStats } from './useStats';

export function ProfileScreen({
  navigation,
}: TabScreenProps<'Profile'>): ReactElement {
  const user = useAppSelector(selectUser);
  const stats = useStats();
  useAccountRefresh();

  return (
    <Screen>
      <TabHeader title="Profile">
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
      <ScrollContent>
        {user && (
          <ProfileIdentity user={user} firstYear={stats.years.at(-1)?.year} />
        )}
        <HandlePrompt />
        <ProfileTotals stats={stats} />
        <FavoriteShelf />
        <Column>
          <ListRow
            icon="chart-bar"
            title="Stats"
            onPress={() => navigation.navigate('Stats')}
          />
          <ListRow
            icon="account-group"
            title="Friends"
            onPress={() => navigation.navigate('Friends')}
          />
          <ListRow
            icon="export-variant"
            title="Share archive"
            onPress={() =>
              navigation.navigate('ShareImage', { kind: 'archive' })
            }
          />
          <ListRow
            icon="tray-arrow-down"
            title="Import shows"
            hasDivider={false}
            onPress={() => navigation.navigate('Import')}
          />
        </Column>
      </ScrollContent>
    </Screen>
  );
}

/** Picks up a handle or an avatar that was changed on another phone. */
function useAccountRefresh(): void {
  const dispatch = useAppDispatch();
  const { data: account } = useGetAccountQuery();
  useEffect(() => {
    if (account) {
      // The stored profile stays valid when the write fails.
      dispatch(setUser(account)).catch(() => undefined);
    }
  }, [dispatch, account]);
}
