import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../formatters/counts';
import { StoryText } from './StoryText';
import { toPoints } from './storyUnits';

const COLUMN_WIDTH = 150;

interface StoryTotalsProps {
  totals: { count: number; noun: string }[];
}

export function StoryTotals({ totals }: StoryTotalsProps): ReactElement {
  return (
    <View style={styles.row}>
      {totals.map(({ count, noun }) => (
        <View key={noun} style={{ width: toPoints(COLUMN_WIDTH) }}>
          <StoryText
            variant="figure"
            text={formatNumber(count)}
            maxWidth={COLUMN_WIDTH - 16}
          />
          <StoryText
            variant="label"
            text={count === 1 ? noun : `${noun}s`}
            color="textSecondary"
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
