import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type {
  Import,
  ImportOptions,
  ImportPreviewShow,
  ShowVisibility,
} from '../../../api/generated';
import { useGetImportPreviewQuery } from '../../../api/imports';
import { OfflineBanner } from '../../../components/states/OfflineBanner';
import { formatCount } from '../../../formatters/counts';
import { Button } from '../../../primitives/Button';
import { ErrorMessage } from '../../../primitives/ErrorMessage';
import { Column } from '../../../primitives/layout';
import { Footer, ScrollContent } from '../../../primitives/Screen';
import { SwitchRow } from '../../../primitives/SwitchRow';
import { useAsyncAction } from '../../../primitives/useAsyncAction';
import { useDiscardGuard } from '../../../primitives/useDiscardGuard';
import { useAppDispatch } from '../../../store/hooks';
import { confirmImport } from '../../../store/imports';
import { DiscardImportButton } from '../DiscardImportButton';
import { ImportLoadError } from '../ImportFailure';
import { formatImportError } from '../importText';
import { applyColumnChoices } from './columnChoices';
import { ColumnsRow } from './ColumnsRow';
import { DateOrderQuestion, DateOrderSection } from './DateOrderSection';
import { PreviewRows } from './PreviewRows';
import { PreviewSkeleton } from './PreviewSkeleton';
import { PreviewSummary } from './PreviewSummary';
import { RatingSection } from './RatingSection';
import { VisibilitySection } from './VisibilitySection';
import { WorksheetRow } from './WorksheetRow';

interface ImportDraftProps {
  record: Import;
  onConfirm: (shows: ImportPreviewShow[]) => void;
}

export function ImportDraft({
  record,
  onConfirm,
}: ImportDraftProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [options, setOptions] = useState<ImportOptions>({});
  const [chosenVisibility, setChosenVisibility] = useState<ShowVisibility>();
  // data keeps the previous preview on screen while changed options load.
  const {
    data: preview,
    error,
    isFetching,
    refetch,
  } = useGetImportPreviewQuery({ id: record.id, options });
  const visibility =
    chosenVisibility ?? preview?.defaultVisibility ?? 'followers';
  const { discardSheet } = useDiscardGuard(options.columns !== undefined);

  const confirm = useAsyncAction(async () => {
    onConfirm(preview?.shows ?? []);
    await dispatch(confirmImport(record.id, { ...options, visibility }));
  });

  if (!preview) {
    return error ? (
      <ImportLoadError error={error} onRetry={refetch} />
    ) : (
      <PreviewSkeleton />
    );
  }

  const { shows, sheets, dateOrder, rating, groupableActCount } = preview;
  const needsDateOrder = dateOrder?.order === null;
  const failure = error ?? confirm.error;
  const changeOptions = (changes: ImportOptions): void =>
    setOptions({ ...options, ...changes });

  function renderAction(): ReactElement {
    if (error) {
      return (
        <Button
          icon="refresh"
          label="Retry"
          isLoading={isFetching}
          onPress={() => refetch()}
        />
      );
    }
    if (shows.length === 0 && !needsDateOrder) {
      return (
        <Button
          label="Import something else"
          isLoading={isFetching}
          onPress={() => navigation.goBack()}
        />
      );
    }
    return (
      <Button
        variant="filled"
        icon="printer-outline"
        label={
          needsDateOrder
            ? 'Choose the date first'
            : `Import ${formatCount(shows.length, 'show')}`
        }
        isDisabled={needsDateOrder}
        isLoading={isFetching || confirm.isRunning}
        onPress={() => confirm.run()}
      />
    );
  }

  return (
    <>
      <ScrollContent>
        <OfflineBanner message="Importing needs a connection." />
        {needsDateOrder && (
          <DateOrderQuestion
            example={dateOrder.example}
            onChange={order => changeOptions({ dateOrder: order })}
          />
        )}
        <PreviewSummary preview={preview} />
        {shows.length > 0 && (
          <VisibilitySection
            defaultVisibility={preview.defaultVisibility}
            value={visibility}
            onChange={setChosenVisibility}
          />
        )}
        <Column>
          <PreviewRows preview={preview} />
          {sheets && (
            <WorksheetRow
              sheets={sheets}
              onChange={sheetIndex => setOptions({ sheetIndex })}
            />
          )}
          {preview.columns.length > 0 && (
            <ColumnsRow
              columns={applyColumnChoices(preview.columns, options.columns)}
              onChange={columns => changeOptions({ columns })}
            />
          )}
          {groupableActCount > 0 && (
            <SwitchRow
              icon="account-multiple-outline"
              title="One ticket a night"
              subtitle={`${formatCount(groupableActCount, 'act')} shared a night with another, and can be listed as support`}
              isOn={options.groupsByNight === true}
              onChange={groupsByNight => changeOptions({ groupsByNight })}
            />
          )}
        </Column>
        {dateOrder && options.dateOrder && (
          <DateOrderSection
            example={dateOrder.example}
            order={options.dateOrder}
            onChange={order => changeOptions({ dateOrder: order })}
          />
        )}
        {rating && shows.length > 0 && (
          <RatingSection
            rating={{ ...rating, scale: options.ratingScale ?? rating.scale }}
            onChange={ratingScale => changeOptions({ ratingScale })}
          />
        )}
        {record.source === 'setlistfm' && (
          <DiscardImportButton importId={record.id} />
        )}
      </ScrollContent>
      <Footer>
        {failure ? <ErrorMessage message={formatImportError(failure)} /> : null}
        {renderAction()}
      </Footer>
      {discardSheet}
    </>
  );
}
