import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { HorizontalBar } from '../../../components/charts/HorizontalBar';
import { formatCount, formatNumber } from '../../../formatters/counts';
import type { RatingGroup } from '../../../model/stats/stats';
import { SectionHeader } from '../../../primitives/headers';
import { Panel, Row } from '../../../primitives/layout';
import { Stars } from '../../../primitives/Stars';
import { Text } from '../../../primitives/Text';
import { Touchable } from '../../../primitives/Touchable';
import { MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';
import { useOpenShows } from './useOpenShows';

/** The rest of the row is for the count after the bar. */
const LONGEST_BAR_FRACTION = 0.72;

export function RatingsPanel({
  ratings,
}: {
  ratings: RatingGroup[];
}): ReactElement {
  const openShows = useOpenShows();
  const maxCount = Math.max(...ratings.map(({ shows }) => shows.length));
  return (
    <Container>
      <SectionHeader title="Ratings" />
      {ratings.map(({ stars, shows }) => {
        const title = stars === null ? 'Unrated' : formatCount(stars, 'star');
        const isEmpty = shows.length === 0;
        return (
          <RatingRow
            key={title}
            aria-label={`${title}, ${formatCount(shows.length, 'show')}`}
            disabled={isEmpty}
            onPress={() => openShows(title, shows)}
          >
            <Label>
              {stars === null ? (
                <Text
                  variant="detail"
                  color="textSecondary"
                  maxFontSizeMultiplier={1.4}
                >
                  {title}
                </Text>
              ) : (
                <Stars count={stars} />
              )}
            </Label>
            <Track $gap="sm">
              <HorizontalBar
                $fraction={(shows.length / maxCount) * LONGEST_BAR_FRACTION}
                $height={16}
                $color={stars === null || isEmpty ? 'border' : 'rating'}
              />
              <Text
                variant="detailBold"
                color={isEmpty ? 'textSecondary' : 'textPrimary'}
                maxFontSizeMultiplier={1.4}
                numberOfLines={1}
              >
                {formatNumber(shows.length)}
              </Text>
            </Track>
          </RatingRow>
        );
      })}
    </Container>
  );
}

const Container = styled(Panel)`
  padding-bottom: ${spacing.xs}px;
`;

const RatingRow = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  min-height: ${MIN_TARGET_SIZE}px;
`;

const Label = styled.View`
  width: 84px;
`;

const Track = styled(Row)`
  flex: 1;
`;
