import type { ReactElement } from 'react';
import { Button } from './Button';
import { ErrorMessage } from './ErrorMessage';
import { Column } from './layout';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
}

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isLoading,
  error,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {error ? <ErrorMessage message={error} /> : null}
      <Column $gap="md">
        <Button
          variant={isDestructive ? 'danger' : 'filled'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          variant="neutral"
          label={cancelLabel}
          onPress={sheetProps.onClose}
        />
      </Column>
    </Sheet>
  );
}
