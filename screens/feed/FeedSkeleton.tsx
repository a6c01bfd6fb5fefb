import type { ReactElement } from 'react';
import { getTicketHeight } from '../../components/ticket/TicketCard';
import { Fill, Row } from '../../primitives/layout';
import { Skeleton, SkeletonBlock } from '../../primitives/Skeleton';
import { CardBody, CardFrame, useFeedTicketWidth } from './cardLayout';

export function FeedSkeleton(): ReactElement {
  const width = useFeedTicketWidth();
  return (
    <Skeleton label="Loading your feed">
      {[0, 1, 2].map(index => (
        <CardFrame key={index} $gap="md">
          <Row $gap="md">
            <SkeletonBlock $width={32} $height={32} $radius={16} />
            <SkeletonBlock $width="35%" $height={14} />
          </Row>
          <CardBody>
            <SkeletonBlock $width={width} $height={getTicketHeight(width)} />
            <Fill $gap="md">
              <SkeletonBlock $width="70%" $height={18} />
              <SkeletonBlock $width="90%" $height={12} />
              <SkeletonBlock $width="45%" $height={12} />
            </Fill>
          </CardBody>
        </CardFrame>
      ))}
    </Skeleton>
  );
}
