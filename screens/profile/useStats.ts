import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { computeStats, type Stats } from '../../model/stats/stats';
import { useAppSelector } from '../../store/hooks';
import { selectShows } from '../../store/shows/selectors';

const MINUTE_MS = 60_000;

/** Recomputes only while the screen is focused, so that a mounted Profile tab slows no edit. */
export function useStats(): Stats {
  const isFocused = useIsFocused();
  const shows = useAppSelector(
    selectShows,
    (previous, next) => previous === next || !isFocused,
  );
  // A circled set starts to count with the passing of time alone.
  const minute = Math.ceil(Date.now() / MINUTE_MS);
  return useMemo(
    () => computeStats(shows, new Date(minute * MINUTE_MS)),
    [shows, minute],
  );
}
