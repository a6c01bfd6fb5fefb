import styled from 'styled-components/native';
import { radius, spacing } from '../theme/tokens';

interface GapProps {
  $gap?: keyof typeof spacing;
}

function getGap({ $gap }: GapProps): number {
  return $gap ? spacing[$gap] : 0;
}

export const Column = styled.View<GapProps>`
  gap: ${getGap}px;
`;

export const Row = styled(Column)`
  flex-direction: row;
  align-items: center;
`;

/** A row that continues on the next line when its children do not fit. */
export const WrappingRow = styled(Row)`
  flex-wrap: wrap;
`;

/** Takes the remaining space of its parent. */
export const Fill = styled(Column)`
  flex: 1;
`;

/** Applies the screen's side margins. */
export const Inset = styled(Column)`
  padding: 0px ${spacing.lg}px;
`;

export const Panel = styled(Column)`
  padding: ${spacing.lg}px;
  border-radius: ${radius.panel}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;
