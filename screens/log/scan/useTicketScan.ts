import { useRef, useState } from 'react';
import { formatCalendarDate } from '../../../formatters/dates';
import type { ShowQuery } from '../../../model/showQuery';
import { cleanLines, parseTicketText } from '../../../model/ticketText';
import type { ImageSource } from '../../../platform/imagePicker';
import { usePlatform } from '../../../platform/PlatformContext';
import { pickImage } from '../../../services/pickImage';

export type ScanProblem =
  'cancelled' | 'denied' | 'unavailable' | 'failed' | 'noText';

export type ScanState =
  | { status: 'idle' }
  | { status: 'reading'; imageUri: string }
  | { status: 'read'; imageUri: string; lines: string[] }
  | { status: 'stopped'; problem: ScanProblem; source: ImageSource };

export interface TicketScan {
  state: ScanState;
  /** The source of the previous scan, to repeat it for the next ticket. */
  lastSource: ImageSource | null;
  startScan: (source: ImageSource) => Promise<void>;
  resetScan: () => void;
}

/** The image and its lines stay in this state. Only the extracted queries go to onRead. */
export function useTicketScan(
  onRead: (queries: ShowQuery[]) => void,
): TicketScan {
  const platform = usePlatform();
  const [state, setState] = useState<ScanState>({ status: 'idle' });
  const [lastSource, setLastSource] = useState<ImageSource | null>(null);
  const currentImageUri = useRef<string | null>(null);

  async function readImage(
    imageUri: string,
    source: ImageSource,
  ): Promise<void> {
    currentImageUri.current = imageUri;
    setState({ status: 'reading', imageUri });
    const lines = await platform.textRecognizer
      .recognizeLines(imageUri)
      .catch(() => null);
    // The user has moved on meanwhile.
    if (currentImageUri.current !== imageUri) {
      return;
    }
    const texts = cleanLines(lines ?? [])
      .map(({ text }) => text)
      .filter(text => /[\p{L}\d]{2}/u.test(text));
    if (lines === null || texts.length === 0) {
      setState({
        status: 'stopped',
        problem: lines ? 'noText' : 'failed',
        source,
      });
      return;
    }
    setState({ status: 'read', imageUri, lines: [...new Set(texts)] });
    onRead(parseTicketText(lines, formatCalendarDate(new Date())).queries);
  }

  async function startScan(source: ImageSource): Promise<void> {
    setLastSource(source);
    const picked = await pickImage(platform, source);
    if (picked.status === 'picked') {
      await readImage(picked.uri, source);
      return;
    }
    // Backing out of a second scan keeps the first one.
    setState(current =>
      picked.status === 'cancelled' && current.status === 'read'
        ? current
        : { status: 'stopped', problem: picked.status, source },
    );
  }

  function resetScan(): void {
    currentImageUri.current = null;
    setState({ status: 'idle' });
  }

  return { state, lastSource, startScan, resetScan };
}
