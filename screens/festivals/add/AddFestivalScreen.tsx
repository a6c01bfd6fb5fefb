import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, type ScrollViewInstance } from 'react-native';
import uuid from 'react-native-uuid';
import type { FestivalPreview, FestivalSetDraft } from '../../../api/generated';
import { OfflineBanner } from '../../../components/states/OfflineBanner';
import { formatCount } from '../../../formatters/counts';
import {
  EMPTY_FESTIVAL_DRAFT,
  validateFestivalDraft,
  type FestivalDraft,
} from '../../../model/festivals/festivalDraft';
import { Button } from '../../../primitives/Button';
import { ErrorMessage } from '../../../primitives/ErrorMessage';
import { StackHeader } from '../../../primitives/headers';
import { Footer, Screen, ScrollContent } from '../../../primitives/Screen';
import { useToast } from '../../../primitives/Toast';
import { useAsyncAction } from '../../../primitives/useAsyncAction';
import { useDiscardGuard } from '../../../primitives/useDiscardGuard';
import {
  addSets,
  createEdition,
  previewLineUp,
} from '../../../store/festivals/lineUps';
import { useAppDispatch } from '../../../store/hooks';
import type { StackScreenProps } from '../../routeParams';
import { AmbiguitySheet, findQuestion } from './AmbiguitySheet';
import { FestivalFields, VenueField } from './FestivalFields';
import { LineUpFields } from './LineUpFields';
import { LineUpPreview } from './LineUpPreview';
import { formatPreviewError } from './previewMessages';

interface PendingLineUp {
  draft: FestivalDraft;
  preview: FestivalPreview;
}

/** Adds a festival, or a line-up to an existing one, in two steps: the form and the preview. */
export function AddFestivalScreen({
  route,
  navigation,
}: StackScreenProps<'AddFestival'>): ReactElement {
  const { edition, name = '', source = 'text' } = route.params ?? {};
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const scrollView = useRef<ScrollViewInstance>(null);
  const [initialDraft] = useState<FestivalDraft>({
    ...EMPTY_FESTIVAL_DRAFT,
    name,
    ...edition,
    source,
  });
  // One id for the whole visit, so that saving again after a failure adds no second festival.
  const [editionId] = useState(() => edition?.id ?? uuid.v4());
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [pending, setPending] = useState<PendingLineUp | null>(null);
  const guard = useDiscardGuard(draft !== initialDraft);

  const previewing = useAsyncAction(async (submittedDraft: FestivalDraft) => {
    Keyboard.dismiss();
    setDraft(submittedDraft);
    setHasSubmitted(true);
    const errors = validateFestivalDraft(submittedDraft);
    if (errors.name || errors.city || errors.venueName) {
      scrollView.current?.scrollTo({ y: 0 });
    } else if (Object.values(errors).some(Boolean)) {
      scrollView.current?.scrollToEnd();
    } else {
      const preview = await dispatch(previewLineUp(submittedDraft));
      setPending({
        draft: submittedDraft,
        preview,
      });
    }
  });

  // A refusal names a line of the line-up, whose field the message would otherwise cover.
  useEffect(() => {
    if (previewing.error) {
      scrollView.current?.scrollToEnd();
    }
  }, [previewing.error]);

  const saving = useAsyncAction(async ({ preview }: PendingLineUp) => {
    if (!edition) {
      await dispatch(createEdition(editionId, draft, preview));
    }
    const addedCount = await dispatch(addSets(editionId, preview));
    guard.allowLeaving();
    if (edition) {
      showToast(
        addedCount > 0
          ? `${formatCount(addedCount, 'set')} added.`
          : 'The schedule already has those sets.',
      );
      navigation.goBack();
    } else {
      navigation.replace('FestivalSchedule', { editionId });
    }
  });

  function returnToForm(): void {
    saving.clearError();
    setPending(null);
  }

  const fieldProps = {
    draft,
    errors: hasSubmitted ? validateFestivalDraft(draft) : {},
    onChange: (changes: Partial<FestivalDraft>) =>
      setDraft({ ...draft, ...changes }),
  };
  const error = pending ? saving.error : previewing.error;

  return (
    <Screen>
      {pending ? (
        <>
          <StackHeader title="Preview" onBack={returnToForm} />
          <LineUpPreview
            {...pending}
            editionId={editionId}
            isNewEdition={!edition}
            onRemoveSet={set => setPending(removeSet(pending, set))}
          />
        </>
      ) : (
        <>
          <StackHeader
            isModal
            title={edition ? 'Add to the line-up' : 'Add a festival'}
          />
          <ScrollContent ref={scrollView}>
            <OfflineBanner message="Adding a line-up needs a connection." />
            {!edition && <FestivalFields {...fieldProps} />}
            <LineUpFields
              {...fieldProps}
              hasSourceChoice={!edition || edition.isOwn}
            />
            {edition && draft.source === 'setlists' && (
              <VenueField {...fieldProps} />
            )}
          </ScrollContent>
        </>
      )}
      <Footer>
        {error && !findQuestion(error) ? (
          <ErrorMessage message={formatPreviewError(error)} />
        ) : null}
        {pending ? (
          <Button
            variant="filled"
            label={edition ? 'Add these sets' : 'Add festival'}
            isDisabled={
              edition !== undefined && pending.preview.sets.length === 0
            }
            isLoading={saving.isRunning}
            onPress={() => saving.run(pending)}
          />
        ) : (
          <Button
            variant="filled"
            label={
              draft.source === 'setlists'
                ? 'Find sets on setlist.fm'
                : 'Preview'
            }
            isLoading={previewing.isRunning}
            onPress={() => previewing.run(draft)}
          />
        )}
      </Footer>
      <AmbiguitySheet
        error={previewing.error}
        onAnswer={answer => previewing.run({ ...draft, ...answer })}
        onClose={previewing.clearError}
      />
      {guard.discardSheet}
    </Screen>
  );
}

function removeSet(
  pending: PendingLineUp,
  removedSet: FestivalSetDraft,
): PendingLineUp {
  const sets = pending.preview.sets.filter(set => set !== removedSet);
  return { ...pending, preview: { ...pending.preview, sets } };
}
