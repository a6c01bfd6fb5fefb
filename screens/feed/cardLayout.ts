import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Panel } from '../../primitives/layout';
import { spacing } from '../../theme/tokens';

const CARD_PADDING = 14;
const TICKET_WIDTH_RATIO = 0.29;

export function useFeedTicketWidth(): number {
  return Math.round(useWindowDimensions().width * TICKET_WIDTH_RATIO);
}

export const CardFrame = styled(Panel)`
  margin-bottom: ${CARD_PADDING}px;
  padding: ${spacing.sm}px ${CARD_PADDING}px ${CARD_PADDING}px;
`;

export const CardBody = styled.View`
  flex-direction: row;
  gap: ${CARD_PADDING}px;
`;
