import type { ReactElement } from 'react';
import { PickFavoriteScreen } from '../../screens/profile/PickFavoriteScreen';
import { StatsScreen } from '../../screens/profile/stats/StatsScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { FontLicensesScreen } from '../../screens/settings/FontLicensesScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { MODAL_OPTIONS, Stack } from '../stack';

export function renderProfileScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="Stats" component={StatsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="FontLicenses" component={FontLicensesScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen
        name="PickFavorite"
        component={PickFavoriteScreen}
        options={MODAL_OPTIONS}
      />
    </>
  );
}
