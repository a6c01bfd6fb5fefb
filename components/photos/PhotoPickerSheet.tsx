import { useState, type ReactElement } from 'react';
import type { ImageSource } from '../../platform/imagePicker';
import { usePlatform } from '../../platform/PlatformContext';
import { ConfirmSheet } from '../../primitives/ConfirmSheet';
import { MenuSheet, type MenuAction } from '../../primitives/MenuSheet';
import type { SheetProps } from '../../primitives/Sheet';
import { useToast } from '../../primitives/Toast';
import { pickImage } from '../../services/pickImage';

const FAILURE_MESSAGES = {
  unavailable: 'There’s no camera to use. Choose from your library instead.',
  failed: 'Couldn’t open that picture. Try another one.',
};

interface PhotoPickerSheetProps extends SheetProps {
  /** Receives the temporary URI of a resized JPEG. */
  onPick: (uri: string) => void;
  /** Adds "Remove photo". */
  onRemove?: () => void;
  maxEdgePixels?: number;
}

export function PhotoPickerSheet({
  onPick,
  onRemove,
  maxEdgePixels,
  ...sheetProps
}: PhotoPickerSheetProps): ReactElement {
  const platform = usePlatform();
  const showToast = useToast();
  const [isDenied, setIsDenied] = useState(false);

  async function pickFrom(source: ImageSource): Promise<void> {
    const result = await pickImage(platform, source, maxEdgePixels);
    if (result.status === 'picked') {
      onPick(result.uri);
    } else if (result.status === 'denied') {
      setIsDenied(true);
    } else if (result.status !== 'cancelled') {
      showToast(FAILURE_MESSAGES[result.status]);
    }
  }

  function openSettings(): void {
    setIsDenied(false);
    platform.permissions.openSettings();
  }

  const actions: MenuAction[] = [
    {
      title: 'Choose from library',
      icon: 'image-outline',
      onPress: () => pickFrom('library'),
    },
    {
      title: 'Take a photo',
      icon: 'camera-outline',
      onPress: () => pickFrom('camera'),
    },
  ];
  if (onRemove) {
    actions.push({
      title: 'Remove photo',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: onRemove,
    });
  }

  return (
    <>
      <MenuSheet {...sheetProps} actions={actions} />
      <ConfirmSheet
        isOpen={isDenied}
        title="Access is turned off"
        message="Houselights needs your camera or photos to add a picture. You can allow that in Settings."
        confirmLabel="Open Settings"
        cancelLabel="Not now"
        isDestructive={false}
        onConfirm={openSettings}
        onClose={() => setIsDenied(false)}
      />
    </>
  );
}
