import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  useShareFestivalMutation,
  type FestivalEdition,
} from '../../../api/generated';
import { formatCount } from '../../../formatters/counts';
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
import { removeEdition } from '../../../store/festivals/removeEdition';
import { useAppDispatch } from '../../../store/hooks';

interface ScheduleMenuProps {
  edition: FestivalEdition;
  ticketCount: number;
  onAddSet: () => void;
}

export function ScheduleMenu({
  edition,
  ticketCount,
  onAddSet,
}: ScheduleMenuProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const menu = useDisclosure();
  const removalSheet = useDisclosure();
  const [shareFestival] = useShareFestivalMutation();
  const { id, isOwn, isShared } = edition;
  const isPast = getEditionPhase(edition, Date.now()) === 'past';

  const removal = useAsyncAction(async () => {
    await dispatch(removeEdition(id));
    removalSheet.onClose();
    navigation.navigate('Tabs', { screen: 'Festivals' }, { pop: true });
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
    isOwn && {
      title: 'Edit festival',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('EditFestival', { edition }),
    },
    isOwn &&
      edition.setCount > 0 && {
        title: 'Remove sets',
        icon: 'playlist-remove',
        onPress: () => navigation.navigate('RemoveSets', { editionId: id }),
      },
    isOwn && {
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
        message={
          ticketCount > 0
            ? `Its schedule and your ${formatCount(ticketCount, 'ticket')} will be deleted, with any ratings, reviews and photos. Friends keep their tickets. This can’t be undone.`
            : 'Its schedule will leave your list. Friends keep their tickets.'
        }
        confirmLabel="Remove festival"
        isLoading={removal.isRunning}
        error={removal.error ? formatError(removal.error) : null}
        onConfirm={removal.run}
      />
    </>
  );
}
