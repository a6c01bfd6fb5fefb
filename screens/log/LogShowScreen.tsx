import { useRef, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';
import styled from 'styled-components/native';
import { getCandidateEvent, getQueryEvent } from '../../model/query/prefill';
import { Button } from '../../primitives/Button';
import { TabHeader } from '../../primitives/headers';
import { WrappingRow } from '../../primitives/layout';
import { MenuSheet } from '../../primitives/MenuSheet';
import { Screen, ScrollContent } from '../../primitives/Screen';
import { useToast } from '../../primitives/Toast';
import { useDisclosure } from '../../primitives/useDisclosure';
import { spacing } from '../../theme/tokens';
import type { TabScreenProps } from '../routeParams';
import { LogIntro } from './LogIntro';
import { SavedTickets } from './SavedTickets';
import { ScannedTicket } from './scan/ScannedTicket';
import { ScanProblemState } from './scan/ScanProblemState';
import { ScanProgress } from './scan/ScanProgress';
import { useTicketScan } from './scan/useTicketScan';
import { SearchResults } from './search/SearchResults';
import { ShowSearchField } from './search/ShowSearchField';
import { useShowSearch } from './search/useShowSearch';
import { useSavedShows } from './useSavedShows';

const CONTENT_STYLE = { gap: spacing.md };

export function LogShowScreen(props: TabScreenProps<'Log'>): ReactElement {
  const showToast = useToast();
  const field = useRef<TextInputInstance>(null);
  const sourceSheet = useDisclosure();
  const search = useShowSearch();
  const scan = useTicketScan(search.submitQueries);
  const { savedShowIds, openEditor, finishLogging } = useSavedShows(props, {
    onContinue: prepareNextShow,
    onFinish: () => changeText(''),
  });

  /** Typing dismisses a scan's progress or problem. A scan's lines stay until the field is cleared. */
  function changeText(text: string): void {
    search.changeText(text);
    if (text === '' || scan.state.status !== 'read') {
      scan.resetScan();
    }
  }

  function submitText(): void {
    changeText(search.text);
    search.submitText();
  }

  /** A typed search with other results stays, because the next show is often among them. */
  function prepareNextShow(): void {
    if (
      scan.state.status === 'idle' &&
      (search.result?.candidates.length ?? 0) > 1
    ) {
      showToast('Saved to your archive.');
    } else {
      changeText('');
    }
  }

  function enterManually(): void {
    openEditor({
      prefill: getQueryEvent(search.getCurrentQuery()),
      isManual: true,
    });
  }

  function typeInstead(): void {
    scan.resetScan();
    field.current?.focus();
  }

  function scanNextTicket(): void {
    if (scan.lastSource) {
      scan.startScan(scan.lastSource);
    } else {
      sourceSheet.onOpen();
    }
  }

  function leaveForArchive(): void {
    finishLogging();
    props.navigation.navigate('Archive');
  }

  function renderContent(): ReactElement | null {
    const { state } = scan;
    if (state.status === 'reading') {
      return (
        <ScanProgress imageUri={state.imageUri} onCancel={scan.resetScan} />
      );
    }
    if (
      state.status === 'stopped' &&
      !(state.problem === 'cancelled' && search.result)
    ) {
      return (
        <ScanProblemState
          problem={state.problem}
          source={state.source}
          onScan={scan.startScan}
          onTypeInstead={typeInstead}
        />
      );
    }
    if (search.result) {
      return (
        <SearchResults
          search={search}
          result={search.result}
          fallback={{
            icon: 'pencil-outline',
            label:
              state.status === 'read'
                ? 'Use what was read'
                : 'Use what I typed',
            onPress: enterManually,
          }}
          fallbackHint="Save the ticket now, and find its setlist later."
          onSelect={candidate =>
            openEditor({ prefill: getCandidateEvent(candidate) })
          }
        />
      );
    }
    if (savedShowIds.length > 0) {
      return (
        <SavedTickets
          showIds={savedShowIds}
          onScanNext={scanNextTicket}
          onDone={leaveForArchive}
        />
      );
    }
    return <LogIntro onScan={sourceSheet.onOpen} />;
  }

  return (
    <Screen>
      <TabHeader title="Log a show" />
      <ScrollContent
        contentContainerStyle={CONTENT_STYLE}
        keyboardDismissMode="on-drag"
      >
        <ShowSearchField
          ref={field}
          search={{ ...search, changeText, submitText }}
        />
        <WrappingRow $gap="sm">
          <Action>
            <Button
              icon="line-scan"
              label="Scan"
              onPress={sourceSheet.onOpen}
            />
          </Action>
          <Action>
            <Button
              variant="neutral"
              icon="pencil-outline"
              label="Enter manually"
              onPress={enterManually}
            />
          </Action>
        </WrappingRow>
        {scan.state.status === 'read' && (
          <ScannedTicket
            {...scan.state}
            query={search.result?.query ?? {}}
            onChange={search.submitQueries}
          />
        )}
        {renderContent()}
      </ScrollContent>
      <MenuSheet
        {...sourceSheet}
        title="Scan a ticket"
        message="It’s read on your phone. Only the artist, venue and date are used to search."
        actions={[
          {
            title: 'Take a photo',
            subtitle: 'A stub, a wristband or a poster',
            icon: 'camera-outline',
            onPress: () => scan.startScan('camera'),
          },
          {
            title: 'Choose from library',
            subtitle: 'A photo, or a screenshot of your order',
            icon: 'image-outline',
            onPress: () => scan.startScan('library'),
          },
        ]}
      />
    </Screen>
  );
}

// The two buttons share a line while their labels fit.
const Action = styled.View`
  flex-grow: 1;
  min-width: 36%;
`;
