const STAGE_SUFFIX =
  /(?:\b(?:stage|tent|arena|scène)|bühne|podium|zelt|scenen)$/i;
const STAGE_PREFIX = /^(?:stage \w+$|(?:escenario|palco|scène|bühne|podium) )/i;
const MAX_STAGE_NAME_LENGTH = 60;

/** True for a name that says that it is a stage, such as "Pier Stage" or "Escenario Mar". */
export function isStageName(text: string): boolean {
  return (
    text.length <= MAX_STAGE_NAME_LENGTH &&
    (STAGE_SUFFIX.test(text) || STAGE_PREFIX.test(text))
  );
}
