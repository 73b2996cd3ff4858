import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../theme';

/** Two groups of cards: side by side on a tablet unless `isStacked`, and stacked on a phone. */
export function Columns({ start, end, gap = 12, isStacked = false }) {
  const { isTablet, isLargeText } = useTheme();
  const isSideBySide = isTablet && !isLargeText && !isStacked;
  const columnStyle = [{ gap }, isSideBySide && styles.half];
  return (
    <View style={[{ gap }, isSideBySide && styles.row]}>
      <View style={columnStyle}>{start}</View>
      <View style={columnStyle}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
