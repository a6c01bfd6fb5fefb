export function PasteInviteLink(): null {
  return null;
}
