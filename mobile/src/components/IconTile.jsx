import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme } from '../theme';
import { Icon } from './Icon';

/** An icon on its tone's tint: a small square, or with `isLarge` the circle that heads a screen. */
export function IconTile({ icon, tone = 'info', isLarge = false }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tile, isLarge && styles.large, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={tone} size={isLarge ? 48 : 22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
  large: { width: 88, height: 88, borderRadius: 44 },
});
