/** Returns undefined when text is absent or is not JSON. */
export function parseStoredJson<Value>(
  text: string | null | undefined,
): Value | undefined {
  try {
    return JSON.parse(text ?? '') as Value;
  } catch {
    return undefined;
  }
}
