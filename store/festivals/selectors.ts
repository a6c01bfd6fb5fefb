import { lruMemoize } from '@reduxjs/toolkit';
import type { DiaryShow } from '../../model/show';
import { selectShows } from '../shows/selectors';
import type { RootState } from '../types';

const NO_TICKETS: DiaryShow[] = [];

const indexTickets = lruMemoize((shows: DiaryShow[]) => {
  const bySetId = new Map<string, DiaryShow>();
  const byEditionId = new Map<string, DiaryShow[]>();
  for (const show of shows) {
    if (show.festivalSetId !== null) {
      bySetId.set(show.festivalSetId, show);
    }
    if (show.festivalEditionId !== null) {
      const tickets = byEditionId.get(show.festivalEditionId) ?? [];
      tickets.push(show);
      byEditionId.set(show.festivalEditionId, tickets);
    }
  }
  return { bySetId, byEditionId };
});

export function selectSetTicket(
  state: RootState,
  setId: string,
): DiaryShow | undefined {
  return indexTickets(selectShows(state)).bySetId.get(setId);
}

export function selectEditionTickets(
  state: RootState,
  editionId: string,
): DiaryShow[] {
  return (
    indexTickets(selectShows(state)).byEditionId.get(editionId) ?? NO_TICKETS
  );
}
