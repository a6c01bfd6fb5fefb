import { useState, type ReactElement } from 'react';
import { useLazyGetInviteQuery } from '../../api/generated';
import { getInviteRefusal } from '../../model/invites/inviteRefusal';
import { parseInviteToken } from '../../model/invites/inviteToken';
import { Button } from '../../primitives/Button';
import { Sheet } from '../../primitives/Sheet';
import { TextField } from '../../primitives/TextField';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import type { Disclosure } from '../../primitives/useDisclosure';
import { useAppDispatch } from '../../store/hooks';
import { setPendingInviteToken } from '../../store/invites';

const NOT_A_LINK_MESSAGE =
  'That isn’t an invite link. Copy the whole link from your friend’s text.';

export function PasteInviteSheet({
  isOpen,
  onClose,
}: Disclosure): ReactElement {
  const dispatch = useAppDispatch();
  const [getInvite] = useLazyGetInviteQuery();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(null);
  }

  const submit = useAsyncAction(async () => {
    const token = parseInviteToken(text);
    if (token === null) {
      setErrorMessage(NOT_A_LINK_MESSAGE);
      return;
    }
    // Any other failure keeps the token, which is checked again when it is claimed.
    const refusal = getInviteRefusal((await getInvite({ token })).error);
    if (refusal) {
      setErrorMessage(`${refusal.title}. ${refusal.message}`);
      return;
    }
    await dispatch(setPendingInviteToken(token));
    changeText('');
    onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Got an invite?"
      message="Paste the link from your friend’s text, or the whole message."
    >
      <TextField
        label="Invite link"
        icon="link-variant"
        placeholder="https://…"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        value={text}
        error={errorMessage}
        onChangeText={changeText}
        onClear={() => changeText('')}
        onSubmitEditing={() => submit.run()}
      />
      <Button
        variant="filled"
        label="Use this invite"
        isLoading={submit.isRunning}
        onPress={submit.run}
      />
    </Sheet>
  );
}
