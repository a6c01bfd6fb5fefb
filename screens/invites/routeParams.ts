export type InviteRouteParams = {
  ClaimInvite: { token: string };
};
