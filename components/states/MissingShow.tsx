import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { StackHeader } from '../../primitives/headers';
import { Screen, ScrollContent } from '../../primitives/Screen';
import { TicketOutline } from '../ticket/illustrations';

/** The whole screen for a show that was deleted, perhaps on another phone. */
export function MissingShow(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader />
      <ScrollContent>
        <EmptyState
          illustration={<TicketOutline />}
          title="This ticket is gone"
          message="It’s no longer in your archive."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
