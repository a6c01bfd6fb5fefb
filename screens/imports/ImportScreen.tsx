import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Banner } from '../../primitives/Banner';
import { Button } from '../../primitives/Button';
import { StackHeader } from '../../primitives/headers';
import { Column, Panel } from '../../primitives/layout';
import { ListRow } from '../../primitives/ListRow';
import { Screen, ScrollContent } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import { spacing } from '../../theme/tokens';
import type { StackScreenProps } from '../routeParams';
import { ImportIllustration } from './ImportIllustration';
import { formatImportError } from './importText';
import { PastImports } from './PastImports';
import { ProgressState } from './ProgressState';
import { useFileUpload } from './useFileUpload';

export function ImportScreen({
  navigation,
}: StackScreenProps<'Import'>): ReactElement {
  const openImport = (importId: string): void =>
    navigation.navigate('ImportDetail', { importId });
  const { upload, error, chooseFile, cancel } = useFileUpload(openImport);

  return (
    <Screen>
      <StackHeader title="Import" />
      {upload ? (
        <ScrollContent>
          <ProgressState
            icon="file-upload-outline"
            title={
              upload.fraction < 1 ? 'Sending your file' : 'Reading your file'
            }
            message={upload.fileName}
            fraction={upload.fraction}
            caption={`${Math.round(upload.fraction * 100)}%`}
          >
            <Button variant="link" label="Cancel" onPress={cancel} />
          </ProgressState>
        </ScrollContent>
      ) : (
        <ScrollContent>
          <OfflineBanner message="Importing needs a connection." />
          <ImportIllustration />
          <Column $gap="xs">
            <Text variant="title" role="heading" align="center">
              Bring your history with you
            </Text>
            <Text color="textSecondary" align="center">
              Every show becomes a ticket. You check them before anything is
              saved.
            </Text>
          </Column>
          <Column $gap="sm">
            <Sources>
              <ListRow
                icon="file-table-outline"
                title="Choose a file"
                subtitle="Your own spreadsheet, or an export from Concert Archives or Houselights"
                onPress={chooseFile}
              />
              <ListRow
                icon="playlist-music-outline"
                title="From setlist.fm"
                subtitle="Every show you marked “I was there”"
                hasDivider={false}
                onPress={() => navigation.navigate('SetlistFmImport')}
              />
            </Sources>
            {error ? (
              <Banner
                tone="danger"
                icon="alert-circle-outline"
                message={formatImportError(error)}
              />
            ) : (
              <Text variant="caption" align="center">
                CSV, TSV or .xlsx up to 10 MB and 20,000 rows.{'\n'}A
                Houselights zip up to 2 GB.
              </Text>
            )}
          </Column>
          <PastImports onOpen={openImport} />
        </ScrollContent>
      )}
    </Screen>
  );
}

const Sources = styled(Panel)`
  padding: ${spacing.xs}px ${spacing.md}px ${spacing.xs}px ${spacing.lg}px;
`;
