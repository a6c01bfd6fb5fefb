import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TicketOutline } from '../../components/ticket/illustrations';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { Icon } from '../../primitives/Icon';
import { ScrollContent } from '../../primitives/Screen';

const NO_SHOWS = {
  icon: 'export-variant',
  message: 'Your tickets make the picture. Log a show to print the first one.',
  actionLabel: 'Log a show',
  tab: 'Log',
} as const;

const ONLY_OMITTED_SHOWS = {
  icon: 'lock-outline',
  message:
    'Shows marked “Only me” and upcoming sets stay out of this image. You can still share any of them from its ticket.',
  actionLabel: 'Open your archive',
  tab: 'Archive',
} as const;

export function NothingToShare({
  hasOmittedShows,
}: {
  hasOmittedShows: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const { icon, message, actionLabel, tab } = hasOmittedShows
    ? ONLY_OMITTED_SHOWS
    : NO_SHOWS;
  return (
    <ScrollContent>
      <EmptyState
        title="Nothing to share yet"
        message={message}
        illustration={
          <TicketOutline>
            <Icon name={icon} size={36} color="textSecondary" />
          </TicketOutline>
        }
      >
        <Button
          variant="filled"
          label={actionLabel}
          onPress={() =>
            navigation.dispatch(StackActions.popTo('Tabs', { screen: tab }))
          }
        />
      </EmptyState>
    </ScrollContent>
  );
}
