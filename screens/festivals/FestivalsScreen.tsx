import type { ReactElement } from 'react';
import { TabHeader } from '../../primitives/headers';
import { Screen } from '../../primitives/Screen';

export function FestivalsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Festivals" />
    </Screen>
  );
}
