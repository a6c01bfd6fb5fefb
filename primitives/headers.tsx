import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Fill, Row } from './layout';
import { Text } from './Text';

/** The large title of a tab. Children are its IconButtons. */
export function TabHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <TabBar>
      <Fill>
        <Text variant="screenTitle" role="heading" numberOfLines={1}>
          {title}
        </Text>
      </Fill>
      {children}
    </TabBar>
  );
}

interface StackHeaderProps {
  title?: string;
  /** Shows Close in place of Back. */
  isModal?: boolean;
  onBack?: () => void;
}

/** The header of a pushed screen. Children are its IconButtons. */
export function StackHeader({
  title,
  isModal = false,
  onBack,
  children,
}: PropsWithChildren<StackHeaderProps>): ReactElement {
  const navigation = useNavigation();
  return (
    <StackBar>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        label={isModal ? 'Close' : 'Back'}
        size={28}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Fill>
        {title !== undefined && (
          <Text
            variant="heading"
            role="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
      </Fill>
      <Actions>{children}</Actions>
    </StackBar>
  );
}

/** An upper-case label above a group. Children stand at its right end. */
export function SectionHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <SectionRow $gap="sm">
      <Text variant="fieldLabel" role="heading">
        {title}
      </Text>
      {children}
    </SectionRow>
  );
}

const StackBar = styled(Row)`
  min-height: 56px;
  padding: 0px ${spacing.xs}px;
`;

const TabBar = styled(Row)`
  min-height: 56px;
  padding: 0px ${spacing.sm}px 0px ${spacing.lg}px;
`;

const Actions = styled(Row)`
  min-width: ${MIN_TARGET_SIZE}px;
`;

const SectionRow = styled(Row)`
  justify-content: space-between;
`;
