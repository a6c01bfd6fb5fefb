// A link's token may have any length, so that a cut-off link gets the server's "not found".
const LINK_PATTERN = /\/invite\/([\w-]{1,200})/;
const BARE_TOKEN_PATTERN = /^[\w-]{22}$/;

/** Finds the token in an https or houselights:// link, in a whole message, or alone. */
export function parseInviteToken(text: string): string | null {
  return (
    text.match(LINK_PATTERN)?.[1] ??
    text.trim().match(BARE_TOKEN_PATTERN)?.[0] ??
    null
  );
}
