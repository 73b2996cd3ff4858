import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
  neutral: 'lock-closed-outline',
};

/** An inline message: a bold `title`, then `text`. With `onPress`, it opens what it is about. */
export function Banner({ tone = 'info', icon, title, text, onPress }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  const isError = tone === 'danger' && !onPress;
  return (
    <Container
      {...(onPress ? { onPress } : { accessible: true })}
      {...(isError && { role: 'alert', 'aria-live': 'assertive' })}
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />
      <AppText variant="note" color={tone} style={styles.text}>
        {title && (
          <AppText variant="label" color={tone}>
            {text ? `${title} ` : title}
          </AppText>
        )}
        {text}
      </AppText>
      {onPress && <Icon name="chevron-forward" color={tone} style={styles.chevron} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 12, padding: 14, borderRadius: RADIUS },
  text: { flex: 1 },
  chevron: { alignSelf: 'center' },
});
