export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 20;

export type HandleProblem = 'characters' | 'tooShort' | 'tooLong';

/** Accepts a handle as people type it: with capitals, a leading @ or surrounding spaces. */
export function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, '').toLowerCase();
}

export function findHandleProblem(handle: string): HandleProblem | null {
  if (/[^a-z0-9_]/.test(handle)) {
    return 'characters';
  }
  if (handle.length < MIN_HANDLE_LENGTH) {
    return 'tooShort';
  }
  return handle.length > MAX_HANDLE_LENGTH ? 'tooLong' : null;
}
