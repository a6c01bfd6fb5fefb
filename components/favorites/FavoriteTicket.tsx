import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps } from 'react-native';
import { isUpcoming } from '../../model/show';
import { useAppSelector } from '../../store/hooks';
import { selectShowById } from '../../store/shows/selectors';
import { usePhotoUri } from '../../store/usePhotoUri';
import { describeTicket, TicketCard } from '../ticket/TicketCard';
import { useSlotWidth } from './slotLayout';

interface FavoriteTicketProps extends PressableProps {
  showId: string;
  /** Spoken before the ticket's sentence, such as "Favorite 2". */
  labelPrefix: string;
}

export function FavoriteTicket({
  showId,
  labelPrefix,
  ...pressableProps
}: FavoriteTicketProps): ReactElement | null {
  const width = useSlotWidth();
  const show = useAppSelector(state => selectShowById(state, showId));
  const photo = usePhotoUri(show ?? { photoKey: null }, 'thumbnail');
  if (!show) {
    return null;
  }
  const isShowUpcoming = isUpcoming(show, new Date());
  return (
    <Pressable
      role="button"
      style={({ pressed }) => pressed && styles.pressed}
      aria-label={`${labelPrefix}: ${describeTicket(show, isShowUpcoming)}`}
      {...pressableProps}
    >
      <TicketCard
        show={show}
        width={width}
        photoUri={photo.uri}
        isUpcoming={isShowUpcoming}
      />
    </Pressable>
  );
}

// It shrinks instead of dimming, because a press can become a drag.
const styles = StyleSheet.create({ pressed: { transform: [{ scale: 0.96 }] } });
