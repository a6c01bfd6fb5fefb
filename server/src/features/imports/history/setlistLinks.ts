export interface SetlistLink {
  setlistId: string;
  setlistUrl: string;
}

const SETLIST_URL_PATTERN =
  /^(?:https?:\/\/)?(?:www\.)?setlist\.fm(\/setlist\/[^\s?#]{1,400}-([0-9a-f]{6,10})\.html)/i;

export function readSetlistLink(text: string): SetlistLink | null {
  const [, path, setlistId] = SETLIST_URL_PATTERN.exec(text) ?? [];
  return path && setlistId
    ? {
        setlistId: setlistId.toLowerCase(),
        setlistUrl: `https://www.setlist.fm${path}`,
      }
    : null;
}
