import type { PropsWithChildren, ReactElement } from 'react';
import { EmptyState } from '../../primitives/EmptyState';
import type { IconName } from '../../primitives/Icon';
import { Column } from '../../primitives/layout';
import { ProgressBar } from '../../primitives/ProgressBar';
import { Text } from '../../primitives/Text';

interface ProgressStateProps {
  icon: IconName;
  title: string;
  message: string;
  fraction: number;
  /** The figures under the bar. */
  caption: string;
}

/** Work that fills the screen while it runs. Children are its actions. */
export function ProgressState({
  fraction,
  caption,
  children,
  ...stateProps
}: PropsWithChildren<ProgressStateProps>): ReactElement {
  return (
    <EmptyState {...stateProps}>
      <Column $gap="sm">
        <ProgressBar label={stateProps.title} fraction={fraction} />
        <Text variant="mono" align="center">
          {caption}
        </Text>
        {children}
      </Column>
    </EmptyState>
  );
}
