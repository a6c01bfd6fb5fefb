import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Fill, Row } from '../../primitives/layout';
import { Skeleton, SkeletonBlock } from '../../primitives/Skeleton';
import { spacing } from '../../theme/tokens';

export function NotificationsSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading notifications">
      {[0, 1, 2, 3, 4].map(index => (
        <SkeletonRow key={index} $gap="lg">
          <SkeletonBlock $width={44} $height={44} $radius={22} />
          <Fill $gap="sm">
            <SkeletonBlock $width="90%" $height={14} />
            <SkeletonBlock $width="25%" $height={10} />
          </Fill>
          <SkeletonBlock $width={40} $height={63} $radius={4} />
        </SkeletonRow>
      ))}
    </Skeleton>
  );
}

const SkeletonRow = styled(Row)`
  padding: ${spacing.md}px 0px;
`;
