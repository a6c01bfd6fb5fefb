import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { DaySelector } from '../../components/festivals/DaySelector';
import { STORAGE_ERROR_MESSAGE } from '../../formatters/errors';
import {
  readSetDraft,
  type SetDraft,
  type SetDraftErrors,
} from '../../model/festivals/setDraft';
import { normalizeName } from '../../model/names';
import { Button } from '../../primitives/Button';
import { Chip } from '../../primitives/Chip';
import { ErrorMessage } from '../../primitives/ErrorMessage';
import { SectionHeader, StackHeader } from '../../primitives/headers';
import { Column, WrappingRow } from '../../primitives/layout';
import { Footer, Screen, ScrollContent } from '../../primitives/Screen';
import { SwitchRow } from '../../primitives/SwitchRow';
import { TextField } from '../../primitives/TextField';
import { useToast } from '../../primitives/Toast';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useDiscardGuard } from '../../primitives/useDiscardGuard';
import { circleUnlistedSet } from '../../store/festivals/circleSet';
import { useAppDispatch } from '../../store/hooks';
import { DuplicateShowError } from '../../store/shows/errors';
import { spacing } from '../../theme/tokens';
import type { StackScreenProps } from '../routeParams';

const MAX_STAGE_SUGGESTION_COUNT = 4;

export function AddSetScreen({
  route,
  navigation,
}: StackScreenProps<'AddSet'>): ReactElement {
  const { calendar, stages, date, artistName } = route.params;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [draft, setDraft] = useState<SetDraft>({
    artistName,
    date,
    stage: '',
    startTime: '',
  });
  const [isSurprise, setIsSurprise] = useState(false);
  const [errors, setErrors] = useState<SetDraftErrors>({});
  const guard = useDiscardGuard(
    draft.artistName !== artistName || draft.stage + draft.startTime !== '',
  );
  const stageSuggestions = stages
    .filter(
      stage =>
        stage !== draft.stage &&
        normalizeName(stage).includes(normalizeName(draft.stage)),
    )
    .slice(0, MAX_STAGE_SUGGESTION_COUNT);

  const changeField = (field: keyof SetDraft) => (value: string) => {
    setDraft({ ...draft, [field]: value });
    setErrors({ ...errors, [field]: undefined });
  };

  const saving = useAsyncAction(async () => {
    const result = readSetDraft(draft, stages);
    setErrors(result.errors);
    if (result.set) {
      await dispatch(circleUnlistedSet(calendar, result.set, isSurprise));
      showToast(`${result.set.artistName} is circled.`);
      guard.allowLeaving();
      navigation.goBack();
    }
  });

  return (
    <Screen>
      <StackHeader isModal title="Add a set" />
      <ScrollContent>
        <TextField
          label="Artist"
          autoFocus={artistName === ''}
          autoCapitalize="words"
          autoCorrect={false}
          value={draft.artistName}
          error={errors.artistName}
          onChangeText={changeField('artistName')}
        />
        {calendar.days.length > 1 && (
          <Column $gap="sm">
            <SectionHeader title="Day" />
            <DaySelector
              dates={calendar.days.map(day => day.date)}
              date={draft.date}
              onChange={changeField('date')}
            />
          </Column>
        )}
        <TextField
          label="Start time"
          hint="Optional"
          placeholder="21:30"
          keyboardType="numbers-and-punctuation"
          value={draft.startTime}
          error={errors.startTime}
          onChangeText={changeField('startTime')}
        />
        <Column $gap="xs">
          <TextField
            label="Stage"
            hint="Optional"
            autoCapitalize="words"
            value={draft.stage}
            error={errors.stage}
            onChangeText={changeField('stage')}
          />
          <Suggestions>
            {stageSuggestions.map(stage => (
              <Chip
                key={stage}
                label={stage}
                onPress={() => changeField('stage')(stage)}
              />
            ))}
          </Suggestions>
        </Column>
        <SwitchRow
          title="It was a surprise set"
          icon="party-popper"
          hasDivider={false}
          isOn={isSurprise}
          onChange={setIsSurprise}
        />
      </ScrollContent>
      <Footer>
        {saving.error ? (
          <ErrorMessage
            message={
              saving.error instanceof DuplicateShowError
                ? 'Already in your archive.'
                : STORAGE_ERROR_MESSAGE
            }
          />
        ) : null}
        <Button
          variant="filled"
          label="Add and circle"
          isLoading={saving.isRunning}
          onPress={saving.run}
        />
      </Footer>
      {guard.discardSheet}
    </Screen>
  );
}

const Suggestions = styled(WrappingRow)`
  column-gap: ${spacing.sm}px;
`;
