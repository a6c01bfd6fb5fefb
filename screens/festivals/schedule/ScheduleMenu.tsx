import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  useRemoveFestivalMutation,
  useShareFestivalMutation,
  type FestivalEdition,
} from '../../../api/generated';
import { formatDateRange } from '../../../formatters/dates';
import { formatError } from '../../../formatters/errors';
import { formatTimeZoneNote } from '../../../formatters/festivals';
import { joinParts } from '../../../formatters/names';
import { getEditionPhase } from '../../../model/festivals/editions';
import { formatFestivalTitle } from '../../../model/ticket/ticketFacts';
import { ConfirmSheet } from '../../../primitives/ConfirmSheet';
import { IconButton } from '../../../primitives/IconButton';
import { MenuSheet, type MenuAction } from '../../../primitives/MenuSheet';
import { useToast } from '../../../primitives/Toast';
import { useAsyncAction } from '../../../primitives/useAsyncAction';
import { useDisclosure } from '../../../primitives/useDisclosure';

interface ScheduleMenuProps {
  edition: FestivalEdition;
  hasTickets: boolean;
  onAddSet: () => void;
}

export function ScheduleMenu({
  edition,
  hasTickets,
  onAddSet,
}: ScheduleMenuProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const menu = useDisclosure();
  const removalSheet = useDisclosure();
  const [shareFestival] = useShareFestivalMutation();
  const [removeFestival] = useRemoveFestivalMutation();
  const { id, isOwn, isShared } = edition;
  const isPast = getEditionPhase(edition, Date.now()) === 'past';

  const removal = useAsyncAction(async () => {
    await removeFestival({ id }).unwrap();
    removalSheet.onClose();
    navigation.goBack();
  });

  async function toggleSharing(): Promise<void> {
    const { error } = await shareFestival({
      id,
      body: { isShared: !isShared },
    });
    const confirmation = isShared
      ? 'No longer shared.'
      : 'Your followers can now see this schedule.';
    showToast(error ? formatError(error) : confirmation);
  }

  const actions: (MenuAction | false)[] = [
    { title: 'Add a set', icon: 'plus', onPress: onAddSet },
    isOwn && {
      title: 'Add to the line-up',
      subtitle: 'Paste more acts or choose a file',
      icon: 'playlist-plus',
      onPress: () => navigation.navigate('AddFestival', { edition }),
    },
    isPast && {
      title: 'Find sets on setlist.fm',
      icon: 'magnify',
      onPress: () =>
        navigation.navigate('AddFestival', { edition, source: 'setlists' }),
    },
    isOwn &&
      !isPast && {
        title: isShared ? 'Stop sharing' : 'Share with followers',
        subtitle: 'Your circles stay private until each day ends',
        icon: isShared
          ? 'account-multiple-remove-outline'
          : 'account-multiple-outline',
        onPress: toggleSharing,
      },
    isOwn &&
      !hasTickets && {
        title: 'Remove festival',
        icon: 'delete-outline',
        isDestructive: true,
        onPress: removalSheet.onOpen,
      },
  ];

  const facts = joinParts([
    formatDateRange(edition.startDate, edition.endDate),
    edition.venueName,
    edition.city,
  ]);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label="Festival options"
        onPress={menu.onOpen}
      />
      <MenuSheet
        {...menu}
        title={formatFestivalTitle(edition)}
        message={`${facts}\n${formatTimeZoneNote(edition.timeZone)}`}
        actions={actions.filter(action => action !== false)}
      />
      <ConfirmSheet
        {...removalSheet}
        title="Remove this festival?"
        message="Its schedule will leave your list. Friends keep their tickets."
        confirmLabel="Remove festival"
        isLoading={removal.isRunning}
        error={removal.error ? formatError(removal.error) : null}
        onConfirm={removal.run}
      />
    </>
  );
}
