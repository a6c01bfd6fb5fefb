import { useState, type ReactElement } from 'react';
import { formatError } from '../../formatters/errors';
import {
  findHandleProblem,
  MAX_HANDLE_LENGTH,
  MIN_HANDLE_LENGTH,
  normalizeHandle,
  type HandleProblem,
} from '../../model/handle';
import { Button } from '../../primitives/Button';
import { Sheet } from '../../primitives/Sheet';
import { TextField } from '../../primitives/TextField';
import { useToast } from '../../primitives/Toast';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateProfile } from '../../store/profile';
import { selectUser } from '../../store/session';

const PROBLEM_MESSAGES: Record<HandleProblem, string> = {
  characters: 'Use only a to z, numbers and underscores.',
  tooShort: `Use at least ${MIN_HANDLE_LENGTH} characters.`,
  tooLong: `Use at most ${MAX_HANDLE_LENGTH} characters.`,
};

interface HandleSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function HandleSheet(sheetProps: HandleSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      title="Choose your handle"
      message="It’s how friends find you."
    >
      <HandleForm onSaved={sheetProps.onClose} />
    </Sheet>
  );
}

function HandleForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const user = useAppSelector(selectUser);
  const [text, setText] = useState(user?.hasChosenHandle ? user.handle : '');
  const [submittedHandle, setSubmittedHandle] = useState<string | null>(null);
  const handle = normalizeHandle(text);
  const problem = findHandleProblem(handle);
  const isSubmitted = handle === submittedHandle;

  const save = useAsyncAction(async () => {
    setSubmittedHandle(handle);
    if (problem === null) {
      await dispatch(updateProfile({ handle }));
      onSaved();
      showToast(`You’re now @${handle}.`);
    }
  });

  function getErrorMessage(): string | null {
    if (problem !== null) {
      // Every handle is too short while it is being typed.
      return problem !== 'tooShort' || isSubmitted
        ? PROBLEM_MESSAGES[problem]
        : null;
    }
    return isSubmitted && save.error
      ? formatError(save.error, {
          handle_taken: `@${handle} is taken. Try another.`,
        })
      : null;
  }

  return (
    <>
      <TextField
        autoFocus
        label="Handle"
        icon="at"
        hint={`${handle.length} / ${MAX_HANDLE_LENGTH}`}
        placeholder={user?.handle}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        value={text}
        error={getErrorMessage()}
        onChangeText={setText}
        onSubmitEditing={() => save.run()}
      />
      <Button
        variant="filled"
        label="Save handle"
        isLoading={save.isRunning}
        onPress={() => save.run()}
      />
    </>
  );
}
