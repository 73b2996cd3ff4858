import { Text } from 'react-native';
import { useTextProps, useTheme } from '../theme';

/** Text in a `variant` of the type scale and a `color` token. */
export function AppText({ variant = 'body', color = 'text', maxScale, style, ...props }) {
  const { colors } = useTheme();
  const { font, lineHeight, maxFontSizeMultiplier } = useTextProps(variant, maxScale);
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[font, { lineHeight, color: colors[color] }, style]}
      {...props}
    />
  );
}
