import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useDiscardImportMutation } from '../../api/generated';
import { Button } from '../../primitives/Button';
import { ConfirmSheet } from '../../primitives/ConfirmSheet';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useDisclosure } from '../../primitives/useDisclosure';
import { formatImportError } from './importText';

/** For a setlist.fm import, which otherwise goes on, and then waits, after the user leaves. */
export function DiscardImportButton({
  importId,
}: {
  importId: string;
}): ReactElement {
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const [discardImport] = useDiscardImportMutation();
  const discard = useAsyncAction(async () => {
    await discardImport({ id: importId }).unwrap();
    sheet.onClose();
    navigation.goBack();
  });

  return (
    <>
      <Button variant="link" label="Cancel import" onPress={sheet.onOpen} />
      <ConfirmSheet
        {...sheet}
        title="Cancel this import?"
        message="Nothing has been added to your archive. You can start again at any time."
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep going"
        isLoading={discard.isRunning}
        error={discard.error ? formatImportError(discard.error) : null}
        onConfirm={() => discard.run()}
      />
    </>
  );
}
