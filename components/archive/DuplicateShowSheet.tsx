import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../primitives/Button';
import { Column } from '../../primitives/layout';
import { Sheet } from '../../primitives/Sheet';
import { ShowTicket } from './ShowTicket';

interface DuplicateShowSheetProps {
  /** Null closes the sheet. */
  existingShowId: string | null;
  onClose: () => void;
}

export function DuplicateShowSheet({
  existingShowId,
  onClose,
}: DuplicateShowSheetProps): ReactElement | null {
  const navigation = useNavigation();
  if (existingShowId === null) {
    return null;
  }

  function openShow(showId: string): void {
    onClose();
    navigation.navigate('ShowDetail', { showId });
  }

  return (
    <Sheet
      isOpen
      title="Already in your archive."
      message="You have a ticket for this show."
      onClose={onClose}
    >
      <Centered>
        <ShowTicket showId={existingShowId} width={124} onPress={openShow} />
      </Centered>
      <Column $gap="md">
        <Button
          variant="filled"
          label="Open the ticket"
          onPress={() => openShow(existingShowId)}
        />
        <Button variant="neutral" label="Not now" onPress={onClose} />
      </Column>
    </Sheet>
  );
}

const Centered = styled.View`
  align-items: center;
`;
