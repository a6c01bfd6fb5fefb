import type { ReactElement } from 'react';
import { TicketPicker } from '../../components/archive/TicketPicker';
import { MissingShow } from '../../components/states/MissingShow';
import { StackHeader } from '../../primitives/headers';
import { Screen } from '../../primitives/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectShowById, selectShows } from '../../store/shows/selectors';
import type { StackScreenProps } from '../routeParams';
import { InviteComposer } from './InviteComposer';

export function InviteScreen(props: StackScreenProps<'Invite'>): ReactElement {
  const { showId } = props.route.params;
  return showId ? <ChosenShow showId={showId} /> : <ShowChoice {...props} />;
}

function ShowChoice({ navigation }: StackScreenProps<'Invite'>): ReactElement {
  const shows = useAppSelector(selectShows);
  return (
    <Screen>
      <StackHeader title="Which show?" />
      <TicketPicker
        shows={shows}
        emptyTitle="An invite starts with a show"
        emptyMessage="Log a night you shared, then text your friend their ticket."
        onPick={showId => navigation.push('Invite', { showId })}
        onLogShow={() => navigation.popTo('Tabs', { screen: 'Log' })}
      />
    </Screen>
  );
}

function ChosenShow({ showId }: { showId: string }): ReactElement {
  const show = useAppSelector(state => selectShowById(state, showId));
  return show ? <InviteComposer show={show} /> : <MissingShow />;
}
