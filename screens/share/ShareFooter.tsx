import type { ReactElement } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../../primitives/Button';
import { ErrorMessage } from '../../primitives/ErrorMessage';
import { Footer } from '../../primitives/Screen';
import { useAsyncAction } from '../../primitives/useAsyncAction';

interface ShareFooterProps {
  /** Absent while the image is being captured. */
  uri?: string;
  fileName: string;
}

export function ShareFooter({ uri, fileName }: ShareFooterProps): ReactElement {
  const { shareSheet } = usePlatform();
  const sharing = useAsyncAction((imageUri: string) =>
    shareSheet.shareFile({
      uri: imageUri,
      name: fileName,
      mimeType: 'image/png',
    }),
  );

  return (
    <Footer>
      {sharing.error !== null && (
        <ErrorMessage message="The image couldn’t be shared. Try again." />
      )}
      <Button
        variant="filled"
        icon="export-variant"
        label="Share image"
        isLoading={uri === undefined || sharing.isRunning}
        onPress={() => uri && sharing.run(uri)}
      />
    </Footer>
  );
}
