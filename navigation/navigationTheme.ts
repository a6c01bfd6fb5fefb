import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type { Theme } from '../theme/themes';

/** Gives the navigator's own views our colors, so that no transition flashes white. */
export function createNavigationTheme({
  isDark,
  colors,
}: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.accent,
    },
  };
}
