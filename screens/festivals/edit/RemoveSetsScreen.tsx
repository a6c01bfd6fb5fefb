import { useMemo, useState, type ReactElement } from 'react';
import {
  useRemoveFestivalSetMutation,
  type FestivalSet,
} from '../../../api/generated';
import { RemovableSetList } from '../../../components/festivals/RemovableSetList';
import { OfflineBanner } from '../../../components/states/OfflineBanner';
import { formatError } from '../../../formatters/errors';
import { Button } from '../../../primitives/Button';
import { ConfirmSheet } from '../../../primitives/ConfirmSheet';
import { StackHeader } from '../../../primitives/headers';
import { Inset } from '../../../primitives/layout';
import { Footer, Screen } from '../../../primitives/Screen';
import { Text } from '../../../primitives/Text';
import { useAsyncAction } from '../../../primitives/useAsyncAction';
import { useSchedule } from '../../../store/festivals/useSchedule';
import type { StackScreenProps } from '../../routeParams';

/** Opens over the schedule, which has already loaded its sets. */
export function RemoveSetsScreen({
  route,
  navigation,
}: StackScreenProps<'RemoveSets'>): ReactElement {
  const { editionId } = route.params;
  const schedule = useSchedule(editionId).data;
  const sets = useMemo(
    () => schedule?.sets.filter(set => !set.isCancelled) ?? [],
    [schedule],
  );
  const [removeSet] = useRemoveFestivalSetMutation();
  const [selectedSet, setSelectedSet] = useState<FestivalSet | null>(null);
  const removal = useAsyncAction(async (setId: string) => {
    await removeSet({ id: editionId, setId }).unwrap();
    setSelectedSet(null);
  });

  function closeSheet(): void {
    removal.clearError();
    setSelectedSet(null);
  }

  return (
    <Screen>
      <StackHeader isModal title="Remove sets" />
      <RemovableSetList
        sets={sets}
        onRemove={setSelectedSet}
        header={
          <Inset $gap="md">
            <OfflineBanner message="Removing a set needs a connection." />
            <Text variant="caption">
              {schedule && sets.length === 0
                ? 'No sets are left. Add a line-up from the festival’s menu.'
                : 'To correct a set, remove it and add it to the line-up again.'}
            </Text>
          </Inset>
        }
      />
      <Footer>
        <Button
          variant="filled"
          label="Done"
          onPress={() => navigation.goBack()}
        />
      </Footer>
      {selectedSet && (
        <ConfirmSheet
          isOpen
          title={`Remove ${selectedSet.artistName}?`}
          message="If anyone has circled this set, it’s marked as cancelled and their ticket stays."
          confirmLabel="Remove set"
          isLoading={removal.isRunning}
          error={removal.error ? formatError(removal.error) : null}
          onConfirm={() => removal.run(selectedSet.id)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
