import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isApiError } from '../../api/errors';
import type { Import } from '../../api/generated';
import { ErrorState } from '../../components/states/ErrorState';
import { TicketOutline } from '../../components/ticket/illustrations';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { ScrollContent } from '../../primitives/Screen';
import { formatFailure, formatImportError } from './importText';

export function ImportFailure({ record }: { record: Import }): ReactElement {
  const navigation = useNavigation();
  const isSetlistFm = record.source === 'setlistfm';

  function startAgain(): void {
    navigation.dispatch(
      isSetlistFm
        ? StackActions.replace('SetlistFmImport', { userName: record.name })
        : StackActions.pop(),
    );
  }

  return (
    <ScrollContent>
      <EmptyState
        illustration={<TicketOutline />}
        title={
          record.failureCode === 'no_attended_setlists'
            ? `No shows for “${record.name}”`
            : 'Nothing was imported'
        }
        message={formatFailure(record)}
      >
        <Button
          variant="filled"
          label={isSetlistFm ? 'Change the name' : 'Start again'}
          onPress={startAgain}
        />
      </EmptyState>
    </ScrollContent>
  );
}

/** Offers Retry only where a retry can help. */
export function ImportLoadError({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      {isApiError(error) && error.kind === 'refused' ? (
        <EmptyState
          illustration={<TicketOutline />}
          title="Can’t import this"
          message={formatImportError(error)}
        >
          <Button label="Start again" onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <ErrorState
          title="Couldn’t load this import"
          error={error}
          onRetry={onRetry}
        />
      )}
    </ScrollContent>
  );
}
