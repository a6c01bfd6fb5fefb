import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DeleteShowSheet } from '../../components/archive/DeleteShowSheet';
import { DuplicateShowSheet } from '../../components/archive/DuplicateShowSheet';
import { useSectionScroll } from '../../components/fields/useSectionScroll';
import { STORAGE_ERROR_MESSAGE } from '../../formatters/errors';
import { MAX_TAG_COUNT } from '../../model/friends/mates';
import type { DiaryShow } from '../../model/show';
import {
  MAX_SUPPORTING_ARTIST_COUNT,
  type ShowProblem,
} from '../../model/showValidation';
import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../../primitives/Button';
import { ErrorMessage } from '../../primitives/ErrorMessage';
import { StackHeader } from '../../primitives/headers';
import { IconButton } from '../../primitives/IconButton';
import { Footer, Screen, ScrollContent } from '../../primitives/Screen';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useDiscardGuard } from '../../primitives/useDiscardGuard';
import { useDisclosure } from '../../primitives/useDisclosure';
import { DuplicateShowError } from '../../store/shows/errors';
import type { NewShowParams, RootStackParams } from '../routeParams';
import { EditorSummary } from './EditorSummary';
import { EventFields } from './EventFields';
import { PersonalFields } from './PersonalFields';
import { useShowForm } from './useShowForm';

const PROBLEM_SUMMARIES: Record<ShowProblem, string> = {
  missingArtist: 'The ticket needs an artist.',
  missingDate: 'The ticket needs a date.',
  futureDate: 'The date can’t be in the future.',
  longReview: 'Shorten the review to save it.',
  tooManySupportingArtists: `A ticket holds up to ${MAX_SUPPORTING_ARTIST_COUNT} other artists.`,
  tooManyTags: `You can tag up to ${MAX_TAG_COUNT} friends.`,
};

interface ShowEditorProps extends Partial<NewShowParams> {
  existingShow?: DiaryShow;
}

export function ShowEditor({
  existingShow,
  prefill,
  suggestedShowId,
  isManual = false,
  canLogAnother = false,
}: ShowEditorProps): ReactElement {
  const navigation =
    useNavigation<NativeStackNavigationProp<RootStackParams>>();
  const { haptics } = usePlatform();
  const form = useShowForm({ existingShow, prefill, suggestedShowId });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.hasChanges);
  const deleteSheet = useDisclosure();
  const eventScroll = useSectionScroll({ isPinned: false });
  const [isEventOpen, setIsEventOpen] = useState(
    isManual || form.problems.length > 0,
  );
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const problems = hasTriedSaving ? form.problems : [];
  const isFestivalSet = Boolean((existingShow ?? prefill)?.festivalSetId);

  function scrollToProblem(problem: ShowProblem): void {
    if (problem === 'missingArtist') {
      eventScroll.scrollToStart();
    } else if (problem === 'missingDate' || problem === 'futureDate') {
      eventScroll.scrollToEnd();
    }
  }

  const save = useAsyncAction(async (nextTab: 'Archive' | 'Log') => {
    setHasTriedSaving(true);
    if (form.problems[0]) {
      scrollToProblem(form.problems[0]);
      return;
    }
    const showId = await form.saveShow();
    haptics.playTap();
    allowLeaving();
    if (showId === existingShow?.id) {
      navigation.goBack();
    } else if (nextTab === 'Log') {
      navigation.popTo('Tabs', {
        screen: 'Log',
        params: { savedShowId: showId },
      });
    } else {
      navigation.popTo('Tabs', {
        screen: 'Archive',
        params: { printedShowId: showId },
      });
    }
  });
  const duplicateId =
    save.error instanceof DuplicateShowError ? save.error.existingShowId : null;

  function leaveAfterDeletion(): void {
    allowLeaving();
    navigation.popTo('Tabs');
  }

  return (
    <Screen>
      <StackHeader isModal title={existingShow ? 'Edit show' : 'New show'}>
        {existingShow && (
          <IconButton
            icon="trash-can-outline"
            label="Delete show"
            onPress={deleteSheet.onOpen}
          />
        )}
      </StackHeader>
      <ScrollContent {...eventScroll.scrollViewProps}>
        <EditorSummary
          fields={form.fields}
          designSeed={form.designSeed}
          onEditDetails={isEventOpen ? undefined : () => setIsEventOpen(true)}
          onChangeStars={stars => form.editFields({ stars })}
        />
        {isEventOpen && (
          <View onLayout={eventScroll.measureSection}>
            <EventFields
              event={form.fields}
              problems={problems}
              isFestivalSet={isFestivalSet}
              onChange={form.editFields}
            />
          </View>
        )}
        <PersonalFields form={form} isFestivalSet={isFestivalSet} />
      </ScrollContent>
      <Footer>
        {problems[0] && (
          <ErrorMessage message={PROBLEM_SUMMARIES[problems[0]]} />
        )}
        {save.error !== null && duplicateId === null && (
          <ErrorMessage message={STORAGE_ERROR_MESSAGE} />
        )}
        <Button
          variant="filled"
          icon="printer-pos-outline"
          label="Save ticket"
          isLoading={save.isRunning}
          onPress={() => save.run('Archive')}
        />
        {canLogAnother && (
          <Button
            variant="link"
            label="Save and log another"
            onPress={() => save.run('Log')}
          />
        )}
      </Footer>
      <DuplicateShowSheet
        existingShowId={duplicateId}
        onClose={save.clearError}
      />
      {existingShow && (
        <DeleteShowSheet
          {...deleteSheet}
          show={existingShow}
          onDeleted={leaveAfterDeletion}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
