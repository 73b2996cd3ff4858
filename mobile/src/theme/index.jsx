import { createContext, use, useMemo } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { darkColors, lightColors, MAX_TEXT_SCALE, textVariants } from './tokens';

export * from './tokens';

const LARGE_TEXT_SCALE = 1.3;
const NARROW_WIDTH = 360;
const TABLET_WIDTH = 768;

const ThemeContext = createContext(null);

export function ThemeProvider({ appearance, textScale, children }) {
  const systemScheme = useColorScheme();
  const { width, fontScale } = useWindowDimensions();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const isLargeText = textScale * fontScale >= LARGE_TEXT_SCALE;
  const isCompact = isLargeText || width < NARROW_WIDTH;
  const isTablet = width >= TABLET_WIDTH;

  const theme = useMemo(
    () => ({
      colors: isDark ? darkColors : lightColors,
      isDark,
      textScale,
      isLargeText,
      isCompact,
      isTablet,
    }),
    [isDark, textScale, isLargeText, isCompact, isTablet],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** `isCompact` is true on a narrow phone or with large text, where a row should become a column. */
export function useTheme() {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current colour scheme. */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

/** Returns the props that size a Text or TextInput by the app's setting and the system's. */
export function useTextProps(variant, maxScale = MAX_TEXT_SCALE) {
  const scale = Math.min(useTheme().textScale, maxScale);
  const { fontFamily, fontSize, lineHeight } = textVariants[variant];
  return {
    font: { fontFamily, fontSize: fontSize * scale },
    lineHeight: lineHeight * scale,
    maxFontSizeMultiplier: maxScale / scale,
  };
}
