/** An ISO instant relative to now; negative `hours` are in the past. */
export function getInstant(hours: number): string {
  return new Date(Date.now() + hours * 3_600_000).toISOString();
}
