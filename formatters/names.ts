/** Joins the non-empty parts: ["Roundhouse", ""] gives "Roundhouse". */
export function joinParts(
  parts: (string | null | undefined)[],
  separator: string = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}

/** Formats names as "A", "A and B" or "A, B and C". */
export function formatNameList(names: string[]): string {
  return joinParts([names.slice(0, -1).join(', '), names.at(-1)], ' and ');
}
