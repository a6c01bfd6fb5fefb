import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../../primitives/Button';
import { EmptyState } from '../../primitives/EmptyState';
import { Screen, ScrollContent } from '../../primitives/Screen';
import { darkTheme } from '../../theme/themes';

/** Replaces the app after a rendering error or a failed read of storage, so it cannot use the store. */
export function RecoveryScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { splashScreen } = usePlatform();
  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <ThemeProvider theme={darkTheme}>
      <StatusBar barStyle="light-content" />
      <Screen>
        <ScrollContent>
          <EmptyState
            icon="spotlight-beam"
            title="Something went wrong"
            message="Your tickets haven’t been touched. Try again, and restart the app if this keeps happening."
          >
            <Button
              variant="filled"
              icon="refresh"
              label="Try again"
              onPress={() => resetErrorBoundary()}
            />
          </EmptyState>
        </ScrollContent>
      </Screen>
    </ThemeProvider>
  );
}
