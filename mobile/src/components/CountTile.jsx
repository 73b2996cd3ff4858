import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../domain/numbers';
import { RADIUS, useTheme } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A coloured figure. `count` is undefined while it loads. Lay tiles out in a `CountTileRow`. */
export function CountTile({ tone, count, label, isSelected, onPress }) {
  const { colors, isLargeText, isCompact } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      accessibilityState={{ selected: isSelected }}
      style={[
        styles.tile,
        isCompact && styles.compactTile,
        isLargeText && styles.wideTile,
        { backgroundColor: colors[`${tone}Tint`] },
        isSelected && { borderColor: colors[tone] },
      ]}
    >
      <AppText variant="headline" color={tone}>
        {typeof count === 'number' ? formatNumber(count) : (count ?? '–')}
      </AppText>
      <AppText variant="chip" color={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function CountTileRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: 80,
    padding: 8,
    paddingLeft: 10,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  compactTile: { paddingLeft: 8, paddingRight: 0 },
  wideTile: { flexBasis: 160 },
});
