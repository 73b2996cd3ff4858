import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A status as icon, word and colour. `tone` is info, success, warning, danger or neutral. */
export function StatusPill({ tone, icon, label, maxScale }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={15} color={tone} />
      <AppText variant="chip" color={tone} maxScale={maxScale} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 16,
  },
  label: { flexShrink: 1 },
});
