export function PendingInviteCard(): null {
  return null;
}
