const lightColors = {
  primary: '#1A508C',
  onPrimary: '#FFFFFF',
  primaryTint: '#E6EEF7',
  primaryFill: '#1A508C',
  secondary: '#4A6DA7',
  onSecondary: '#FFFFFF',
  accent: '#ECAD0D',
  onAccent: '#1E293B',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF2F7',
  border: '#E2E8F0',
  borderStrong: '#C5D0DE',
  badgeBorder: 'transparent',
  divider: '#EDF2F7',
  text: '#1E293B',
  textSecondary: '#5B6B82',
  success: '#256B29',
  successTint: '#E8F5E9',
  warning: '#855A00',
  warningTint: '#FFF4D6',
  error: '#C62828',
  errorTint: '#FDECEC',
  highlight: '#FFF4D6',
  skeleton: '#E2E8F0',
  backdrop: 'rgba(13, 27, 46, 0.5)',
  shadow: 'rgba(26, 80, 140, 0.08)',
  shadowStrong: 'rgba(13, 59, 102, 0.28)',
  toast: '#1E293B',
  headerStart: '#1A508C',
  headerEnd: '#0D3B66',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#CFE0F3',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  transparent: 'transparent',
};

const darkColors = {
  ...lightColors,
  primary: '#8FBBF0',
  onPrimary: '#0A1E36',
  primaryTint: '#1C3452',
  primaryFill: '#2862A6',
  secondary: '#7C9FD6',
  onSecondary: '#0A1E36',
  background: '#0B1420',
  surface: '#152131',
  surfaceMuted: '#101B2A',
  border: '#26364B',
  borderStrong: '#3D5069',
  badgeBorder: 'rgba(255, 255, 255, 0.14)',
  divider: '#213044',
  text: '#E8EEF6',
  textSecondary: '#9DAEC4',
  success: '#86D28C',
  successTint: '#17341F',
  warning: '#F3C862',
  warningTint: '#3A2E0E',
  error: '#FF9D96',
  errorTint: '#431D1F',
  highlight: '#54420F',
  skeleton: '#26364B',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.24)',
  shadowStrong: 'rgba(0, 0, 0, 0.5)',
  toast: '#2C3E56',
  headerStart: '#153F6F',
  headerEnd: '#0A2745',
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const radius = {card: 16, control: 12, sheet: 24, round: 999};

export const fonts = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  heading: 'Montserrat_600SemiBold',
  title: 'Montserrat_700Bold',
  figure: 'Oswald_500Medium',
};

const typography = {
  display: {fontFamily: fonts.title, fontSize: 32, lineHeight: 40},
  title: {fontFamily: fonts.title, fontSize: 20, lineHeight: 26},
  heading: {fontFamily: fonts.heading, fontSize: 16, lineHeight: 22},
  cardTitle: {fontFamily: fonts.strong, fontSize: 15, lineHeight: 21},
  bodyLarge: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 24},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  bodyStrong: {fontFamily: fonts.strong, fontSize: 14, lineHeight: 20},
  label: {fontFamily: fonts.strong, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
  captionStrong: {fontFamily: fonts.strong, fontSize: 12, lineHeight: 16},
  badge: {fontFamily: fonts.strong, fontSize: 11, lineHeight: 14},
  figure: {fontFamily: fonts.figure, fontSize: 26, lineHeight: 32},
  figureLarge: {fontFamily: fonts.figure, fontSize: 34, lineHeight: 42},
  // A lineHeight misaligns the text of a single-line TextInput on iOS.
  input: {fontFamily: fonts.regular, fontSize: 15},
};

function createTheme(colors, isDark) {
  return {
    isDark,
    colors,
    spacing,
    radius,
    typography,
    touchTarget: 44,
    tones: {
      primary: {foreground: colors.primary, background: colors.primaryTint},
      success: {foreground: colors.success, background: colors.successTint},
      warning: {foreground: colors.warning, background: colors.warningTint},
      error: {foreground: colors.error, background: colors.errorTint},
      neutral: {foreground: colors.textSecondary, background: colors.divider},
    },
    shadows: {
      card: {boxShadow: `0 6px 8px ${colors.shadow}`},
      floating: {boxShadow: `0 6px 14px ${colors.shadowStrong}`},
    },
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);

/** Returns the name of the color token for text and icons in `tone`. */
export function getToneColor(tone) {
  return tone === 'neutral' ? 'textSecondary' : tone;
}
