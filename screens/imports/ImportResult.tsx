import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import type {
  Import,
  ImportPreviewShow,
  ImportUndoResult,
} from '../../api/generated';
import { formatCount } from '../../formatters/counts';
import { formatShowDate } from '../../formatters/dates';
import { Banner } from '../../primitives/Banner';
import { Button } from '../../primitives/Button';
import { ConfirmSheet } from '../../primitives/ConfirmSheet';
import { EmptyState } from '../../primitives/EmptyState';
import { SectionHeader } from '../../primitives/headers';
import { Column } from '../../primitives/layout';
import { ListRow } from '../../primitives/ListRow';
import { Footer, ScrollContent } from '../../primitives/Screen';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useDisclosure } from '../../primitives/useDisclosure';
import { useAppDispatch } from '../../store/hooks';
import { syncNow } from '../../store/sync/syncNow';
import { undoImport } from '../../store/imports';
import { formatImportError, formatImportName } from './importText';
import { TicketFan } from './TicketFan';

type KeptShow = ImportUndoResult['keptShows'][number];

const MAX_LISTED_SHOW_COUNT = 50;
const KEPT_REASON_LABELS: Record<KeptShow['reason'], string> = {
  edited: 'Edited',
  pinned: 'In your favorites',
  tagged: 'Shared with a friend',
};

interface ImportResultProps {
  record: Import;
  /** The imported shows, when the user has just confirmed them. */
  shows: ImportPreviewShow[];
}

export function ImportResult({
  record,
  shows,
}: ImportResultProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const undoSheet = useDisclosure();
  const [keptShows, setKeptShows] = useState<KeptShow[]>([]);
  const isUndone = record.state === 'undone';
  const lostPhotoCount = (record.totalCount ?? 0) - record.processedCount;

  useEffect(() => {
    dispatch(syncNow());
  }, [dispatch, record.state]);

  const undo = useAsyncAction(async () => {
    setKeptShows((await dispatch(undoImport(record.id))).keptShows);
    undoSheet.onClose();
  });

  return (
    <>
      <ScrollContent>
        {!isUndone && lostPhotoCount > 0 && (
          <Banner
            icon="image-off-outline"
            message={`${formatCount(lostPhotoCount, 'photo')} in the zip couldn’t be read.`}
          />
        )}
        {isUndone ? (
          <EmptyState
            icon="undo"
            title="Import undone"
            message={describeUndo(record)}
          />
        ) : (
          <EmptyState
            illustration={shows.length > 0 && <TicketFan shows={shows} />}
            icon={shows.length > 0 ? undefined : 'check-circle-outline'}
            title={`${formatCount(record.importedCount, 'show')} imported`}
            message={describeImport(record)}
          />
        )}
        <KeptShows shows={keptShows} />
      </ScrollContent>
      <Footer>
        <Button
          variant="filled"
          icon="ticket-confirmation-outline"
          label="Open archive"
          onPress={() =>
            navigation.dispatch(
              StackActions.popTo('Tabs', { screen: 'Archive' }),
            )
          }
        />
        {!isUndone && record.importedCount > 0 && (
          <Button
            variant="link"
            label="Undo import"
            onPress={undoSheet.onOpen}
          />
        )}
      </Footer>
      <ConfirmSheet
        {...undoSheet}
        title="Undo this import?"
        message="Its tickets leave your archive, except any you’ve edited, pinned or tagged since."
        confirmLabel="Remove the tickets"
        cancelLabel="Keep them"
        isLoading={undo.isRunning}
        error={undo.error ? formatImportError(undo.error) : null}
        onConfirm={() => undo.run()}
      />
    </>
  );
}

function KeptShows({ shows }: { shows: KeptShow[] }): ReactElement | null {
  const navigation = useNavigation();
  const listedShows = shows.slice(0, MAX_LISTED_SHOW_COUNT);
  return shows.length === 0 ? null : (
    <Column>
      <SectionHeader title="Still in your archive" />
      {listedShows.map(show => (
        <ListRow
          key={show.id}
          title={show.artistName}
          subtitle={`${formatShowDate(show.date, show.datePrecision)} · ${KEPT_REASON_LABELS[show.reason]}`}
          onPress={() => navigation.navigate('ShowDetail', { showId: show.id })}
        />
      ))}
      {shows.length > listedShows.length && (
        <ListRow
          title={`See all ${formatCount(shows.length, 'ticket')}`}
          onPress={() =>
            navigation.navigate('ShowList', {
              title: 'Kept tickets',
              showIds: shows.map(show => show.id),
            })
          }
        />
      )}
    </Column>
  );
}

function describeImport(record: Import): string {
  const skippedText =
    record.skippedCount > 0
      ? `\n${formatCount(record.skippedCount, 'row was', 'rows were')} skipped.`
      : '';
  return `From ${formatImportName(record)}.${skippedText}`;
}

function describeUndo(record: Import): string {
  const keptText =
    record.keptCount > 0
      ? `, except ${formatCount(record.keptCount, 'ticket')} you’d made your own`
      : '';
  return `The shows from ${formatImportName(record)} have left your archive${keptText}.`;
}
