import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Show } from '../../api/generated';
import { getFriendPrefill } from '../../model/friends/prefill';
import { Button } from '../../primitives/Button';
import { selectOwnShowId } from '../../store/friends/selectors';
import { useAppSelector } from '../../store/hooks';

interface AttendanceButtonProps {
  show: Show;
  /** The user's ticket to the same event, according to the server. */
  ownShowId?: string | null;
  /** Makes it the screen's main button. */
  isProminent?: boolean;
}

/** Logs a friend's show, or opens the user's own ticket when they have one. */
export function AttendanceButton({
  show,
  ownShowId,
  isProminent = false,
}: AttendanceButtonProps): ReactElement {
  const navigation = useNavigation();
  const showId = useAppSelector(state =>
    selectOwnShowId(state, show, { friendShowId: show.id, ownShowId }),
  );
  if (showId === undefined) {
    return (
      <Button
        icon="plus"
        label="I was there too"
        variant={isProminent ? 'filled' : 'outlined'}
        isCompact={!isProminent}
        onPress={() =>
          navigation.navigate('ShowEditor', {
            prefill: getFriendPrefill(show),
            // Links the two tickets, which a partial date cannot match.
            suggestedShowId: show.id,
          })
        }
      />
    );
  }
  return (
    <Frame $isStretched={isProminent}>
      <Button
        icon="check-circle"
        label="You were both there"
        accessibilityLabel="You were both there. Open your ticket"
        variant={isProminent ? 'outlined' : 'link'}
        onPress={() => navigation.navigate('ShowDetail', { showId })}
      />
    </Frame>
  );
}

const Frame = styled.View<{ $isStretched: boolean }>`
  max-width: 100%;
  align-self: ${({ $isStretched }) => ($isStretched ? 'stretch' : 'flex-start')};
`;
