import type { ReactElement } from 'react';
import { formatError, OFFLINE_MESSAGE } from '../../formatters/errors';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/network';

interface ErrorStateProps {
  /** What failed, such as "Couldn’t load your feed". */
  title: string;
  error?: unknown;
  onRetry: () => void;
}

export function ErrorState({
  title,
  error,
  onRetry,
}: ErrorStateProps): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <EmptyState
      icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
      title={title}
      message={isOnline ? formatError(error) : OFFLINE_MESSAGE}
    >
      <Button icon="refresh" label="Retry" onPress={() => onRetry()} />
    </EmptyState>
  );
}
