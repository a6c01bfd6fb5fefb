import type { ReactElement } from 'react';
import { TabHeader } from '../../primitives/headers';
import { Screen } from '../../primitives/Screen';

export function ProfileScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Profile" />
    </Screen>
  );
}
