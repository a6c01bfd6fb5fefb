import styled from 'styled-components/native';
import type { ColorName } from '../../theme/themes';

interface HorizontalBarProps {
  /** From 0 to 1, of the parent's width. */
  $fraction: number;
  $height: number;
  $color: ColorName;
}

export const HorizontalBar = styled.View<HorizontalBarProps>`
  width: ${({ $fraction }) => ($fraction * 100).toFixed(1)}%;
  min-width: 4px;
  height: ${({ $height }) => $height}px;
  border-radius: 4px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
