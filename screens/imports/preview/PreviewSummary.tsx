import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ImportPreview } from '../../../api/generated';
import { SetlistFmLink } from '../../../components/setlist/SetlistFmLink';
import { TicketOutline } from '../../../components/ticket/illustrations';
import { TicketCard } from '../../../components/ticket/TicketCard';
import { formatCount } from '../../../formatters/counts';
import { joinParts } from '../../../formatters/names';
import { EmptyState } from '../../../primitives/EmptyState';
import { Column, Fill, Row } from '../../../primitives/layout';
import { Text } from '../../../primitives/Text';
import { spacing } from '../../../theme/tokens';

export const PREVIEW_TICKET_WIDTH = 128;
const PREVIEW_TICKET_COUNT = 8;

const FORMAT_LABELS: Partial<Record<ImportPreview['format'], string>> = {
  concert_archives: 'Concert Archives export',
  houselights: 'Houselights export',
};

/** How many shows the import would add, and its first tickets. */
export function PreviewSummary({
  preview,
}: {
  preview: ImportPreview;
}): ReactElement {
  const { shows, photoCount } = preview;
  if (shows.length === 0) {
    return (
      <EmptyState
        illustration={<TicketOutline width={72} />}
        {...describeEmptyPreview(preview)}
      />
    );
  }
  const years = shows.map(show => show.date.slice(0, 4)).sort();
  const yearRange = [...new Set([years[0], years[years.length - 1]])].join('–');
  return (
    <Column $gap="md">
      <Row $gap="md">
        <Fill>
          <Text variant="screenTitle" role="heading">
            {formatCount(shows.length, 'show')}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={2}>
            {joinParts([
              yearRange,
              photoCount > 0 ? formatCount(photoCount, 'photo') : '',
              FORMAT_LABELS[preview.format] ?? preview.name,
            ])}
          </Text>
        </Fill>
        {preview.format === 'setlistfm' && <SetlistFmLink />}
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tickets}
      >
        {shows.slice(0, PREVIEW_TICKET_COUNT).map((show, index) => (
          <TicketCard key={index} show={show} width={PREVIEW_TICKET_WIDTH} />
        ))}
      </ScrollView>
    </Column>
  );
}

function describeEmptyPreview({ skippedRows, columns }: ImportPreview): {
  title: string;
  message: string;
} {
  if (skippedRows.some(row => row.reason === 'already_logged')) {
    return {
      title: 'Nothing new',
      message: 'These shows are already in your archive.',
    };
  }
  return {
    title: 'No shows found',
    message:
      columns.length > 0
        ? 'Each show needs an artist and a date. Check under Columns where they are.'
        : 'The skipped rows say why.',
  };
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  tickets: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
