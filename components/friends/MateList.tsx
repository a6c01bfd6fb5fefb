import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ShowMate } from '../../api/generated';
import { formatError } from '../../formatters/errors';
import { Button } from '../../primitives/Button';
import { ErrorMessage } from '../../primitives/ErrorMessage';
import { Sheet } from '../../primitives/Sheet';
import { useToast } from '../../primitives/Toast';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useDisclosure } from '../../primitives/useDisclosure';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session';
import { MatesSummary } from './MatesSummary';
import { UserRow } from './UserRow';

const STATE_LABELS: Record<ShowMate['state'], string> = {
  suggested: 'Suggested',
  accepted: 'Tagged',
  shared: 'Logged it too',
};

interface MateListProps {
  mates: ShowMate[];
  canRemoveTag: (mate: ShowMate) => boolean;
  onRemoveTag: (mate: ShowMate) => Promise<unknown>;
}

/** A show's mates in one line, which opens a sheet of all of them. */
export function MateList({
  mates,
  canRemoveTag,
  onRemoveTag,
}: MateListProps): ReactElement {
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const showToast = useToast();
  const ownUserId = useAppSelector(state => selectUser(state)?.id);

  const removal = useAsyncAction(async (mate: ShowMate) => {
    await onRemoveTag(mate);
    sheet.onClose();
    showToast('Tag removed.');
  });

  function close(): void {
    removal.clearError();
    sheet.onClose();
  }

  function openProfile(userId: string): void {
    close();
    navigation.navigate('UserProfile', { userId });
  }

  return (
    <>
      <MatesSummary
        users={mates.map(({ user }) => user)}
        onPress={sheet.onOpen}
      />
      <Sheet {...sheet} title="Show mates" onClose={close}>
        <View>
          {mates.map(mate => (
            <UserRow
              key={mate.user.id}
              user={mate.user}
              subtitle={STATE_LABELS[mate.state]}
              onPress={
                mate.user.id === ownUserId
                  ? undefined
                  : () => openProfile(mate.user.id)
              }
            >
              {canRemoveTag(mate) && (
                <Button
                  isCompact
                  variant="neutral"
                  label="Remove tag"
                  accessibilityLabel={`Remove tag of @${mate.user.handle}`}
                  isDisabled={removal.isRunning}
                  onPress={() => removal.run(mate)}
                />
              )}
            </UserRow>
          ))}
        </View>
        {removal.error ? (
          <ErrorMessage message={formatError(removal.error)} />
        ) : null}
      </Sheet>
    </>
  );
}
