import type { ReactElement } from 'react';
import { FindMatchScreen } from '../../screens/log/FindMatchScreen';
import { Stack } from '../stack';

export function renderLogScreens(): ReactElement {
  return <Stack.Screen name="FindMatch" component={FindMatchScreen} />;
}
