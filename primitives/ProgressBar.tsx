import type { ReactElement } from 'react';
import styled from 'styled-components/native';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({
  label,
  fraction,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Bar $percent={percent} />
    </Track>
  );
}

const Track = styled.View`
  align-self: stretch;
  overflow: hidden;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Bar = styled.View<{ $percent: number }>`
  width: ${({ $percent }) => $percent}%;
  height: 6px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
