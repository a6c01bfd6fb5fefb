import type { PropsWithChildren, ReactElement, Ref } from 'react';
import {
  ScrollView,
  StyleSheet,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { spacing } from '../theme/tokens';

/** The root of every screen. It stays below the status bar and above the keyboard. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Container behavior="padding" $paddingTop={top}>
      {children}
    </Container>
  );
}

/** The padding that keeps the end of scrolling content clear of the home indicator. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + spacing.lg;
}

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollViewInstance>;
}

/** Scrolling content with the screen's margins and a gap between its children. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

/** Pins a screen's main action below its scrolling content. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <FooterContainer $paddingBottom={Math.max(bottom, spacing.md)}>
      {children}
    </FooterContainer>
  );
}

const Container = styled.KeyboardAvoidingView<{ $paddingTop: number }>`
  flex: 1;
  padding-top: ${({ $paddingTop }) => $paddingTop}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const FooterContainer = styled.View<{ $paddingBottom: number }>`
  gap: ${spacing.sm}px;
  padding: ${spacing.sm}px ${spacing.lg}px
    ${({ $paddingBottom }) => $paddingBottom}px;
`;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
