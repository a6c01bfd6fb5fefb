import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Modal, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { radius, spacing } from '../theme/tokens';
import { Column } from './layout';
import { Text } from './Text';

const SLIDE_DISTANCE = 120;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** False when the children scroll by themselves, as a virtualized list does. */
  isScrollable?: boolean;
  /** iOS only: called when the sheet has left the screen. */
  onDismiss?: () => void;
}

/** A bottom sheet. The scrim and Android's Back button close it. */
export function Sheet({
  isOpen,
  onClose,
  title,
  message,
  isScrollable = true,
  onDismiss,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  // A link or a notification can open another screen, which the Modal would cover.
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', onClose) : undefined),
    [isOpen, navigation, onClose],
  );
  const content = (
    <Content $gap="lg" $paddingBottom={Math.max(insets.bottom, spacing.lg)}>
      <Column $gap="xs">
        <Text variant="title" role="heading">
          {title}
        </Text>
        {message !== undefined && <Text color="textSecondary">{message}</Text>}
      </Column>
      {children}
    </Content>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isOpen}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <Backdrop behavior="padding">
        <Scrim
          role="button"
          aria-label="Dismiss"
          $minHeight={insets.top + spacing.xl}
          onPress={onClose}
        />
        <SlidingPanel>
          <Handle />
          {isScrollable ? (
            <Scroller keyboardShouldPersistTaps="handled" bounces={false}>
              {content}
            </Scroller>
          ) : (
            content
          )}
        </SlidingPanel>
      </Backdrop>
    </Modal>
  );
}

function SlidingPanel({ children }: PropsWithChildren): ReactElement {
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => {
    offset.set(
      withTiming(0, { duration: 260, easing: Easing.out(Easing.cubic) }),
    );
  }, [offset]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  return (
    <Animated.View style={[styles.panel, slideStyle]}>
      <Surface>{children}</Surface>
    </Animated.View>
  );
}

const Backdrop = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Scrim = styled.Pressable<{ $minHeight: number }>`
  flex-grow: 1;
  min-height: ${({ $minHeight }) => $minHeight}px;
`;

const Surface = styled.View`
  flex-shrink: 1;
  border-top-left-radius: ${radius.sheet}px;
  border-top-right-radius: ${radius.sheet}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

const Handle = styled.View`
  align-self: center;
  width: 36px;
  height: 4px;
  margin: 10px 0px ${spacing.md}px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Scroller = styled.ScrollView`
  flex-grow: 0;
`;

const Content = styled(Column)<{ $paddingBottom: number }>`
  flex-shrink: 1;
  padding: 0px ${spacing.lg}px ${({ $paddingBottom }) => $paddingBottom}px;
`;

const styles = StyleSheet.create({ panel: { flexShrink: 1 } });
