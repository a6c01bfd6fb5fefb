import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { SectionHeader } from '../../primitives/headers';
import { spacing } from '../../theme/tokens';

/** A heading that is an item of a list. It is opaque, so that it can stick above the rows. */
export function ListHeading({ title }: { title: string }): ReactElement {
  return (
    <Container>
      <SectionHeader title={title} />
    </Container>
  );
}

const Container = styled.View`
  padding: ${spacing.md}px ${spacing.lg}px ${spacing.xs}px;
  background-color: ${({ theme }) => theme.colors.background};
`;
