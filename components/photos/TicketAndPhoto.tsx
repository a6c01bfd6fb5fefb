import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { isUpcoming, type Show } from '../../model/show';
import { usePhotoUri, type PhotoSource } from '../../store/usePhotoUri';
import { spacing } from '../../theme/tokens';
import { TicketWithPhoto } from '../ticket/TicketWithPhoto';

/** The top of a show's detail screen. It loads the photo, which opens when pressed. */
export function TicketAndPhoto({
  show,
}: {
  show: Show & PhotoSource;
}): ReactElement {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const fullPhoto = usePhotoUri(show, 'full');
  const thumbnail = usePhotoUri(show, 'thumbnail');
  const { photoKey, localPhotoName } = show;
  return (
    <TicketWithPhoto
      show={show}
      photoUri={fullPhoto.uri ?? thumbnail.uri}
      width={width - 2 * spacing.lg}
      isUpcoming={isUpcoming(show, new Date())}
      onPressPhoto={() =>
        navigation.navigate('Photo', { photoKey, localPhotoName })
      }
    />
  );
}
