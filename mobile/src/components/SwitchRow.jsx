import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { MIN_TOUCH_SIZE, useTheme } from '../theme';
import { AppText } from './AppText';

/** A switch whose label toggles it too. */
export function SwitchRow({ label, hint, value, onValueChange }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={styles.text}
        onPress={() => onValueChange(!value)}
      >
        <AppText variant="bodyStrong">{label}</AppText>
        {hint && (
          <AppText variant="secondary" color="textMuted">
            {hint}
          </AppText>
        )}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onValueChange}
        trackColor={{ false: colors.inputBorder, true: colors.primary }}
        thumbColor={colors.onHero}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
