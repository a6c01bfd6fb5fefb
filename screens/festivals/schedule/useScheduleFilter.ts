import { useDeferredValue, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { FestivalSchedule, FestivalSet } from '../../../api/generated';
import { findClashes } from '../../../model/festivals/clashes';
import { getCurrentDate } from '../../../model/festivals/festivalClock';
import {
  buildScheduleItems,
  listStages,
  type ScheduleGrouping,
  type ScheduleItem,
} from '../../../model/festivals/scheduleItems';
import { createSetSearch } from '../../../model/festivals/setSearch';
import { selectEditionTickets } from '../../../store/festivals/selectors';
import { useAppSelector } from '../../../store/hooks';

export interface ScheduleFilter {
  date: string;
  stage: string | null;
  isByTime: boolean;
  isMySets: boolean;
  /** Null while the search field is closed. */
  searchText: string | null;
}

export interface FilteredSchedule {
  filter: ScheduleFilter;
  changeFilter: (changes: Partial<ScheduleFilter>) => void;
  /** The days that have sets. */
  dates: string[];
  /** The stages of the selected day. */
  stages: string[];
  /** The trimmed search text that items reflects. */
  query: string;
  grouping: ScheduleGrouping;
  items: ScheduleItem[];
  circledCount: number;
  clashes: Map<string, string[]>;
}

/** Search and My sets span the whole festival; the other filters apply to one day. */
export function useScheduleFilter(
  { edition, days }: FestivalSchedule,
  sets: FestivalSet[],
): FilteredSchedule {
  const daysWithSets = useMemo(() => {
    const dates = new Set(sets.map(set => set.date));
    return days.filter(day => dates.size === 0 || dates.has(day.date));
  }, [days, sets]);
  const [choice, setChoice] = useState<ScheduleFilter>(() => ({
    date: getCurrentDate(daysWithSets, Date.now()),
    stage: null,
    isByTime: false,
    isMySets: false,
    searchText: null,
  }));

  // A refreshed schedule, or another day, can lack the chosen day or stage.
  const dates = daysWithSets.map(day => day.date);
  const date = dates.includes(choice.date)
    ? choice.date
    : (dates[0] ?? choice.date);
  const daySets = useMemo(
    () => sets.filter(set => set.date === date),
    [sets, date],
  );
  const stages = useMemo(() => listStages(daySets), [daySets]);
  const stage = stages.find(name => name === choice.stage) ?? null;

  const circledIds = useAppSelector(
    state =>
      selectEditionTickets(state, edition.id).map(
        ticket => ticket.festivalSetId,
      ),
    shallowEqual,
  );
  const mySets = useMemo(() => {
    const ids = new Set(circledIds);
    return sets.filter(set => ids.has(set.id));
  }, [sets, circledIds]);
  const clashes = useMemo(() => findClashes(mySets), [mySets]);

  const query = useDeferredValue(choice.searchText?.trim() ?? '');
  const isSearchOpen = choice.searchText !== null;
  const searchSets = useMemo(
    () => (isSearchOpen ? createSetSearch(sets) : null),
    [isSearchOpen, sets],
  );
  const foundSets = useMemo(
    () => (query ? searchSets?.(query) : undefined),
    [query, searchSets],
  );
  const stageSets = useMemo(
    () => daySets.filter(set => stage === null || set.stage === stage),
    [daySets, stage],
  );

  const festivalWideSets = foundSets ?? (choice.isMySets ? mySets : undefined);
  const dayGrouping = choice.isByTime ? 'hour' : 'stage';
  const grouping = festivalWideSets ? 'day' : dayGrouping;
  const visibleSets = festivalWideSets ?? stageSets;
  const items = useMemo(
    () => buildScheduleItems(visibleSets, grouping),
    [visibleSets, grouping],
  );

  return {
    filter: { ...choice, date, stage },
    changeFilter: changes =>
      setChoice(previous => ({ ...previous, ...changes })),
    dates,
    stages,
    query: foundSets ? query : '',
    grouping,
    items,
    circledCount: mySets.length,
    clashes,
  };
}
