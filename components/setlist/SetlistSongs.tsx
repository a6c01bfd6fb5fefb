export function SetlistSongs(_props: {
  setlistId: string;
  setlistUrl: string | null;
}): null {
  return null;
}
