import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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
const SCROLL_ANCHORING = { disabled: true };

interface Item {
  phase: EditionPhase;
  /** Null for the phase's heading. */
  edition: ListedEdition | null;
}

interface EditionListProps {
  editions: ListedEdition[];
  onRefresh: () => unknown;
}

export function EditionList({
  editions,
  onRefresh,
}: EditionListProps): ReactElement {
  const refresh = useAsyncAction(async () => onRefresh());
  const items = groupEditions(editions, useCurrentTime()).flatMap(group =>
    [null, ...group.editions].map((edition): Item => ({
      phase: group.phase,
      edition,
    })),
  );
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.edition?.id ?? item.phase}
      getItemType={item => (item.edition ? 'edition' : 'heading')}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      renderItem={({ item: { phase, edition } }) =>
        edition ? (
          <EditionCell edition={edition} phase={phase} />
        ) : (
          <ListHeading title={PHASE_TITLES[phase]} />
        )
      }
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
