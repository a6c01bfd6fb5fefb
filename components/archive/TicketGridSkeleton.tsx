import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { WrappingRow } from '../../primitives/layout';
import { Skeleton, SkeletonBlock } from '../../primitives/Skeleton';
import { spacing } from '../../theme/tokens';
import { getTicketHeight } from '../ticket/TicketCard';
import { GRID_GAP, useGridTicketWidth } from './TicketGrid';

export function TicketGridSkeleton(): ReactElement {
  const width = Math.floor(useGridTicketWidth());
  return (
    <Skeleton label="Loading tickets">
      <Grid>
        {[0, 1, 2, 3].map(index => (
          <SkeletonBlock
            key={index}
            $width={width}
            $height={getTicketHeight(width)}
          />
        ))}
      </Grid>
    </Skeleton>
  );
}

const Grid = styled(WrappingRow)`
  gap: ${GRID_GAP}px;
  padding: ${spacing.sm}px ${spacing.lg}px;
`;
