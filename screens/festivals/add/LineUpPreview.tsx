import type { ReactElement } from 'react';
import type { FestivalPreview, FestivalSetDraft } from '../../../api/generated';
import { FestivalCard } from '../../../components/festivals/FestivalCard';
import { RemovableSetList } from '../../../components/festivals/RemovableSetList';
import { SetlistFmLink } from '../../../components/setlist/SetlistFmLink';
import { formatCount } from '../../../formatters/counts';
import {
  formatFestivalDay,
  formatTimeZoneNote,
} from '../../../formatters/festivals';
import { joinParts } from '../../../formatters/names';
import type { FestivalDraft } from '../../../model/festivals/festivalDraft';
import { Banner } from '../../../primitives/Banner';
import { Column, Inset } from '../../../primitives/layout';
import { Sheet } from '../../../primitives/Sheet';
import { Text } from '../../../primitives/Text';
import { useDisclosure } from '../../../primitives/useDisclosure';
import { SKIP_REASON_TEXTS } from './previewMessages';

const MAX_LISTED_SKIPPED_ROW_COUNT = 100;

interface PreviewSummaryProps {
  editionId: string;
  draft: FestivalDraft;
  preview: FestivalPreview;
  isNewEdition: boolean;
}

export function LineUpPreview({
  onRemoveSet,
  ...summaryProps
}: PreviewSummaryProps & {
  onRemoveSet: (set: FestivalSetDraft) => void;
}): ReactElement {
  return (
    <RemovableSetList
      header={<PreviewSummary {...summaryProps} />}
      sets={summaryProps.preview.sets}
      onRemove={onRemoveSet}
    />
  );
}

function PreviewSummary({
  editionId,
  draft,
  preview,
  isNewEdition,
}: PreviewSummaryProps): ReactElement {
  const { startDate, endDate, sets, undatedSetCount, skippedRows } = preview;
  const skippedSheet = useDisclosure();
  const { name, city } = draft;
  const year = Number(startDate.slice(0, 4));
  const isFromSetlists = draft.source === 'setlists';
  const notes = [
    isFromSetlists
      ? 'These sets have no times.'
      : formatTimeZoneNote(preview.timeZone),
    isNewEdition
      ? 'Your followers see it once it’s over, or when you share it.'
      : 'Sets already on the schedule aren’t added again.',
  ];
  return (
    <Inset $gap="md">
      <FestivalCard
        edition={{
          id: editionId,
          name,
          year,
          city,
          startDate,
          endDate,
          setCount: sets.length,
        }}
        phase="upcoming"
        circledCount={0}
      />
      <Text variant="caption">{joinParts(notes, ' ')}</Text>
      {isFromSetlists && <SetlistFmLink url={sets[0]?.setlistUrl} />}
      {sets.length === 0 && (
        <Banner
          icon="information-outline"
          message={
            isFromSetlists
              ? 'setlist.fm has no sets at that venue on those days. Check the venue’s name and the dates.'
              : 'There’s no line-up yet. You can add sets later.'
          }
        />
      )}
      {undatedSetCount > 0 && startDate !== endDate && (
        <Banner
          icon="calendar-question"
          message={`${formatCount(undatedSetCount, 'act')} without a day will be listed on ${formatFestivalDay(startDate)}.`}
        />
      )}
      {skippedRows.length > 0 && (
        <Banner
          icon="alert-outline"
          message={`${formatCount(skippedRows.length, 'line')} left out.`}
          action={{ label: 'See why', onPress: skippedSheet.onOpen }}
        />
      )}
      <Sheet
        {...skippedSheet}
        title="Lines left out"
        message={
          skippedRows.length > MAX_LISTED_SKIPPED_ROW_COUNT
            ? `The first ${MAX_LISTED_SKIPPED_ROW_COUNT}:`
            : undefined
        }
      >
        {skippedRows
          .slice(0, MAX_LISTED_SKIPPED_ROW_COUNT)
          .map((row, index) => (
            <Column key={index}>
              <Text variant="detailMedium">{`Line ${row.line}: ${SKIP_REASON_TEXTS[row.reason]}`}</Text>
              <Text variant="caption">{row.text}</Text>
            </Column>
          ))}
      </Sheet>
    </Inset>
  );
}
