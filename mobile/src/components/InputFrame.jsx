import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { CONTROL_HEIGHT, createThemedStyles, useTextProps, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A text input in the standard frame, with an optional `icon`, `unit` and `trailing` button. */
export function TextBox({ icon, unit, trailing, hasError, isNumeric, style, onBlur, ...props }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { font, maxFontSizeMultiplier } = useTextProps(isNumeric ? 'title' : 'body');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {icon && <Icon name={icon} />}
      <TextInput
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        keyboardType={isNumeric ? 'decimal-pad' : undefined}
        selectTextOnFocus={isNumeric}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, font, unit && styles.beforeUnit, props.multiline && styles.multiline]}
        {...props}
      />
      {unit && (
        <AppText variant="secondary" color="textMuted">
          {unit}
        </AppText>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

/** A button in the standard frame that shows a chosen value and opens its picker. */
export function PickerButton({ label, icon, valueText, placeholder, hasError, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${valueText || placeholder}`}
      onPress={onPress}
      style={[styles.frame, hasError && styles.invalid]}
    >
      {icon && <Icon name={icon} />}
      <AppText color={valueText ? 'text' : 'textMuted'} style={styles.value}>
        {valueText || placeholder}
      </AppText>
      <Icon name="chevron-down" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderWidth: 2, paddingHorizontal: 13, borderColor: colors.primary },
  invalid: { borderWidth: 2, paddingHorizontal: 13, borderColor: colors.danger },
  // The frame shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 12,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  beforeUnit: { textAlign: 'right' },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  trailing: { flexDirection: 'row', marginRight: -10 },
  value: { flex: 1, paddingVertical: 12 },
}));
