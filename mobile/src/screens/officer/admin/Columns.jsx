import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../theme';

/** Two groups of cards: side by side on a tablet, and one after the other on a phone. */
export function Columns({ start, end, gap = 12 }) {
  const { isTablet, isLargeText } = useTheme();
  const isSideBySide = isTablet && !isLargeText;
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
