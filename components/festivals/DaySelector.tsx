import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';
import styled from 'styled-components/native';
import { formatShortFestivalDay } from '../../formatters/festivals';
import { SegmentedControl } from '../../primitives/SegmentedControl';
import { spacing } from '../../theme/tokens';

/** Five days fit the narrowest phone; more scroll sideways. */
const MAX_FITTING_DAY_COUNT = 5;
const SCROLLING_DAY_WIDTH = 76;

interface DaySelectorProps {
  dates: string[];
  date: string;
  onChange: (date: string) => void;
}

export function DaySelector({
  dates,
  date,
  onChange,
}: DaySelectorProps): ReactElement {
  const scrollView = useRef<ScrollViewInstance>(null);
  const control = (
    <SegmentedControl
      label="Day"
      options={dates.map(value => ({
        value,
        label: formatShortFestivalDay(value),
      }))}
      value={date}
      onChange={onChange}
    />
  );
  if (dates.length <= MAX_FITTING_DAY_COUNT) {
    return control;
  }
  const revealSelectedDay = (): void =>
    scrollView.current?.scrollTo({
      x: Math.max(0, dates.indexOf(date) - 1) * SCROLLING_DAY_WIDTH,
      animated: false,
    });
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
      onContentSizeChange={revealSelectedDay}
    >
      <Track $width={dates.length * SCROLLING_DAY_WIDTH}>{control}</Track>
    </ScrollView>
  );
}

const Track = styled.View<{ $width: number }>`
  width: ${({ $width }) => $width}px;
`;

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
});
