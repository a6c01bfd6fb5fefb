export function SuggestTile(_props: { showId: string }): null {
  return null;
}
