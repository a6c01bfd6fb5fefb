import type { ReactElement } from 'react';
import type { LocalFile } from '../../../platform/files';
import { pendingShare } from '../../standIns/shareSheet';
import { useObservable } from './createObservable';
import { SystemDialog } from './SystemDialog';

function SharedFile({ file }: { file: LocalFile }): ReactElement {
  return (
    <>
      {file.mimeType.startsWith('image/') && (
        <img className="shared-image" src={file.uri} alt="Shared image" />
      )}
      <a className="shared-file" href={file.uri} download={file.name}>
        Save {file.name}
      </a>
    </>
  );
}

export function ShareDialog(): ReactElement | null {
  const share = useObservable(pendingShare);
  if (share === null) {
    return null;
  }
  const { content, close } = share;
  return (
    <SystemDialog label="System share sheet" onCancel={close}>
      <header>
        <h2>{content.type === 'file' ? 'Share' : 'New message'}</h2>
        <button onClick={close}>Done</button>
      </header>
      {content.type === 'file' ? (
        <SharedFile file={content.file} />
      ) : (
        <p className="sms-message" data-testid="sms-message">
          {content.message}
        </p>
      )}
    </SystemDialog>
  );
}
