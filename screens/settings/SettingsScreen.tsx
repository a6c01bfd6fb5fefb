import type { ReactElement } from 'react';
import { HandleSheet } from '../../components/users/HandleSheet';
import { STORAGE_ERROR_MESSAGE } from '../../formatters/errors';
import { SectionHeader, StackHeader } from '../../primitives/headers';
import { Column } from '../../primitives/layout';
import { ListRow } from '../../primitives/ListRow';
import { Screen, ScrollContent } from '../../primitives/Screen';
import {
  SegmentedControl,
  type Option,
} from '../../primitives/SegmentedControl';
import { useToast } from '../../primitives/Toast';
import { useDisclosure } from '../../primitives/useDisclosure';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session';
import {
  selectThemePreference,
  setThemePreference,
  type ThemePreference,
} from '../../store/settings';
import type { StackScreenProps } from '../routeParams';
import { FollowApprovalSwitch } from './FollowApprovalSwitch';
import { NotificationSwitch } from './NotificationSwitch';
import { OperatorLinks } from './OperatorLinks';
import { SignOutSheet } from './SignOutSheet';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'Match phone' },
];

export function SettingsScreen({
  navigation,
}: StackScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const user = useAppSelector(selectUser);
  const themePreference = useAppSelector(selectThemePreference);
  const handleSheet = useDisclosure();
  const signOutSheet = useDisclosure();

  function changeTheme(preference: ThemePreference): void {
    dispatch(setThemePreference(preference)).catch(() =>
      showToast(STORAGE_ERROR_MESSAGE),
    );
  }

  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScrollContent>
        <Column $gap="sm">
          <SectionHeader title="Theme" />
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={themePreference}
            onChange={changeTheme}
          />
        </Column>
        <Column>
          <SectionHeader title="Friends" />
          <NotificationSwitch />
          <FollowApprovalSwitch />
          <ListRow
            icon="account-cancel-outline"
            title="Blocked people"
            hasDivider={false}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </Column>
        <Column>
          <SectionHeader title="Account" />
          <ListRow
            icon="at"
            title="Handle"
            subtitle={`@${user?.handle}`}
            onPress={handleSheet.onOpen}
          />
          <ListRow
            icon="tray-arrow-up"
            title="Export your diary"
            subtitle="Every show, review and photo"
            onPress={() => navigation.navigate('Export')}
          />
          <ListRow
            icon="logout"
            title="Sign out"
            subtitle={user?.email}
            trailing={null}
            onPress={signOutSheet.onOpen}
          />
          <ListRow
            isDestructive
            icon="trash-can-outline"
            title="Delete account"
            hasDivider={false}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Column>
        <Column>
          <SectionHeader title="About" />
          <OperatorLinks />
          <ListRow
            icon="format-font"
            title="Font licenses"
            hasDivider={false}
            onPress={() => navigation.navigate('FontLicenses')}
          />
        </Column>
      </ScrollContent>
      <HandleSheet {...handleSheet} />
      <SignOutSheet {...signOutSheet} />
    </Screen>
  );
}
