import type { ReactElement } from 'react';
import {
  BarChart,
  type ChartColumn,
} from '../../../components/charts/BarChart';
import { formatCount } from '../../../formatters/counts';
import { buildTimeline } from '../../../model/stats/calendar';
import type { Stats } from '../../../model/stats/stats';
import { Panel } from '../../../primitives/layout';
import { MIN_TARGET_SIZE } from '../../../theme/tokens';
import { ChartHeading } from './ChartHeading';
import { useOpenShows } from './useOpenShows';

export function YearPanel({ stats }: { stats: Stats }): ReactElement {
  const openShows = useOpenShows();
  const columns = buildTimeline(stats.years).map(
    ({ year, shows }): ChartColumn => ({
      axisLabel: String(year),
      description: `${year}, ${formatCount(shows.length, 'show')}`,
      count: shows.length,
      onPress: () => openShows(String(year), shows),
    }),
  );
  return (
    <Panel $gap="sm">
      <ChartHeading
        title="Shows by year"
        count={stats.showCount}
        caption={`since ${stats.years.at(-1)?.year}`}
      />
      <BarChart columns={columns} minColumnWidth={MIN_TARGET_SIZE} />
    </Panel>
  );
}
