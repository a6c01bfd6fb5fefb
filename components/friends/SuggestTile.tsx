import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { STORAGE_ERROR_MESSAGE } from '../../formatters/errors';
import { toggleUserId } from '../../model/friends/mates';
import type { DiaryShow } from '../../model/show';
import { ActionTile } from '../../primitives/ActionTile';
import { Button } from '../../primitives/Button';
import { ErrorMessage } from '../../primitives/ErrorMessage';
import { Column } from '../../primitives/layout';
import { Sheet } from '../../primitives/Sheet';
import { Text } from '../../primitives/Text';
import { useToast } from '../../primitives/Toast';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useDisclosure } from '../../primitives/useDisclosure';
import { addTags } from '../../store/friends/tags';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/network';
import { selectShowById } from '../../store/shows/selectors';
import { FriendChecklist } from './FriendChecklist';
import { useShowMates } from './useShowMates';

export function SuggestTile({ showId }: { showId: string }): ReactElement {
  const show = useAppSelector(state => selectShowById(state, showId));
  const isOnline = useAppSelector(selectIsOnline);
  const sheet = useDisclosure();
  const delayMessage = show && getDelayMessage(show, isOnline);
  return (
    <>
      <ActionTile icon="send-outline" label="Suggest" onPress={sheet.onOpen} />
      <Sheet {...sheet} isScrollable={false} title="Suggest to a friend">
        <SuggestForm
          showId={showId}
          existingTagCount={show?.taggedUserIds.length}
          delayMessage={delayMessage}
          onClose={sheet.onClose}
        />
      </Sheet>
    </>
  );
}

/** Says why friends will not hear of the show at once. */
function getDelayMessage(
  show: DiaryShow,
  isOnline: boolean,
): string | undefined {
  if (show.visibility === 'private') {
    return 'Only you can see this show, so friends won’t hear about it until you turn off “Only me”.';
  }
  if (show.festival && show.publishedAt === null) {
    return 'Friends hear about a set once its festival day has ended.';
  }
  return isOnline
    ? undefined
    : 'You’re offline. Friends will hear about it when you’re back online.';
}

interface SuggestFormProps {
  showId: string;
  existingTagCount: number | undefined;
  delayMessage: string | undefined;
  onClose: () => void;
}

function SuggestForm({
  showId,
  existingTagCount,
  delayMessage,
  onClose,
}: SuggestFormProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const mates = useShowMates(showId);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const suggest = useAsyncAction(async () => {
    await dispatch(addTags(showId, selectedIds));
    onClose();
    showToast(delayMessage ? 'Suggestion saved.' : 'Suggestion sent.');
  });

  function openInvite(): void {
    onClose();
    navigation.navigate('Invite', { showId });
  }

  const notesById = Object.fromEntries(
    mates.map(({ user, state }) => [
      user.id,
      state === 'suggested' ? 'Already suggested' : 'Was there too',
    ]),
  );
  return (
    <>
      <FriendChecklist
        header={
          <Column $gap="md">
            <Text color="textSecondary">
              {delayMessage ??
                'They’ll be asked to add this show to their own archive.'}
            </Text>
            <Button
              variant="neutral"
              icon="message-text-outline"
              label="Invite by text"
              onPress={openInvite}
            />
          </Column>
        }
        selectedIds={selectedIds}
        existingTagCount={existingTagCount}
        notesById={notesById}
        onToggle={userId => setSelectedIds(toggleUserId(selectedIds, userId))}
      />
      {suggest.error ? <ErrorMessage message={STORAGE_ERROR_MESSAGE} /> : null}
      <Button
        variant="filled"
        label="Send suggestion"
        isDisabled={selectedIds.length === 0}
        isLoading={suggest.isRunning}
        onPress={suggest.run}
      />
    </>
  );
}
