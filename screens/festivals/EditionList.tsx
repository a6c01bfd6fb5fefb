import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { FestivalCard } from '../../components/festivals/FestivalCard';
import { ListHeading } from '../../components/festivals/ListHeading';
import { useCurrentTime } from '../../components/festivals/useCurrentTime';
import {
  groupEditions,
  type EditionPhase,
} from '../../model/festivals/editions';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { selectEditionTickets } from '../../store/festivals/selectors';
import type { ListedEdition } from '../../store/festivals/useEditionSearch';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/tokens';

const PHASE_TITLES: Record<EditionPhase, string> = {
  current: 'On now',
  upcoming: 'Upcoming',
  past: 'Past',
};

interface EditionListProps {
  editions: ListedEdition[];
  onRefresh: () => unknown;
}

export function EditionList({
  editions,
  onRefresh,
}: EditionListProps): ReactElement {
  const refresh = useAsyncAction(async () => onRefresh());
  const sections = groupEditions(editions, useCurrentTime()).map(group => ({
    key: group.phase,
    data: group.editions,
  }));
  return (
    <SectionList
      sections={sections}
      keyExtractor={edition => edition.id}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      renderSectionHeader={({ section }) => (
        <ListHeading title={PHASE_TITLES[section.key]} />
      )}
      renderItem={({ item, section }) => (
        <EditionCell edition={item} phase={section.key} />
      )}
    />
  );
}

function EditionCell({
  edition,
  phase,
}: {
  edition: ListedEdition;
  phase: EditionPhase;
}): ReactElement {
  const navigation = useNavigation();
  const circledCount = useAppSelector(
    state => selectEditionTickets(state, edition.id).length,
  );
  return (
    <Cell>
      <FestivalCard
        edition={edition}
        phase={phase}
        circledCount={circledCount}
        matchedArtists={edition.matchedArtists}
        onPress={() =>
          navigation.navigate('FestivalSchedule', { editionId: edition.id })
        }
      />
    </Cell>
  );
}

const Cell = styled.View`
  padding: 7px ${spacing.lg}px;
`;

const styles = StyleSheet.create({ content: { paddingBottom: spacing.md } });
