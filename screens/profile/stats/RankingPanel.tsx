import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { HorizontalBar } from '../../../components/charts/HorizontalBar';
import { formatCount, formatNumber } from '../../../formatters/counts';
import { joinParts } from '../../../formatters/names';
import type { Ranking } from '../../../model/stats/rankings';
import { SectionHeader } from '../../../primitives/headers';
import { Fill, Panel, Row, WrappingRow } from '../../../primitives/layout';
import { Text } from '../../../primitives/Text';
import { Touchable } from '../../../primitives/Touchable';
import { MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';
import { useOpenShows } from './useOpenShows';

interface RankingPanelProps {
  title: string;
  /** What an entry's count counts. */
  noun: 'show' | 'set';
  ranking: Ranking;
  emptyMessage?: string;
}

export function RankingPanel({
  title,
  noun,
  ranking,
  emptyMessage,
}: RankingPanelProps): ReactElement {
  const openShows = useOpenShows();
  const { entries, distinctCount } = ranking;
  const maxCount = entries[0]?.shows.length ?? 1;
  return (
    <Panel $gap="xs">
      <SectionHeader title={title}>
        {distinctCount > entries.length && (
          <Text variant="caption">
            Top {entries.length} of {formatNumber(distinctCount)}
          </Text>
        )}
      </SectionHeader>
      {entries.length === 0 && (
        <Text variant="detail" color="textSecondary">
          {emptyMessage}
        </Text>
      )}
      {entries.map(({ key, name, city, shows }, index) => (
        <EntryRow
          key={key}
          aria-label={joinParts(
            [name, city, formatCount(shows.length, noun)],
            ', ',
          )}
          onPress={() => openShows(name, shows)}
        >
          <Rank variant="mono" maxFontSizeMultiplier={1.3}>
            {index + 1}
          </Rank>
          <Fill $gap="xs">
            <Row $gap="md">
              <Names>
                <Text numberOfLines={4}>{name}</Text>
                {city !== '' && <Text variant="caption">{city}</Text>}
              </Names>
              <Text variant="detailBold">{formatNumber(shows.length)}</Text>
            </Row>
            <HorizontalBar
              $fraction={shows.length / maxCount}
              $height={4}
              $color="accent"
            />
          </Fill>
        </EntryRow>
      ))}
    </Panel>
  );
}

const EntryRow = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  min-height: ${MIN_TARGET_SIZE}px;
  padding: ${spacing.xs}px 0px;
`;

const Names = styled(WrappingRow)`
  flex: 1;
  align-items: baseline;
  column-gap: ${spacing.sm}px;
`;

const Rank = styled(Text)`
  width: 24px;
`;
