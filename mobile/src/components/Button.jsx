import { ActivityIndicator } from 'react-native';
import { CONTROL_HEIGHT, createThemedStyles, MIN_TOUCH_SIZE, RADIUS, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  accent: 'onAccent',
  outline: 'primary',
  danger: 'danger',
  link: 'primary',
};

/** `variant` is `primary`, `accent` (on the hero card), `outline`, `danger` or `link`. */
export function Button({ label, icon, variant = 'primary', isLoading, disabled, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = disabled ? 'neutral' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.base,
        styles[variant],
        disabled && variant !== 'link' && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={labelColor} size={22} />}
      <AppText
        variant="bodyStrong"
        color={labelColor}
        style={[styles.label, variant !== 'link' && styles.centredLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  primary: { backgroundColor: colors.primary },
  accent: { backgroundColor: colors.accent },
  outline: { borderWidth: 1.5, borderColor: colors.primary },
  danger: { borderWidth: 1.5, borderColor: colors.danger },
  link: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0, justifyContent: 'flex-start' },
  disabled: { backgroundColor: colors.neutralTint, borderWidth: 0 },
  label: { flexShrink: 1 },
  centredLabel: { textAlign: 'center' },
}));
