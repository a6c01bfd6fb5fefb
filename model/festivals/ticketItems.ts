import { formatFestivalDay } from '../../formatters/festivals';
import type { ArchiveItem } from '../archive/archiveItems';
import type { DiaryShow } from '../show';

/** Lays a festival's tickets out in running order, with a day where the Archive has a year. */
export function buildFestivalTicketItems(
  tickets: readonly DiaryShow[],
): ArchiveItem[] {
  const getStartMs = (ticket: DiaryShow): number =>
    Date.parse(ticket.festival?.upcomingUntil ?? ticket.createdAt);
  const dates = [...new Set(tickets.map(ticket => ticket.date))].sort();
  return dates.flatMap((date): ArchiveItem[] => {
    const dayTickets = tickets
      .filter(ticket => ticket.date === date)
      .sort((left, right) => getStartMs(left) - getStartMs(right));
    return [
      {
        type: 'year',
        key: date,
        year: formatFestivalDay(date),
        showCount: dayTickets.length,
      },
      ...dayTickets.map(ticket => ({ type: 'show' as const, key: ticket.id })),
    ];
  });
}
