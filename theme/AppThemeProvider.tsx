import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useAppSelector } from '../store/hooks';
import { selectThemePreference } from '../store/settings';
import { darkTheme, lightTheme } from './themes';

export function AppThemeProvider({
  children,
}: PropsWithChildren): ReactElement {
  const preference = useAppSelector(selectThemePreference);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'light' ? lightTheme : darkTheme;
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
