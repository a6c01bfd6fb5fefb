import type { ReactElement } from 'react';
import type { ImportPreview, ImportPreviewShow } from '../../../api/generated';
import { formatCount } from '../../../formatters/counts';
import { formatShowDate } from '../../../formatters/dates';
import { formatNameList, joinParts } from '../../../formatters/names';
import type { IconName } from '../../../primitives/Icon';
import { ListRow } from '../../../primitives/ListRow';
import { useDisclosure } from '../../../primitives/useDisclosure';
import {
  formatReportReason,
  formatReportReasons,
  type RowReport,
} from '../importText';
import { RowListSheet } from './RowListSheet';

/** Accounts for every row of the source: imported, changed or skipped. */
export function PreviewRows({
  preview,
}: {
  preview: ImportPreview;
}): ReactElement {
  const { shows, skippedRows, warnings } = preview;
  const showsSheet = useDisclosure();
  return (
    <>
      {shows.length > 0 && (
        <ListRow
          icon="format-list-bulleted"
          title="See every show"
          onPress={showsSheet.onOpen}
        />
      )}
      <RowListSheet
        {...showsSheet}
        title={formatCount(shows.length, 'show')}
        rows={shows}
        describeRow={describeShow}
      />
      <ReportRow
        icon="playlist-remove"
        title={`${formatCount(skippedRows.length, 'row')} skipped`}
        message="These won’t be imported."
        reports={skippedRows}
      />
      <ReportRow
        icon="playlist-edit"
        title={`${formatCount(warnings.length, 'change')} to know about`}
        message="These shows are imported, but not quite as written."
        reports={warnings}
      />
    </>
  );
}

interface ReportRowProps {
  icon: IconName;
  title: string;
  message: string;
  reports: RowReport[];
}

function ReportRow({
  icon,
  title,
  message,
  reports,
}: ReportRowProps): ReactElement | null {
  const sheet = useDisclosure();
  return reports.length === 0 ? null : (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={formatReportReasons(reports)}
        onPress={sheet.onOpen}
      />
      <RowListSheet
        {...sheet}
        title={title}
        message={message}
        rows={reports}
        describeRow={report => ({
          title: formatReportReason(report),
          detail: report.summary,
        })}
      />
    </>
  );
}

function describeShow(show: ImportPreviewShow): {
  title: string;
  detail: string;
} {
  const event = joinParts([
    formatShowDate(show.date, show.datePrecision),
    show.venueName,
    show.city,
  ]);
  const extras = joinParts([
    show.supportingArtists.length > 0
      ? `With ${formatNameList(show.supportingArtists)}`
      : '',
    show.stars ? formatCount(show.stars, 'star') : '',
    show.review ? 'Review' : '',
  ]);
  return {
    title: show.artistName,
    detail: extras ? `${event}\n${extras}` : event,
  };
}
