import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../theme';

/** Two groups of cards: side by side on a tablet, and one after the other on a phone. */
export function Columns({ start, end }) {
  const { isTablet, isLargeText } = useTheme();
  const isSideBySide = isTablet && !isLargeText;
  const columnStyle = [styles.column, isSideBySide && styles.half];
  return (
    <View style={isSideBySide ? styles.row : styles.column}>
      <View style={columnStyle}>{start}</View>
      <View style={columnStyle}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 16 },
  column: { gap: 12 },
  half: { flex: 1 },
});
