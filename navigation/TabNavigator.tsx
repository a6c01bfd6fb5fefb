import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ArchiveScreen } from '../screens/archive/ArchiveScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { FestivalsScreen } from '../screens/festivals/FestivalsScreen';
import { LogShowScreen } from '../screens/log/LogShowScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import type { TabParams } from '../screens/routeParams';
import { useFriendSync } from '../store/friends/useFriendSync';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  useFriendSync();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Archive" component={ArchiveScreen} />
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Log" component={LogShowScreen} />
      <Tab.Screen name="Festivals" component={FestivalsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
