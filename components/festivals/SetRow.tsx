import { memo, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import type { FestivalFriend, FestivalSet } from '../../api/generated';
import { joinParts } from '../../formatters/names';
import type { DiaryShow } from '../../model/show';
import { Icon } from '../../primitives/Icon';
import { Row } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { selectSetTicket } from '../../store/festivals/selectors';
import { useAppSelector } from '../../store/hooks';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import { SetFriends } from './SetFriends';
import { SetRing } from './SetRing';
import { SetTime } from './SetTime';
import { useIsLargeText } from './useIsLargeText';

export interface SetActions {
  onCircle: (set: FestivalSet) => void;
  onUncircle: (ticket: DiaryShow) => void;
  onOpenTicket: (ticket: DiaryShow) => void;
  onOpenFriends: (set: FestivalSet) => void;
}

interface SetRowProps {
  set: FestivalSet;
  actions: SetActions;
  /** True where no heading names the stage. */
  hasStage: boolean;
  isPlaying: boolean;
  clashText?: string;
  friends?: FestivalFriend[];
}

/** It reads its ticket from the store itself, so circling renders only this row. */
export const SetRow = memo(function SetRowView({
  set,
  actions,
  hasStage,
  isPlaying,
  clashText,
  friends,
}: SetRowProps): ReactElement {
  const ticket = useAppSelector(state => selectSetTicket(state, set.id));
  const isLargeText = useIsLargeText();
  // The list recycles rows, so this names the set whose ring is to be drawn in.
  const [pressedSetId, setPressedSetId] = useState<string | null>(null);
  if (pressedSetId !== null && pressedSetId !== set.id) {
    setPressedSetId(null);
  }
  const artistName = ticket?.artistName ?? set.artistName;
  const status = set.isCancelled ? 'Cancelled' : isPlaying ? 'On now' : null;
  const isDisabled = set.isCancelled && !ticket;

  function toggleSet(): void {
    if (ticket) {
      actions.onUncircle(ticket);
    } else {
      setPressedSetId(set.id);
      actions.onCircle(set);
    }
  }

  return (
    <Container>
      {/* Until the set is circled, the name only widens the checkbox's target. */}
      <NameTarget
        $isStacked={isLargeText}
        role={ticket ? 'button' : 'none'}
        aria-hidden={!ticket}
        focusable={Boolean(ticket)}
        aria-label={`Open your ticket for ${artistName}`}
        disabled={isDisabled}
        onPress={ticket ? () => actions.onOpenTicket(ticket) : toggleSet}
      >
        <SetTime startTime={set.startTime} isPlaying={isPlaying} />
        <Details $isStacked={isLargeText}>
          <Name>
            <ArtistName
              variant="bodyMedium"
              color={set.isCancelled ? 'textSecondary' : 'textPrimary'}
              numberOfLines={3}
              $isCancelled={set.isCancelled}
            >
              {artistName}
            </ArtistName>
            {ticket && (
              <SetRing key={set.id} isAnimated={pressedSetId === set.id} />
            )}
          </Name>
          {(status !== null || hasStage) && (
            <SetCaption set={set} status={status} hasStage={hasStage} />
          )}
          {clashText !== undefined && (
            <Row $gap="xs">
              <Icon name="alert-outline" size={15} color="pending" />
              <Text variant="caption" color="pending" numberOfLines={2}>
                {clashText}
              </Text>
            </Row>
          )}
        </Details>
      </NameTarget>
      {friends && (
        <SetFriends
          friends={friends}
          onPress={() => actions.onOpenFriends(set)}
        />
      )}
      <Toggle
        role="checkbox"
        aria-checked={Boolean(ticket)}
        aria-label={joinParts(
          [artistName, set.startTime, set.stage, status, clashText],
          ', ',
        )}
        disabled={isDisabled}
        onPress={toggleSet}
      >
        <Icon
          name={ticket ? 'check-circle' : 'circle-outline'}
          size={29}
          color={ticket ? 'rating' : isDisabled ? 'border' : 'textSecondary'}
        />
      </Toggle>
    </Container>
  );
});

interface SetCaptionProps {
  set: FestivalSet;
  status: string | null;
  hasStage: boolean;
}

function SetCaption({
  set,
  status,
  hasStage,
}: SetCaptionProps): ReactElement | null {
  const until = set.endTime && !set.isCancelled ? `until ${set.endTime}` : null;
  const text = joinParts([status, hasStage ? set.stage : null, until]);
  return text ? (
    <Text variant="caption" numberOfLines={2}>
      {text}
    </Text>
  ) : null;
}

const Container = styled(Row)`
  margin: 0px ${spacing.lg}px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.border};
`;

const NameTarget = styled(Touchable)<{ $isStacked: boolean }>`
  flex: 1;
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column' : 'row')};
  align-items: ${({ $isStacked }) => ($isStacked ? 'stretch' : 'center')};
  min-height: 52px;
  padding: 11px ${spacing.md}px 11px 0px;
`;

const Details = styled.View<{ $isStacked: boolean }>`
  flex-grow: 1;
  flex-shrink: 1;
  gap: 6px;
  margin: ${({ $isStacked }) => ($isStacked ? '8px 0px 0px' : '0px 0px 0px 14px')};
`;

const Name = styled.View`
  align-self: flex-start;
  max-width: 100%;
`;

const ArtistName = styled(Text)<{ $isCancelled: boolean }>`
  text-decoration-line: ${({ $isCancelled }) => ($isCancelled ? 'line-through' : 'none')};
`;

const Toggle = styled(Touchable)`
  align-self: stretch;
  align-items: flex-end;
  justify-content: center;
  width: ${MIN_TARGET_SIZE}px;
`;
