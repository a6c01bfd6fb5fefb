import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import {
  BarChart,
  type ChartColumn,
} from '../../../components/charts/BarChart';
import { formatCount } from '../../../formatters/counts';
import {
  findBiggestYear,
  groupByMonth,
  type YearGroup,
} from '../../../model/stats/calendar';
import { Button } from '../../../primitives/Button';
import { Chip } from '../../../primitives/Chip';
import { Panel } from '../../../primitives/layout';
import { OptionSheet } from '../../../primitives/OptionSheet';
import { useDisclosure } from '../../../primitives/useDisclosure';
import { ChartHeading } from './ChartHeading';
import { useOpenShows } from './useOpenShows';

interface MonthPanelProps {
  years: YearGroup[];
  defaultYear: YearGroup;
}

export function MonthPanel({
  years,
  defaultYear,
}: MonthPanelProps): ReactElement {
  const navigation = useNavigation();
  const openShows = useOpenShows();
  const yearSheet = useDisclosure();
  const [chosenYear, setChosenYear] = useState(defaultYear.year);
  const { year, shows } =
    years.find(group => group.year === chosenYear) ?? defaultYear;
  const { months, withoutMonth } = groupByMonth(shows);

  const columns = months.map((monthShows, monthIndex): ChartColumn => {
    const title = dayjs(new Date(year, monthIndex)).format('MMMM YYYY');
    return {
      axisLabel: title.charAt(0),
      description: `${title}, ${formatCount(monthShows.length, 'show')}`,
      count: monthShows.length,
      onPress: () => openShows(title, monthShows),
    };
  });

  return (
    <Panel $gap="sm">
      <ChartHeading
        title="Shows by month"
        count={shows.length}
        caption={
          year === findBiggestYear(years)
            ? `in ${year}, your biggest year`
            : `in ${year}`
        }
      >
        {years.length > 1 && (
          <Chip
            label={String(year)}
            accessibilityLabel={`Year: ${year}`}
            trailingIcon="chevron-down"
            onPress={yearSheet.onOpen}
          />
        )}
      </ChartHeading>
      <BarChart columns={columns} />
      {withoutMonth.length > 0 && (
        <Button
          variant="link"
          label={`Plus ${formatCount(withoutMonth.length, 'show')} without a month`}
          onPress={() => openShows(`Some time in ${year}`, withoutMonth)}
        />
      )}
      <Button
        isCompact
        variant="neutral"
        icon="creation"
        label={`See your ${year} recap`}
        onPress={() =>
          navigation.navigate('ShareImage', { kind: 'recap', year })
        }
      />
      <OptionSheet
        {...yearSheet}
        title="Choose a year"
        options={years.map(group => ({
          value: group.year,
          label: String(group.year),
          detail: formatCount(group.shows.length, 'show'),
        }))}
        value={year}
        onSelect={setChosenYear}
      />
    </Panel>
  );
}
