import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { useTheme } from 'styled-components/native';
// The package's root would add every chart type to the bundle.
import { VictoryBar } from 'victory-native/lib/components/victory-bar';
import { formatNumber } from '../../formatters/counts';
import { fonts } from '../../theme/tokens';

const LABEL_HEIGHT = 22;
const MAX_BAR_WIDTH = 30;
/** As fractions of the tallest bar, so that a zero and a one stay visible beside 500. */
const ZERO_BAR_HEIGHT = 0.02;
const MIN_BAR_HEIGHT = 0.05;

interface BarsProps {
  counts: number[];
  width: number;
  height: number;
}

/** One labelled bar per count, each centered in an equal column. The single largest is gold. */
export function Bars({ counts, width, height }: BarsProps): ReactElement {
  const { colors } = useTheme();
  const maxCount = Math.max(...counts, 1);
  const hasSinglePeak =
    counts.indexOf(maxCount) === counts.lastIndexOf(maxCount);

  function getColor(count: number): string {
    if (count === 0) {
      return colors.border;
    }
    return hasSinglePeak && count === maxCount ? colors.rating : colors.accent;
  }

  const data = counts.map((count, index) => ({
    x: index + 0.5,
    y:
      count === 0
        ? ZERO_BAR_HEIGHT
        : Math.max(count / maxCount, MIN_BAR_HEIGHT),
    count,
  }));
  return (
    <Svg width={width} height={height}>
      <VictoryBar
        standalone={false}
        data={data}
        width={width}
        height={height}
        domain={{ x: [0, counts.length], y: [0, 1] }}
        padding={{ top: LABEL_HEIGHT }}
        barWidth={Math.min((width / counts.length) * 0.8, MAX_BAR_WIDTH)}
        cornerRadius={{ top: ({ datum }) => (datum.count === 0 ? 1 : 4) }}
        labels={({ datum }) =>
          datum.count === 0 ? null : formatNumber(datum.count)
        }
        style={{
          data: { fill: ({ datum }) => getColor(datum.count) },
          labels: {
            fill: colors.textPrimary,
            fontFamily: fonts.monoBold,
            fontSize: 11,
            padding: 4,
          },
        }}
      />
    </Svg>
  );
}
