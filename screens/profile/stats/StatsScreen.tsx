import type { ReactElement } from 'react';
import { TicketOutline } from '../../../components/ticket/illustrations';
import { findDefaultYear } from '../../../model/stats/calendar';
import { Button } from '../../../primitives/Button';
import { EmptyState } from '../../../primitives/EmptyState';
import { StackHeader } from '../../../primitives/headers';
import { Icon } from '../../../primitives/Icon';
import { Screen, ScrollContent } from '../../../primitives/Screen';
import type { StackScreenProps } from '../../routeParams';
import { useStats } from '../useStats';
import { MonthPanel } from './MonthPanel';
import { RankingPanel } from './RankingPanel';
import { RatingsPanel } from './RatingsPanel';
import { YearPanel } from './YearPanel';

export function StatsScreen({
  navigation,
}: StackScreenProps<'Stats'>): ReactElement {
  const stats = useStats();
  const defaultYear = findDefaultYear(stats.years, new Date());
  return (
    <Screen>
      <StackHeader title="Stats" />
      <ScrollContent>
        {defaultYear ? (
          <>
            <MonthPanel years={stats.years} defaultYear={defaultYear} />
            <RankingPanel
              title="Most-seen artists"
              noun="show"
              ranking={stats.artists}
            />
            <RatingsPanel ratings={stats.ratings} />
            <RankingPanel
              title="Most-seen venues"
              noun="show"
              ranking={stats.venues}
              emptyMessage="Add a venue to a show and it will appear here."
            />
            <YearPanel stats={stats} />
            <RankingPanel
              title="Top festivals"
              noun="set"
              ranking={stats.festivals}
              emptyMessage="Circle the sets you saw at a festival and it will appear here."
            />
          </>
        ) : (
          <EmptyState
            illustration={
              <TicketOutline>
                <Icon name="chart-bar" size={42} color="textSecondary" />
              </TicketOutline>
            }
            title="Nothing to count yet"
            message="Log a show you’ve been to, and your years, artists and venues add up here."
          >
            <Button
              variant="filled"
              icon="plus"
              label="Log a show"
              onPress={() => navigation.popTo('Tabs', { screen: 'Log' })}
            />
            <Button
              variant="link"
              label="Import your past shows"
              onPress={() => navigation.navigate('Import')}
            />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
