import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { radius, spacing } from '../theme/tokens';
import { Text } from './Text';

const TOAST_DURATION_MS = 3500;
const TAB_BAR_CLEARANCE = 72;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast>(() => {});

/** Returns the function that briefly confirms an action whose result is not on screen. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const showToast = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Container role="status" $bottom={bottom + TAB_BAR_CLEARANCE}>
          <Text variant="detailMedium" color="background">
            {toast.message}
          </Text>
        </Container>
      )}
    </ToastContext>
  );
}

const Container = styled.View<{ $bottom: number }>`
  position: absolute;
  left: ${spacing.lg}px;
  right: ${spacing.lg}px;
  bottom: ${({ $bottom }) => $bottom}px;
  padding: 14px ${spacing.lg}px;
  border-radius: ${radius.panel}px;
  background-color: ${({ theme }) => theme.colors.textPrimary};
  pointer-events: none;
`;
