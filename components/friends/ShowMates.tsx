export function ShowMates(_props: { showId: string }): null {
  return null;
}
