import { useState, type ReactElement } from 'react';
import { useSaveFestivalMutation } from '../../../api/generated';
import { OfflineBanner } from '../../../components/states/OfflineBanner';
import { formatError } from '../../../formatters/errors';
import {
  EMPTY_FESTIVAL_DRAFT,
  validateFestivalDraft,
  type FestivalDraft,
} from '../../../model/festivals/festivalDraft';
import { Button } from '../../../primitives/Button';
import { ErrorMessage } from '../../../primitives/ErrorMessage';
import { StackHeader } from '../../../primitives/headers';
import { Footer, Screen, ScrollContent } from '../../../primitives/Screen';
import { Text } from '../../../primitives/Text';
import { useAsyncAction } from '../../../primitives/useAsyncAction';
import { useDiscardGuard } from '../../../primitives/useDiscardGuard';
import { useAppDispatch } from '../../../store/hooks';
import { syncNow } from '../../../store/sync/syncNow';
import type { StackScreenProps } from '../../routeParams';
import { FestivalFields } from '../add/FestivalFields';

const MESSAGES_BY_CODE = {
  sets_outside_dates:
    'Some sets fall outside those days. Remove them first, or keep the same number of days.',
  festival_has_other_tickets:
    'Friends have circled sets here, so the sets can’t move to other days or another time zone.',
};

export function EditFestivalScreen({
  route,
  navigation,
}: StackScreenProps<'EditFestival'>): ReactElement {
  const { edition } = route.params;
  const dispatch = useAppDispatch();
  const [saveFestival] = useSaveFestivalMutation();
  const [initialDraft] = useState<FestivalDraft>({
    ...EMPTY_FESTIVAL_DRAFT,
    ...edition,
  });
  const [draft, setDraft] = useState(initialDraft);
  const guard = useDiscardGuard(draft !== initialDraft);
  const errors = validateFestivalDraft(draft);

  const saving = useAsyncAction(async () => {
    const { name, city, venueName, startDate, endDate } = draft;
    const timeZone = draft.timeZone ?? edition.timeZone;
    await saveFestival({
      id: edition.id,
      body: { name, city, venueName, startDate, endDate, timeZone },
    }).unwrap();
    // The server has corrected the tickets too.
    await dispatch(syncNow());
    guard.allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen>
      <StackHeader isModal title="Edit festival" />
      <ScrollContent>
        <OfflineBanner message="Editing a festival needs a connection." />
        <FestivalFields
          draft={draft}
          errors={errors}
          onChange={changes => setDraft({ ...draft, ...changes })}
        />
        <Text variant="caption">
          Move both days and the sets move with them. Set times stay as listed.
        </Text>
      </ScrollContent>
      <Footer>
        {saving.error ? (
          <ErrorMessage message={formatError(saving.error, MESSAGES_BY_CODE)} />
        ) : null}
        <Button
          variant="filled"
          label="Save"
          isDisabled={Object.values(errors).some(Boolean)}
          isLoading={saving.isRunning}
          onPress={saving.run}
        />
      </Footer>
      {guard.discardSheet}
    </Screen>
  );
}
