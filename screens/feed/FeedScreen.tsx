import type { ReactElement } from 'react';
import { TabHeader } from '../../primitives/headers';
import { Screen } from '../../primitives/Screen';

export function FeedScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Feed" />
    </Screen>
  );
}
