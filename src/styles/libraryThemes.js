import {configureFonts} from 'react-native-paper';
import {fonts} from './theme';

// Not derived from MD3LightTheme or MD3DarkTheme: importing either one adds all
// of Paper to the release bundle.
export function createPaperTheme({colors, isDark}) {
  return {
    dark: isDark,
    fonts: configureFonts({
      config: {fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0},
    }),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primary,
      secondary: colors.secondary,
      onSecondary: colors.onSecondary,
      secondaryContainer: colors.primaryTint,
      onSecondaryContainer: colors.primary,
      tertiary: colors.accent,
      onTertiary: colors.onAccent,
      tertiaryContainer: colors.warningTint,
      onTertiaryContainer: colors.warning,
      error: colors.error,
      onError: colors.onPrimary,
      errorContainer: colors.errorTint,
      onErrorContainer: colors.error,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.border,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.textSecondary,
      outline: colors.borderStrong,
      outlineVariant: colors.divider,
      inverseSurface: colors.toast,
      inverseOnSurface: colors.onHeader,
      inversePrimary: colors.accent,
      backdrop: colors.backdrop,
      elevation: {
        level0: colors.transparent,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme({colors, isDark}) {
  const strongFont = {fontFamily: fonts.strong, fontWeight: 'normal'};
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
    fonts: {
      regular: {fontFamily: fonts.regular, fontWeight: 'normal'},
      medium: strongFont,
      bold: strongFont,
      heavy: strongFont,
    },
  };
}
