import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatNumber } from '../../../formatters/counts';
import { SectionHeader } from '../../../primitives/headers';
import { Column, WrappingRow } from '../../../primitives/layout';
import { Text } from '../../../primitives/Text';
import { spacing } from '../../../theme/tokens';

interface ChartHeadingProps {
  title: string;
  count: number;
  /** Continues the sentence that count starts. */
  caption: string;
}

/** Children stand at its right end. */
export function ChartHeading({
  title,
  count,
  caption,
  children,
}: PropsWithChildren<ChartHeadingProps>): ReactElement {
  return (
    <Container $gap="sm">
      <Summary>
        <SectionHeader title={title} />
        <Sentence accessible>
          <Text variant="figure">{formatNumber(count)}</Text>
          <Text variant="detail" color="textSecondary">
            {caption}
          </Text>
        </Sentence>
      </Summary>
      {children}
    </Container>
  );
}

const Container = styled(WrappingRow)`
  justify-content: space-between;
`;

const Summary = styled(Column)`
  flex-shrink: 1;
`;

const Sentence = styled(WrappingRow)`
  align-items: baseline;
  column-gap: ${spacing.sm}px;
`;
