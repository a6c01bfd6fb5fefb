import type { ReactElement } from 'react';
import { STORAGE_ERROR_MESSAGE } from '../../formatters/errors';
import type { DiaryShow } from '../../model/show';
import { ConfirmSheet } from '../../primitives/ConfirmSheet';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { deleteShow } from '../../store/shows/thunks';

interface DeleteShowSheetProps {
  show: DiaryShow;
  isOpen: boolean;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteShowSheet({
  show,
  onDeleted,
  ...sheetProps
}: DeleteShowSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const deletion = useAsyncAction(async () => {
    await dispatch(deleteShow(show.id));
    sheetProps.onClose();
    onDeleted();
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Delete this ticket?"
      message={`${show.artistName} will leave your archive, along with your rating, review and photo. This can’t be undone.`}
      confirmLabel="Delete ticket"
      cancelLabel="Keep it"
      isLoading={deletion.isRunning}
      error={deletion.error ? STORAGE_ERROR_MESSAGE : null}
      onConfirm={deletion.run}
    />
  );
}
