export type ProfileRouteParams = {
  Stats: undefined;
  Settings: undefined;
};
