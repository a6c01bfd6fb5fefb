import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { SectionHeader } from '../../primitives/headers';
import { Icon } from '../../primitives/Icon';
import { Column } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { useDisclosure } from '../../primitives/useDisclosure';
import { radius, spacing } from '../../theme/tokens';
import { PhotoPickerSheet } from '../photos/PhotoPickerSheet';

interface PhotoFieldProps {
  hasPhoto: boolean;
  /** Null while an existing photo has not loaded. */
  uri: string | null;
  onChange: (uri: string | null) => void;
}

export function PhotoField({
  hasPhoto,
  uri,
  onChange,
}: PhotoFieldProps): ReactElement {
  const picker = useDisclosure();
  return (
    <Column $gap="sm">
      <SectionHeader title="Photo" />
      <Frame
        $isEmpty={!hasPhoto}
        aria-label={hasPhoto ? 'Change photo' : 'Add a photo'}
        onPress={picker.onOpen}
      >
        {uri ? (
          <Preview source={{ uri }} resizeMethod="resize" />
        ) : (
          <>
            <Icon
              name={hasPhoto ? 'image-outline' : 'camera-plus-outline'}
              color="accent"
            />
            <Text variant="caption" maxFontSizeMultiplier={1.3}>
              {hasPhoto ? 'Change' : 'Add'}
            </Text>
          </>
        )}
      </Frame>
      <PhotoPickerSheet
        {...picker}
        title="A photo from the night"
        onPick={onChange}
        onRemove={hasPhoto ? () => onChange(null) : undefined}
      />
    </Column>
  );
}

const Frame = styled(Touchable)<{ $isEmpty: boolean }>`
  width: 96px;
  height: 96px;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xs}px;
  overflow: hidden;
  border-radius: ${radius.control}px;
  border-style: dashed;
  border-width: ${({ $isEmpty }) => ($isEmpty ? 1.5 : 0)}px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Preview = styled.Image`
  width: 100%;
  height: 100%;
`;
