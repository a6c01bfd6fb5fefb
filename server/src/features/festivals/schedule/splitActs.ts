const LIST_SEPARATOR = /[•·▪●◆★]| [|/*] |; /;
/** One of these can be part of a name, as in "Florence + the Machine". */
const REPEATED_SEPARATOR = / [-–—+] /;
/** Well-known acts with a comma, which no rule tells from two acts. */
const NAME_WITH_COMMA =
  /^(tyler, the creator|earth, wind (&|and) fire|black country, new road|crosby, stills|stills, nash (&|and) young|blood, sweat (&|and) tears|emerson, lake (&|and) palmer|peter, (paul|bjorn) (&|and) \w+)/i;

/** Splits a poster's line into its acts. `isList` says that even one comma separates two. */
export function splitActs(text: string, isList: boolean): string[] {
  const commaParts = splitAtCommas(text);
  const dashParts = text.split(REPEATED_SEPARATOR);
  let names = [text];
  if (LIST_SEPARATOR.test(text)) {
    names = text.split(LIST_SEPARATOR);
  } else if (commaParts.length > (isList ? 1 : 2)) {
    names = commaParts;
  } else if (dashParts.length > 2) {
    names = dashParts;
  }
  return names.map(name => name.trim()).filter(Boolean);
}

function splitAtCommas(text: string): string[] {
  const parts = text.split(', ');
  const names: string[] = [];
  for (const [index, part] of parts.entries()) {
    const isContinuation =
      index > 0 && NAME_WITH_COMMA.test(`${parts[index - 1]}, ${part}`);
    names.push(isContinuation ? `${names.pop()}, ${part}` : part);
  }
  return names;
}
