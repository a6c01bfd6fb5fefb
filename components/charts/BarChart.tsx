import { lazy, Suspense, useRef, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewInstance,
} from 'react-native';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';

// Evaluating victory-native is slow, so it waits until a chart is on screen.
const Bars = lazy(async () => ({ default: (await import('./Bars')).Bars }));

const BARS_HEIGHT = 122;
const AXIS_HEIGHT = 26;

export interface ChartColumn {
  axisLabel: string;
  /** The column as a sentence, for screen readers. */
  description: string;
  count: number;
  onPress: () => void;
}

interface BarChartProps {
  columns: ChartColumn[];
  /** When the columns need more width than there is, the chart scrolls and starts at its end. */
  minColumnWidth?: number;
}

/** A column's whole height is its button, so a short bar is as easy to press as a tall one. */
export function BarChart({
  columns,
  minColumnWidth = 0,
}: BarChartProps): ReactElement {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [visibleWidth, setVisibleWidth] = useState(0);
  const width = Math.max(visibleWidth, columns.length * minColumnWidth);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      scrollEnabled={width > visibleWidth}
      onLayout={event => setVisibleWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={() =>
        scrollRef.current?.scrollToEnd({ animated: false })
      }
    >
      <View style={[styles.columns, { width }]}>
        <View aria-hidden style={styles.bars}>
          <Suspense>
            {width > 0 && (
              <Bars
                counts={columns.map(({ count }) => count)}
                width={width}
                height={BARS_HEIGHT}
              />
            )}
          </Suspense>
        </View>
        {columns.map(({ axisLabel, description, count, onPress }) => (
          <Touchable
            key={description}
            aria-label={description}
            disabled={count === 0}
            style={styles.column}
            onPress={onPress}
          >
            <Text variant="mono" align="center" maxFontSizeMultiplier={1.2}>
              {axisLabel}
            </Text>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', height: BARS_HEIGHT + AXIS_HEIGHT },
  bars: { position: 'absolute', pointerEvents: 'none' },
  column: { flex: 1, justifyContent: 'flex-end' },
});
