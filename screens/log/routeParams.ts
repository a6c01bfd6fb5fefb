export type LogRouteParams = {
  FindMatch: { showId: string };
};
