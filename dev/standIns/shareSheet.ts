import type { LocalFile } from '../../platform/files';
import type { ShareSheet } from '../../platform/shareSheet';
import { createObservable } from '../preview/device/createObservable';

type SharedContent =
  { type: 'file'; file: LocalFile } | { type: 'sms'; message: string };

interface PendingShare {
  content: SharedContent;
  close(): void;
}

export const pendingShare = createObservable<PendingShare | null>(null);

function presentContent(content: SharedContent): Promise<void> {
  return new Promise(resolve => {
    pendingShare.set({
      content,
      close() {
        pendingShare.set(null);
        resolve();
      },
    });
  });
}

export const shareSheet: ShareSheet = {
  shareFile: file => presentContent({ type: 'file', file }),
  composeSms: message => presentContent({ type: 'sms', message }),
};
