import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { joinParts } from '../../formatters/names';
import { isUpcoming } from '../../model/show';
import { Touchable } from '../../primitives/Touchable';
import { useAppSelector } from '../../store/hooks';
import {
  selectShowById,
  selectShowSyncStatus,
} from '../../store/shows/selectors';
import { usePhotoUri } from '../../store/usePhotoUri';
import { describeTicket, TicketCard } from '../ticket/TicketCard';
import { getSyncBadgeLabel, SyncBadge } from './SyncBadge';

const BADGE_KINDS = {
  synced: null,
  pending: 'syncing',
  uploading: 'syncing',
  attention: 'attention',
} as const;

interface ShowTicketProps {
  showId: string;
  width: number;
  /** Replaces opening Show Detail. */
  onPress?: (showId: string) => void;
}

/** One of the user's own tickets. It reads the store itself, so an edit renders only this ticket. */
export const ShowTicket = memo(function ShowTicketView({
  showId,
  width,
  onPress,
}: ShowTicketProps): ReactElement | null {
  const navigation = useNavigation();
  const show = useAppSelector(state => selectShowById(state, showId));
  const badgeKind = useAppSelector(
    state => BADGE_KINDS[selectShowSyncStatus(state, showId)],
  );
  const photo = usePhotoUri(show ?? { photoKey: null }, 'thumbnail');
  if (!show) {
    return null;
  }
  const isShowUpcoming = isUpcoming(show, new Date());
  return (
    <Touchable
      aria-label={joinParts(
        [
          describeTicket(show, isShowUpcoming),
          badgeKind && getSyncBadgeLabel(badgeKind),
        ],
        '. ',
      )}
      onPress={() =>
        onPress
          ? onPress(showId)
          : navigation.navigate('ShowDetail', { showId })
      }
    >
      <TicketCard
        show={show}
        width={width}
        photoUri={photo.uri}
        isUpcoming={isShowUpcoming}
      />
      {badgeKind && <SyncBadge kind={badgeKind} />}
    </Touchable>
  );
});
