import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import type { FestivalEdition } from '../../api/generated';
import { formatCount } from '../../formatters/counts';
import { formatDateRange } from '../../formatters/dates';
import { formatNameList, joinParts } from '../../formatters/names';
import type { EditionPhase } from '../../model/festivals/editions';
import { formatFestivalTitle } from '../../model/ticket/ticketFacts';
import {
  getFestivalDesignSeed,
  getTicketDesign,
} from '../../model/ticketDesign';
import { Touchable } from '../../primitives/Touchable';
import { fonts, radius, spacing } from '../../theme/tokens';
import { TicketMotif } from '../ticket/TicketMotif';

export const FESTIVAL_CARD_HEIGHT = 112;

interface FestivalCardProps {
  edition: Pick<
    FestivalEdition,
    'id' | 'name' | 'year' | 'city' | 'startDate' | 'endDate' | 'setCount'
  >;
  phase: EditionPhase;
  circledCount: number;
  /** The artists by which a search found the festival. */
  matchedArtists?: string[];
  /** Absent in a preview. */
  onPress?: () => void;
}

export function FestivalCard({
  edition,
  phase,
  circledCount,
  matchedArtists = [],
  onPress,
}: FestivalCardProps): ReactElement {
  const [motifSize, setMotifSize] = useState({ width: 0, height: 0 });
  const designSeed = getFestivalDesignSeed(edition.id);
  const { palette } = getTicketDesign(designSeed);

  const title = formatFestivalTitle(edition);
  const dates = joinParts([
    formatDateRange(edition.startDate, edition.endDate),
    edition.city,
  ]);
  const circled =
    phase === 'past' ? `You saw ${circledCount}` : `${circledCount} circled`;
  const summary =
    matchedArtists.length > 0
      ? `With ${formatNameList(matchedArtists)}`
      : joinParts([
          formatCount(edition.setCount, 'set'),
          circledCount > 0 ? circled : null,
        ]);

  return (
    <Card
      $color={palette.background}
      aria-label={`${title}, ${dates}, ${summary}`}
      role={onPress ? 'button' : 'img'}
      disabled={!onPress}
      onPress={onPress}
    >
      <Lettering>
        <Title
          $color={palette.foreground}
          numberOfLines={3}
          maxFontSizeMultiplier={1.1}
        >
          {title}
        </Title>
        <Detail
          $color={palette.foreground}
          $font={fonts.monoBold}
          numberOfLines={2}
          maxFontSizeMultiplier={2}
        >
          {dates}
        </Detail>
        <Detail
          $color={palette.foreground}
          $font={fonts.mono}
          numberOfLines={2}
          maxFontSizeMultiplier={2}
        >
          {summary}
        </Detail>
      </Lettering>
      <MotifFrame
        onLayout={({ nativeEvent }) => setMotifSize(nativeEvent.layout)}
      >
        <TicketMotif
          designSeed={designSeed}
          width={motifSize.width}
          height={motifSize.height}
        />
      </MotifFrame>
      <Outline />
    </Card>
  );
}

const Card = styled(Touchable)<{ $color: string }>`
  min-height: ${FESTIVAL_CARD_HEIGHT}px;
  border-radius: ${radius.panel}px;
  overflow: hidden;
  background-color: ${({ $color }) => $color};
`;

const Lettering = styled.View`
  flex-grow: 1;
  width: 68%;
  padding: 10px ${spacing.sm}px ${spacing.md}px 14px;
`;

const Title = styled.Text<{ $color: string }>`
  flex-grow: 1;
  margin-bottom: ${spacing.xs}px;
  font-family: ${fonts.display};
  font-size: 25px;
  line-height: 32px;
  text-transform: uppercase;
  color: ${({ $color }) => $color};
`;

const Detail = styled.Text<{ $color: string; $font: string }>`
  font-family: ${({ $font }) => $font};
  font-size: 11.5px;
  line-height: 17px;
  text-transform: uppercase;
  color: ${({ $color }) => $color};
`;

const MotifFrame = styled.View`
  position: absolute;
  top: 0px;
  right: 0px;
  bottom: 0px;
  width: 32%;
`;

/** Keeps the card's edge visible when its paper is close to the screen's color. */
const Outline = styled.View`
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: ${radius.panel}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.textPrimary};
  opacity: 0.1;
  pointer-events: none;
`;
