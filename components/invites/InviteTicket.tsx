import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import type { ShowPreview } from '../../api/generated';
import { getTicketHeight } from '../../model/ticket/dimensions';
import { getShowEvent } from '../../model/show';
import { SkeletonBlock } from '../../primitives/Skeleton';
import { spacing } from '../../theme/tokens';
import { TicketCard } from '../ticket/TicketCard';

const MAX_WIDTH = 184;

/** The ticket as the invitee sees it, without stars or photo. Without show, its placeholder. */
export function InviteTicket({ show }: { show?: ShowPreview }): ReactElement {
  const { height } = useWindowDimensions();
  const width = Math.min(MAX_WIDTH, Math.round(height * 0.21));
  return (
    <Tilt>
      {show ? (
        <TicketCard
          hasShadow
          show={{ ...getShowEvent(show), designSeed: show.designSeed }}
          width={width}
        />
      ) : (
        <SkeletonBlock $width={width} $height={getTicketHeight(width)} />
      )}
    </Tilt>
  );
}

const Tilt = styled.View`
  align-self: center;
  margin: ${spacing.md}px 0px;
  transform: rotate(-3deg);
`;
