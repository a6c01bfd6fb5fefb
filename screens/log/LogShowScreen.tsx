import type { ReactElement } from 'react';
import { TabHeader } from '../../primitives/headers';
import { Screen } from '../../primitives/Screen';

export function LogShowScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Log a show" />
    </Screen>
  );
}
