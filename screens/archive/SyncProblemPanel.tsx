import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatError } from '../../formatters/errors';
import type { DiaryShow } from '../../model/show';
import type { SyncProblem } from '../../model/showRecord';
import { Button } from '../../primitives/Button';
import { ConfirmSheet } from '../../primitives/ConfirmSheet';
import { ErrorMessage } from '../../primitives/ErrorMessage';
import { Icon } from '../../primitives/Icon';
import { Column, Panel, Row } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useDisclosure } from '../../primitives/useDisclosure';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  discardUnsyncedChanges,
  retryUnsyncedChanges,
  saveAsNewShow,
} from '../../store/shows/resolutions';
import { selectIsOnlyOnPhone } from '../../store/shows/selectors';
import { MergeSheet } from './MergeSheet';

const REFUSAL_MESSAGES: Record<string, string> = {
  future_date:
    'Its date is in the future. Edit the date, or check this phone’s clock.',
  show_limit_reached: 'Your archive is full: it holds up to 20,000 shows.',
  festival_not_found: 'Its festival is no longer available.',
  invalid_photo:
    'Its photo couldn’t be read. Edit the ticket and choose another.',
  photo_too_large:
    'Its photo is too large: the limit is 15 MB. Edit the ticket and choose another.',
};

const DISCARD_TICKET_TEXTS = {
  label: 'Discard this ticket',
  message:
    'It’s only on this phone, so its rating, review and photo go with it. This can’t be undone.',
};

const DISCARD_CHANGES_TEXTS = {
  label: 'Discard unsynced changes',
  message: 'The ticket goes back to how it was when it last synced.',
};

interface ProblemTexts {
  title: string;
  message: string;
  actionLabel: string;
}

function getProblemTexts(problem: SyncProblem): ProblemTexts {
  switch (problem.type) {
    case 'duplicate':
      return {
        title: 'Already in your archive.',
        message:
          'You logged this show on another phone too. Merge the two into one ticket.',
        actionLabel: 'Merge tickets',
      };
    case 'deletedElsewhere':
      return {
        title: 'Deleted on another phone',
        message:
          'Your changes are still here. You can keep them as a new ticket with the same look.',
        actionLabel: 'Keep this ticket',
      };
    case 'photoMissing':
      return {
        title: 'The photo is missing',
        message:
          'It disappeared from this phone before it could upload. The rest of the ticket is safe.',
        actionLabel: 'Choose it again',
      };
    case 'refused':
      return {
        title: 'This ticket couldn’t sync',
        message:
          REFUSAL_MESSAGES[problem.code] ??
          'It’s safe on this phone. Try again, or edit it.',
        actionLabel: 'Try again',
      };
  }
}

interface SyncProblemPanelProps {
  show: DiaryShow;
  problem: SyncProblem;
}

export function SyncProblemPanel({
  show,
  problem,
}: SyncProblemPanelProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const mergeSheet = useDisclosure();
  const discardSheet = useDisclosure();
  const { title, message, actionLabel } = getProblemTexts(problem);

  const isOnlyOnPhone = useAppSelector(state =>
    selectIsOnlyOnPhone(state, show.id),
  );
  const discardTexts = isOnlyOnPhone
    ? DISCARD_TICKET_TEXTS
    : DISCARD_CHANGES_TEXTS;
  const switchToShow = (showId: string): void =>
    navigation.navigate('ShowDetail', { showId });

  const resolve = useAsyncAction(async () => {
    switch (problem.type) {
      case 'duplicate':
        return mergeSheet.onOpen();
      case 'deletedElsewhere':
        return switchToShow(await dispatch(saveAsNewShow(show.id)));
      case 'photoMissing':
        return navigation.navigate('ShowEditor', { showId: show.id });
      case 'refused':
        return dispatch(retryUnsyncedChanges(show.id));
    }
  });
  const discard = useAsyncAction(() => {
    discardSheet.onClose();
    return dispatch(discardUnsyncedChanges(show.id));
  });
  const error = resolve.error ?? discard.error;

  return (
    <Panel $gap="sm" role="alert">
      <Row $gap="sm">
        <Icon name="alert" size={20} color="danger" />
        <Text variant="heading">{title}</Text>
      </Row>
      <Text variant="detail" color="textSecondary">
        {message}
      </Text>
      {error ? <ErrorMessage message={formatError(error)} /> : null}
      <Column>
        <Button
          variant="filled"
          isCompact
          label={actionLabel}
          isLoading={resolve.isRunning}
          onPress={resolve.run}
        />
        <Button
          variant="link"
          label={discardTexts.label}
          onPress={discardSheet.onOpen}
        />
      </Column>
      {problem.type === 'duplicate' && (
        <MergeSheet
          {...mergeSheet}
          duplicate={show}
          existingShowId={problem.existingShowId}
          onMerged={switchToShow}
        />
      )}
      <ConfirmSheet
        {...discardSheet}
        title={`${discardTexts.label}?`}
        message={discardTexts.message}
        confirmLabel="Discard"
        onConfirm={discard.run}
      />
    </Panel>
  );
}
