import { formatError } from '../../formatters/errors';
import { useToast } from '../../primitives/Toast';
import {
  useAsyncAction,
  type AsyncAction,
} from '../../primitives/useAsyncAction';

const MESSAGES_BY_CODE = {
  not_found: 'That’s no longer available.',
  follow_limit_reached: 'You can follow up to 5,000 people.',
};

/** An action of a list row, which has no room for an error: a toast reports the failure. */
export function useToastedAction(
  action: () => Promise<unknown>,
): AsyncAction<[]> {
  const showToast = useToast();
  return useAsyncAction(() =>
    action().catch(error => showToast(formatError(error, MESSAGES_BY_CODE))),
  );
}
