import type { ReactElement } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import styled from 'styled-components/native';
import { getTicketDesign } from '../../model/ticketDesign';
import { hashText } from '../../model/ticket/random';
import { usePhotoUri } from '../../store/usePhotoUri';
import { fonts } from '../../theme/tokens';

export interface AvatarUser {
  id: string;
  handle: string;
  avatarKey?: string | null;
}

interface AvatarProps {
  user: AvatarUser;
  size: number;
}

/** The user's photo, or their initial on a ticket's colors. It is a decoration: put the handle beside it. */
export function Avatar({ user, size }: AvatarProps): ReactElement {
  const photo = usePhotoUri({ photoKey: user.avatarKey ?? null }, 'thumbnail');
  const { palette } = getTicketDesign(hashText(user.id));
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: palette.background,
  };
  const letter = { color: palette.foreground, fontSize: size * 0.46 };
  return (
    <View aria-hidden style={[styles.disc, disc]}>
      {photo.uri === null ? (
        <Text allowFontScaling={false} style={[styles.initial, letter]}>
          {getInitial(user.handle)}
        </Text>
      ) : (
        <Image
          testID="avatar-photo"
          source={{ uri: photo.uri }}
          resizeMode="cover"
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
      <Ring $size={size} />
    </View>
  );
}

function getInitial(handle: string): string {
  return (handle.match(/[a-z0-9]/)?.[0] ?? '_').toUpperCase();
}

/** Keeps the disc visible when its paper is close to the screen's color. */
const Ring = styled.View<{ $size: number }>`
  position: absolute;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.textPrimary};
  opacity: 0.14;
`;

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initial: { fontFamily: fonts.display, includeFontPadding: false },
});
