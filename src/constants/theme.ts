import { type Colors, darkColors, lightColors, radii } from '@core/tokens';
import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';

/** Android picks a weight by family name, so each weight is a family. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  stem: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 29, letterSpacing: -0.3 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  badge: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 15 },
});

function createPaperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...base,
    // Paper multiplies roundness by 5 for controls.
    roundness: radii.control / 5,
    fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
    colors: {
      ...base.colors,
      ...colors,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      surfaceVariant: colors.surfaceMuted,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
    },
  };
}

function createNavigationTheme(base: NavigationTheme, colors: Colors): NavigationTheme {
  return { ...base, colors: { ...colors, card: colors.surface, notification: colors.error } };
}

export const themes = {
  light: {
    paper: createPaperTheme(MD3LightTheme, lightColors),
    navigation: createNavigationTheme(DefaultTheme, lightColors),
  },
  dark: {
    paper: createPaperTheme(MD3DarkTheme, darkColors),
    navigation: createNavigationTheme(DarkTheme, darkColors),
  },
};

export function useColors(): Colors {
  return useTheme().dark ? darkColors : lightColors;
}

/** Creates a style sheet for each color scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
