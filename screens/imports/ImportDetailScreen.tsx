import { useState, type ReactElement } from 'react';
import { isApiError } from '../../api/errors';
import { useGetImportQuery, type ImportPreviewShow } from '../../api/generated';
import { StackHeader } from '../../primitives/headers';
import { Screen } from '../../primitives/Screen';
import type { StackScreenProps } from '../routeParams';
import { ImportFailure, ImportLoadError } from './ImportFailure';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { ImportDraft } from './preview/ImportDraft';
import { PreviewSkeleton } from './preview/PreviewSkeleton';
import { useImportPolling } from './useImportPolling';

/** One import, from its first progress through the preview to its result and undo. */
export function ImportDetailScreen({
  route,
}: StackScreenProps<'ImportDetail'>): ReactElement {
  const {
    data: record,
    error,
    refetch,
  } = useGetImportQuery(
    { id: route.params.importId },
    { refetchOnMountOrArgChange: true },
  );
  const [confirmedShows, setConfirmedShows] = useState<ImportPreviewShow[]>([]);
  const isExpired = isApiError(error) && error.status === 404;
  useImportPolling(record && !isExpired ? [record] : [], refetch);

  function renderContent(): ReactElement {
    if (!record || isExpired) {
      return error ? (
        <ImportLoadError error={error} onRetry={refetch} />
      ) : (
        <PreviewSkeleton />
      );
    }
    switch (record.state) {
      case 'fetching':
      case 'saving':
        return <ImportProgress record={record} />;
      case 'draft':
        return <ImportDraft record={record} onConfirm={setConfirmedShows} />;
      case 'completed':
      case 'undone':
        return <ImportResult record={record} shows={confirmedShows} />;
      case 'failed':
        return <ImportFailure record={record} />;
    }
  }

  return (
    <Screen>
      <StackHeader
        title={record?.state === 'draft' ? 'Check your shows' : 'Import'}
      />
      {renderContent()}
    </Screen>
  );
}
