import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import type {
  FestivalFriend,
  FestivalSchedule,
  FestivalSet,
} from '../../../api/generated';
import { DeleteShowSheet } from '../../../components/archive/DeleteShowSheet';
import { DuplicateShowSheet } from '../../../components/archive/DuplicateShowSheet';
import type { SetActions } from '../../../components/festivals/SetRow';
import { Avatar } from '../../../components/users/Avatar';
import { STORAGE_ERROR_MESSAGE } from '../../../formatters/errors';
import type { DiaryShow } from '../../../model/show';
import { Row } from '../../../primitives/layout';
import { Sheet } from '../../../primitives/Sheet';
import { Text } from '../../../primitives/Text';
import { useToast } from '../../../primitives/Toast';
import { circleSet } from '../../../store/festivals/circleSet';
import { useAppDispatch } from '../../../store/hooks';
import { DuplicateShowError } from '../../../store/shows/errors';

/** The actions of every row, which keep their identity, and the sheets that they open. */
export function useSetActions(
  schedule: FestivalSchedule,
  friendsBySetId: Map<string, FestivalFriend[]>,
): { actions: SetActions; sheets: ReactElement } {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [uncircledTicket, setUncircledTicket] = useState<DiaryShow | null>(
    null,
  );
  const [duplicateId, setDuplicateId] = useState<string | null>(null);
  const [friendsSet, setFriendsSet] = useState<FestivalSet | null>(null);
  // A double tap arrives before the first ticket is stored.
  const savingSetIds = useRef(new Set<string>());

  const actions = useMemo<SetActions>(
    () => ({
      async onCircle(set) {
        if (savingSetIds.current.has(set.id)) {
          return;
        }
        savingSetIds.current.add(set.id);
        try {
          await dispatch(circleSet(schedule, set));
        } catch (error) {
          if (error instanceof DuplicateShowError) {
            setDuplicateId(error.existingShowId);
          } else {
            showToast(STORAGE_ERROR_MESSAGE);
          }
        } finally {
          savingSetIds.current.delete(set.id);
        }
      },
      onUncircle: setUncircledTicket,
      onOpenTicket: ticket =>
        navigation.navigate('ShowDetail', { showId: ticket.id }),
      onOpenFriends: setFriendsSet,
    }),
    [dispatch, navigation, schedule, showToast],
  );

  const closeDeleteSheet = (): void => setUncircledTicket(null);
  const sheets = (
    <>
      {uncircledTicket && (
        <DeleteShowSheet
          isOpen
          show={uncircledTicket}
          onClose={closeDeleteSheet}
          onDeleted={closeDeleteSheet}
        />
      )}
      <DuplicateShowSheet
        existingShowId={duplicateId}
        onClose={() => setDuplicateId(null)}
      />
      {friendsSet && (
        <Sheet
          isOpen
          title={`Friends who saw ${friendsSet.artistName}`}
          onClose={() => setFriendsSet(null)}
        >
          {friendsBySetId.get(friendsSet.id)?.map(friend => (
            <Row key={friend.id} $gap="md">
              <Avatar user={friend} size={40} />
              <Text variant="bodyMedium">@{friend.handle}</Text>
            </Row>
          ))}
        </Sheet>
      )}
    </>
  );
  return { actions, sheets };
}
