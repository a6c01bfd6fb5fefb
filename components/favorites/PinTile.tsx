export function PinTile(_props: { showId: string }): null {
  return null;
}
