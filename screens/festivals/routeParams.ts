export type FestivalRouteParams = {
  FestivalSchedule: { editionId: string };
  FestivalTickets: { editionId: string };
};
