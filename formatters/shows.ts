import type { Show } from '../api/generated';

export const KIND_LABELS: Record<Show['kind'], string> = {
  first: 'First time',
  repeat: 'Repeat',
  surprise: 'Surprise set',
};
