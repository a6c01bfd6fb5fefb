import { useCallback, useState } from 'react';
import type { CaptureResult } from '../../components/share/StoryCapture';
import type { StoryExtras } from '../../components/share/StoryView';

interface StoryCaptureState {
  /** The key of the StoryCapture to mount. It changes whenever a new image is needed. */
  captureKey: string;
  isCapturing: boolean;
  /** The previous result stays while a new one is captured, so the preview does not blink. */
  result?: CaptureResult;
  saveResult(result: CaptureResult): void;
  retryCapture(): void;
}

export function useStoryCapture(extras: StoryExtras): StoryCaptureState {
  const [retryCount, setRetryCount] = useState(0);
  const [saved, setSaved] = useState<{ key: string; result: CaptureResult }>();
  const captureKey = JSON.stringify([extras, retryCount]);
  const saveResult = useCallback(
    (result: CaptureResult) => setSaved({ key: captureKey, result }),
    [captureKey],
  );
  return {
    captureKey,
    isCapturing: saved?.key !== captureKey,
    result: saved?.result,
    saveResult,
    retryCapture: () => setRetryCount(retryCount + 1),
  };
}
