import type { ReactElement } from 'react';
import { TicketOutline } from '../../../components/ticket/illustrations';
import type { ImageSource } from '../../../platform/imagePicker';
import { usePlatform } from '../../../platform/PlatformContext';
import { Button, type ButtonProps } from '../../../primitives/Button';
import { EmptyState } from '../../../primitives/EmptyState';
import { Icon, type IconName } from '../../../primitives/Icon';
import type { ScanProblem } from './useTicketScan';

interface ScanProblemStateProps {
  problem: ScanProblem;
  source: ImageSource;
  onScan: (source: ImageSource) => void;
  onTypeInstead: () => void;
}

interface Description {
  icon: IconName;
  title: string;
  message: string;
  action: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function ScanProblemState({
  problem,
  source,
  onScan,
  onTypeInstead,
}: ScanProblemStateProps): ReactElement {
  const { permissions } = usePlatform();
  const isCamera = source === 'camera';
  const scanAgain = {
    label: isCamera ? 'Take another photo' : 'Choose another picture',
    onPress: () => onScan(source),
  };
  const descriptions: Record<ScanProblem, Description> = {
    denied: {
      icon: isCamera ? 'camera-off-outline' : 'image-off-outline',
      title: isCamera ? 'Camera access is off' : 'Photo access is off',
      message: `Houselights needs ${isCamera ? 'the camera' : 'your photos'} to read a ticket. The picture never leaves your phone.`,
      action: { label: 'Open Settings', onPress: permissions.openSettings },
    },
    unavailable: {
      icon: 'camera-off-outline',
      title: 'No camera to use',
      message:
        'You can still scan a photo or a screenshot that you already have.',
      action: {
        label: 'Choose from library',
        onPress: () => onScan('library'),
      },
    },
    noText: {
      icon: 'text-recognition',
      title: 'No text found',
      message: 'Lay the ticket flat in good light, and let it fill the frame.',
      action: scanAgain,
    },
    failed: {
      icon: 'image-broken-variant',
      title: 'Couldn’t read that picture',
      message: 'Try another one, or type the artist and venue.',
      action: scanAgain,
    },
    cancelled: {
      icon: 'line-scan',
      title: 'Nothing scanned',
      message: 'A stub, a poster or a screenshot of your order all work.',
      action: { label: 'Scan again', onPress: () => onScan(source) },
    },
  };
  const { icon, title, message, action } = descriptions[problem];
  return (
    <EmptyState
      title={title}
      message={message}
      illustration={
        <TicketOutline>
          <Icon name={icon} size={40} color="textSecondary" />
        </TicketOutline>
      }
    >
      <Button variant="filled" {...action} />
      <Button variant="link" label="Type it instead" onPress={onTypeInstead} />
    </EmptyState>
  );
}
