import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { Account } from '../../api/generated';
import { PhotoPickerSheet } from '../../components/photos/PhotoPickerSheet';
import { Avatar } from '../../components/users/Avatar';
import { formatError } from '../../formatters/errors';
import { Icon } from '../../primitives/Icon';
import { useToast } from '../../primitives/Toast';
import { Touchable } from '../../primitives/Touchable';
import { useDisclosure } from '../../primitives/useDisclosure';
import { useAppDispatch } from '../../store/hooks';
import { updateAvatar } from '../../store/profile';

const AVATAR_SIZE = 72;
const MAX_AVATAR_EDGE_PIXELS = 640;

export function AvatarButton({ user }: { user: Account }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { colors } = useTheme();
  const picker = useDisclosure();
  const [isSaving, setIsSaving] = useState(false);

  async function saveAvatar(uri: string | null): Promise<void> {
    setIsSaving(true);
    try {
      await dispatch(updateAvatar(uri));
    } catch (error) {
      showToast(`Your photo wasn’t changed. ${formatError(error)}`);
    }
    setIsSaving(false);
  }

  return (
    <>
      <Touchable
        aria-label="Change profile photo"
        aria-busy={isSaving}
        disabled={isSaving}
        onPress={picker.onOpen}
      >
        <Avatar user={user} size={AVATAR_SIZE} />
        <Badge>
          {isSaving ? (
            <ActivityIndicator color={colors.accent} />
          ) : (
            <Icon name="camera" size={14} />
          )}
        </Badge>
      </Touchable>
      <PhotoPickerSheet
        {...picker}
        title="Profile photo"
        maxEdgePixels={MAX_AVATAR_EDGE_PIXELS}
        onPick={saveAvatar}
        onRemove={user.avatarKey === null ? undefined : () => saveAvatar(null)}
      />
    </>
  );
}

const Badge = styled.View`
  position: absolute;
  right: -4px;
  bottom: -2px;
  width: 28px;
  height: 28px;
  align-items: center;
  justify-content: center;
  border-radius: 14px;
  border-width: 2px;
  border-color: ${({ theme }) => theme.colors.background};
  background-color: ${({ theme }) => theme.colors.surface};
`;
