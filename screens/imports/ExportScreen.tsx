import type { ReactElement } from 'react';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { formatCount } from '../../formatters/counts';
import { Banner } from '../../primitives/Banner';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { ErrorMessage } from '../../primitives/ErrorMessage';
import { StackHeader } from '../../primitives/headers';
import { Icon, type IconName } from '../../primitives/Icon';
import { Fill, Panel, Row } from '../../primitives/layout';
import { Footer, Screen, ScrollContent } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { shareExport } from '../../store/imports';
import { selectIsOnline } from '../../store/network';
import { selectShows, selectUnsyncedCount } from '../../store/shows/selectors';
import { TicketFan } from './TicketFan';
import { useAbortOnUnmount } from './useAbortOnUnmount';

export function ExportScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const shows = useAppSelector(selectShows);
  const isOnline = useAppSelector(selectIsOnline);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const { createSignal } = useAbortOnUnmount();
  const exportAction = useAsyncAction(() =>
    dispatch(shareExport(createSignal())),
  );
  const photoCount = shows.filter(show => show.photoKey).length;

  return (
    <Screen>
      <StackHeader title="Export" />
      <ScrollContent>
        <OfflineBanner message="Exporting needs a connection." />
        {isOnline && unsyncedCount > 0 && (
          <Banner
            icon="sync"
            message={`${formatCount(unsyncedCount, 'change hasn’t', 'changes haven’t')} synced yet and may be missing from the export.`}
          />
        )}
        <EmptyState
          illustration={shows.length > 0 && <TicketFan shows={shows} />}
          icon={shows.length > 0 ? undefined : 'folder-zip-outline'}
          title="Your diary is yours"
          message="Take it all in one zip. Import it into any Houselights account and every ticket comes back with the same look."
        />
        <Panel $gap="lg">
          <ZipItem
            icon="file-table-outline"
            title="Spreadsheet"
            detail={`${formatCount(shows.length, 'show')}, for Excel, Numbers or Sheets`}
          />
          <ZipItem
            icon="image-multiple-outline"
            title="Photos"
            detail={`${formatCount(photoCount, 'photo')}, named by date and artist`}
          />
          <ZipItem
            icon="code-json"
            title="Data file"
            detail="Your shows, profile and follows as JSON"
          />
        </Panel>
      </ScrollContent>
      <Footer>
        {exportAction.error ? (
          <ErrorMessage message="Couldn’t download your export. Check your connection and free space, then try again." />
        ) : null}
        <Button
          variant="filled"
          icon="tray-arrow-up"
          label={
            exportAction.isRunning ? 'Packing your diary…' : 'Export everything'
          }
          isDisabled={!isOnline}
          isLoading={exportAction.isRunning}
          onPress={() => exportAction.run()}
        />
      </Footer>
    </Screen>
  );
}

function ZipItem({
  icon,
  title,
  detail,
}: {
  icon: IconName;
  title: string;
  detail: string;
}): ReactElement {
  return (
    <Row $gap="md" accessible>
      <Icon name={icon} color="accent" />
      <Fill>
        <Text variant="bodyMedium">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </Fill>
    </Row>
  );
}
