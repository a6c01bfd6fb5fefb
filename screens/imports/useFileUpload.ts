import { useState } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { useAsyncAction } from '../../primitives/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { uploadImportFile } from '../../store/imports';
import { useAbortOnUnmount } from './useAbortOnUnmount';

export interface Upload {
  fileName: string;
  fraction: number;
}

interface FileUpload {
  /** Null while no file is on its way. */
  upload: Upload | null;
  error: unknown;
  chooseFile: () => void;
  cancel: () => void;
}

export function useFileUpload(
  onUploaded: (importId: string) => void,
): FileUpload {
  const dispatch = useAppDispatch();
  const { documentPicker } = usePlatform();
  const { createSignal, abort } = useAbortOnUnmount();
  const [upload, setUpload] = useState<Upload | null>(null);

  const { run, error, isRunning } = useAsyncAction(async () => {
    setUpload(null);
    const document = await documentPicker.pickDocument();
    if (document === null) {
      return;
    }
    const signal = createSignal();
    const onProgress = (fraction: number): void =>
      setUpload({ fileName: document.name, fraction });
    onProgress(0);
    try {
      onUploaded(
        await dispatch(uploadImportFile(document, { signal, onProgress })),
      );
    } catch (reason) {
      if (!signal.aborted) {
        throw reason;
      }
    }
  });

  return {
    upload: isRunning ? upload : null,
    error,
    chooseFile: () => run(),
    cancel: abort,
  };
}
