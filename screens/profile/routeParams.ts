export type ProfileRouteParams = {
  Stats: undefined;
  PickFavorite: { slotIndex: number };
  Settings: undefined;
  FontLicenses: undefined;
  DeleteAccount: undefined;
};
