import type { ReactElement } from 'react';
import { ShareImageScreen } from '../../screens/share/ShareImageScreen';
import { MODAL_OPTIONS, Stack } from '../stack';

export function renderShareScreens(): ReactElement {
  return (
    <Stack.Screen
      name="ShareImage"
      component={ShareImageScreen}
      options={MODAL_OPTIONS}
    />
  );
}
