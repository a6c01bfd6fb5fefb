import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import type { Import } from '../../api/generated';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Banner } from '../../primitives/Banner';
import { ScrollContent } from '../../primitives/Screen';
import { DiscardImportButton } from './DiscardImportButton';
import { formatProgress } from './importText';
import { ProgressState } from './ProgressState';

export function ImportProgress({ record }: { record: Import }): ReactElement {
  const isFetching = record.state === 'fetching';
  return (
    <ScrollContent>
      <OfflineBanner message="The import carries on without you." />
      {record.resumesAt && (
        <Banner icon="timer-sand" message={formatWait(record.resumesAt)} />
      )}
      <ProgressState
        icon={isFetching ? 'playlist-music-outline' : 'image-multiple-outline'}
        title={isFetching ? 'Fetching your shows' : 'Restoring your photos'}
        message={
          isFetching
            ? 'You can leave the app. They’ll be waiting under Import for you to check.'
            : 'You can leave the app. Your tickets appear once every photo is in.'
        }
        fraction={
          record.totalCount ? record.processedCount / record.totalCount : 0
        }
        caption={formatProgress(record)}
      >
        {isFetching && <DiscardImportButton importId={record.id} />}
      </ProgressState>
    </ScrollContent>
  );
}

function formatWait(resumesAt: string): string {
  const hourCount = Math.round(dayjs(resumesAt).diff(dayjs(), 'hour', true));
  const time =
    hourCount < 1
      ? 'shortly'
      : hourCount === 1
        ? 'in about an hour'
        : `in about ${hourCount} hours`;
  return `setlist.fm is busy. The import carries on by itself ${time}.`;
}
