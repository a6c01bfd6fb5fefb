import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';
import './systemDialog.css';

interface SystemDialogProps {
  label: string;
  /** Follows the system's color scheme when absent. */
  colorScheme?: 'dark' | 'light';
  onCancel(): void;
  children: ReactNode;
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** A sheet of the operating system. The browser's top layer keeps it above the app's own modals. */
export function SystemDialog({
  label,
  colorScheme,
  onCancel,
  children,
}: SystemDialogProps): ReactElement {
  return createPortal(
    <dialog
      ref={openDialog}
      className="system-dialog"
      aria-label={label}
      data-color-scheme={colorScheme}
      onCancel={onCancel}
    >
      {children}
    </dialog>,
    document.body,
  );
}
