import type { ReactElement } from 'react';
import { useListImportsQuery, type Import } from '../../api/generated';
import { formatCalendarDate, formatShowDate } from '../../formatters/dates';
import { Banner } from '../../primitives/Banner';
import { SectionHeader } from '../../primitives/headers';
import type { IconName } from '../../primitives/Icon';
import { Column } from '../../primitives/layout';
import { ListRow } from '../../primitives/ListRow';
import { Skeleton, SkeletonBlock } from '../../primitives/Skeleton';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/network';
import { formatImportName, formatImportStatus } from './importText';
import { useImportPolling } from './useImportPolling';

const STATE_ICONS: Record<Import['state'], IconName> = {
  fetching: 'progress-download',
  saving: 'progress-download',
  draft: 'eye-outline',
  completed: 'check-circle-outline',
  undone: 'undo',
  failed: 'alert-circle-outline',
};

/** Renders nothing for an account that has never imported. */
export function PastImports({
  onOpen,
}: {
  onOpen: (importId: string) => void;
}): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  const { data, isLoading, isError, refetch } = useListImportsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const imports = data?.imports ?? [];
  useImportPolling(imports, refetch);

  if (isLoading) {
    return (
      <Skeleton label="Loading your imports">
        <SkeletonBlock $height={55} />
      </Skeleton>
    );
  }
  if (imports.length === 0) {
    return isError && isOnline ? (
      <Banner
        icon="cloud-alert-outline"
        message="Couldn’t load your past imports."
        action={{ label: 'Retry', onPress: () => refetch() }}
      />
    ) : null;
  }
  return (
    <Column>
      <SectionHeader title="Your imports" />
      {imports.map((record, index) => (
        <ListRow
          key={record.id}
          icon={STATE_ICONS[record.state]}
          title={formatImportName(record)}
          subtitle={`${formatImportStatus(record)} · ${formatShowDate(formatCalendarDate(new Date(record.createdAt)))}`}
          hasDivider={index < imports.length - 1}
          onPress={() => onOpen(record.id)}
        />
      ))}
    </Column>
  );
}
