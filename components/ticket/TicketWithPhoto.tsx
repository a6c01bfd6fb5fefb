import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { getTicketHeight } from '../../model/ticket/dimensions';
import type { TicketFacts } from '../../model/ticket/ticketFacts';
import { PhotoPrint } from './PhotoPrint';
import { getPlacementStyle } from './placement';
import { TicketCard } from './TicketCard';

interface TicketWithPhotoProps {
  show: TicketFacts;
  photoUri?: string | null;
  /** The width of the whole composition. */
  width: number;
  isUpcoming?: boolean;
  onPressPhoto?: () => void;
  onPhotoLoad?: () => void;
  onPhotoError?: () => void;
}

export function TicketWithPhoto({
  show,
  photoUri,
  width,
  isUpcoming,
  onPressPhoto,
  onPhotoLoad,
  onPhotoError,
}: TicketWithPhotoProps): ReactElement {
  const ticketWidth = width * 0.56;
  const ticketLeft = photoUri ? width * 0.025 : (width - ticketWidth) / 2;
  const tiltMargin = width * 0.02;

  return (
    <View
      style={{ width, height: getTicketHeight(ticketWidth) + 2 * tiltMargin }}
    >
      {photoUri ? (
        <Pressable
          role={onPressPhoto ? 'button' : 'img'}
          aria-label={onPressPhoto ? 'View photo' : 'Photo from the night'}

          onPress={onPressPhoto}
          style={({ pressed }) => [
            getPlacementStyle(width * 0.485, width * 0.16, 6),
            pressed && onPressPhoto && styles.pressed,
          ]}
        >
          <PhotoPrint
            uri={photoUri}
            width={width * 0.485}
            onLoad={onPhotoLoad}
            onError={onPhotoError}
          />
        </Pressable>
      ) : null}
      <View style={getPlacementStyle(ticketLeft, tiltMargin, -3)}>
        <TicketCard
          show={show}
          width={ticketWidth}
          isUpcoming={isUpcoming}
          hasShadow
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.8 } });
