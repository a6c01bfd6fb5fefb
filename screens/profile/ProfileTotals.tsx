import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatCount, formatNumber } from '../../formatters/counts';
import type { Stats } from '../../model/stats/stats';
import { Panel } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { spacing } from '../../theme/tokens';

export function ProfileTotals({ stats }: { stats: Stats }): ReactElement {
  const totals = [
    { noun: 'show', count: stats.showCount },
    { noun: 'artist', count: stats.artists.distinctCount },
    { noun: 'venue', count: stats.venues.distinctCount },
    { noun: 'festival', count: stats.festivals.distinctCount },
  ];
  return (
    <Container
      accessible
      role="summary"
      aria-label={totals
        .map(({ noun, count }) => formatCount(count, noun))
        .join(', ')}
    >
      {[totals.slice(0, 2), totals.slice(2)].map((pair, pairIndex) => (
        <Pair key={pairIndex}>
          {pair.map(({ noun, count }) => (
            <Total key={noun}>
              <Text variant="figure">{formatNumber(count)}</Text>
              <Label variant="fieldLabel">
                {count === 1 ? noun : `${noun}s`}
              </Label>
            </Total>
          ))}
        </Pair>
      ))}
    </Container>
  );
}

const Container = styled(Panel)`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${spacing.sm}px;
  padding: ${spacing.md}px ${spacing.sm}px;
`;

/** With large text the totals wrap two by two. */
const Pair = styled.View`
  flex-direction: row;
  flex-grow: 1;
  gap: ${spacing.sm}px;
`;

const Total = styled.View`
  flex-grow: 1;
  min-width: 60px;
  align-items: center;
`;

const Label = styled(Text)`
  font-size: 11px;
  letter-spacing: 0.8px;
`;
