import type { ReactElement } from 'react';
import { getTicketHeight } from '../../../components/ticket/TicketCard';
import { Column, Row } from '../../../primitives/layout';
import { ScrollContent } from '../../../primitives/Screen';
import { Skeleton, SkeletonBlock } from '../../../primitives/Skeleton';
import { PREVIEW_TICKET_WIDTH } from './PreviewSummary';

export function PreviewSkeleton(): ReactElement {
  return (
    <ScrollContent>
      <Skeleton label="Loading your import">
        <Column $gap="lg">
          <SkeletonBlock $height={62} $width="55%" />
          <Row $gap="md">
            {[0, 1].map(key => (
              <SkeletonBlock
                key={key}
                $width={PREVIEW_TICKET_WIDTH}
                $height={getTicketHeight(PREVIEW_TICKET_WIDTH)}
              />
            ))}
          </Row>
          <SkeletonBlock $height={55} />
          <SkeletonBlock $height={55} />
        </Column>
      </Skeleton>
    </ScrollContent>
  );
}
