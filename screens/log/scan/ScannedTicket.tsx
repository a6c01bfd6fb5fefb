import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ShowQuery } from '../../../model/showQuery';
import { Icon } from '../../../primitives/Icon';
import { Fill } from '../../../primitives/layout';
import { Text } from '../../../primitives/Text';
import { Touchable } from '../../../primitives/Touchable';
import { useDisclosure } from '../../../primitives/useDisclosure';
import { radius, spacing } from '../../../theme/tokens';
import { LinePickerSheet } from './LinePickerSheet';

interface ScannedTicketProps {
  imageUri: string;
  lines: string[];
  query: ShowQuery;
  onChange: (queries: ShowQuery[]) => void;
}

/** The scan behind the current search, and the way to correct what was read from it. */
export function ScannedTicket({
  imageUri,
  lines,
  query,
  onChange,
}: ScannedTicketProps): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <Container onPress={sheet.onOpen}>
        <Thumbnail source={{ uri: imageUri }} />
        <Fill>
          <Text variant="detailMedium">
            {query.artistName
              ? 'Read from your scan'
              : 'We couldn’t spot the artist'}
          </Text>
          <Text variant="caption" color="accent">
            {query.artistName ? 'Not right? Pick the line' : 'Pick the line'}
          </Text>
        </Fill>
        <Icon name="chevron-right" color="textSecondary" />
      </Container>
      {sheet.isOpen && (
        <LinePickerSheet
          lines={lines}
          query={query}
          onChange={onChange}
          onClose={sheet.onClose}
        />
      )}
    </>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.sm}px;
  border-radius: ${radius.panel}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Thumbnail = styled.Image`
  width: 72px;
  height: 44px;
  border-radius: ${spacing.xs}px;
`;
