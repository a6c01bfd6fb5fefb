import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { StackHeader } from '../../primitives/headers';
import { Screen, ScrollContent } from '../../primitives/Screen';
import { TicketOutline } from '../ticket/illustrations';

interface MissingShowProps {
  title?: string;
  message?: string;
}

/** The whole screen for a show that cannot be opened. The default text is for a deleted own show. */
export function MissingShow({
  title = 'This ticket is gone',
  message = 'It’s no longer in your archive.',
}: MissingShowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader />
      <ScrollContent>
        <EmptyState
          illustration={<TicketOutline />}
          title={title}
          message={message}
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
